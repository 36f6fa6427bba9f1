import { useMemo } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useQuery } from '../../appWindow/useQuery';
import {
  getCostList,
  getDefaultCurrency,
  type CostList,
} from '../../domain/costEstimate/costRepository';
import {
  createAmountFormatter,
  type AmountFormatter,
} from '../../domain/costEstimate/createAmountFormatter';

interface LocalizedCostList extends CostList {
  locale: string;
  formatter: AmountFormatter;
}

export function useCostList(): LocalizedCostList {
  const deviceLocale = useSharedState().deviceInfo.getLocale();
  const locale = deviceLocale.languageTag;
  const { items, plan } = useQuery(getCostList, getDefaultCurrency(deviceLocale));
  const formatter = useMemo(
    () => createAmountFormatter(plan.currency, locale),
    [plan.currency, locale],
  );
  return { items, plan, locale, formatter };
}
