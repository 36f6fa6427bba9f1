import type { ComponentProps, ReactElement } from 'react';

import type { PurchaseOutcome, RestoreOutcome } from '../../domain/purchases/purchaseController';
import { Banner } from '../../ui/Banner';
import { useStorefront } from './useStorefront';

export type RequestOutcome = `purchase:${PurchaseOutcome}` | `restore:${RestoreOutcome}`;

/** Explains a request that left Pro off. Success and a pending purchase change the screen itself. */
export function OutcomeBanner({ outcome }: { outcome: RequestOutcome }): ReactElement | null {
  const { storeName } = useStorefront();
  const banners: Partial<Record<RequestOutcome, ComponentProps<typeof Banner>>> = {
    'purchase:cancelled': { message: 'Purchase canceled. You weren’t charged.' },
    'purchase:failed': {
      tone: 'danger',
      title: 'The purchase didn’t go through',
      message: 'Try again in a moment. If you were charged, tap Restore.',
    },
    'restore:nothingToRestore': {
      title: 'Nothing to restore',
      message: `This account has no active Pro subscription in ${storeName}.`,
    },
    'restore:failed': {
      tone: 'danger',
      title: 'Couldn’t restore',
      message: `Check your connection and that you’re signed in to ${storeName}, then try again.`,
    },
  };
  const banner = banners[outcome];
  return banner ? <Banner {...banner} /> : null;
}
