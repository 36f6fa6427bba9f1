import type { DateFormatter } from '../dates/dateFormatter';
import { toLocalDate } from '../dates/localDate';
import type { Entitlement } from './findEntitlement';
import { PRO_PRODUCTS } from './proPlans';

export function describeEntitlement(
  { productId, status, periodEndsAtMs }: Entitlement,
  dateFormatter: DateFormatter,
): { title: string; subtitle: string } {
  const planName = PRO_PRODUCTS.find((product) => product.productId === productId)?.name ?? 'Pro';
  const endDate =
    periodEndsAtMs && dateFormatter.formatDate(toLocalDate(new Date(periodEndsAtMs)), 'full');
  const subtitles = {
    renewing: endDate ? `Renews on ${endDate}` : 'Renews automatically',
    ending: endDate ? `Ends on ${endDate}` : 'Ends after the period you paid for',
    gracePeriod: `Stays on until ${endDate}`,
  };
  return { title: `${planName} plan`, subtitle: subtitles[status] };
}
