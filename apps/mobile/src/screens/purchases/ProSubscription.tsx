import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { describeEntitlement } from '../../domain/purchases/describeEntitlement';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ProBenefits } from './ProBenefits';
import { ProHero } from './ProHero';
import { RenewalTerms } from './RenewalTerms';
import { useStorefront } from './useStorefront';

/** The Pro screen of a subscriber. */
export function ProSubscription({ header }: { header: ReactNode }): ReactElement {
  const { dateFormatter, purchases } = useSharedState();
  const { entitlement } = useSnapshot(purchases);
  const { storeName, openSubscriptions } = useStorefront();

  return (
    <Screen header={header}>
      <ProHero title="Pro is active" message="Thank you for your support." />
      {entitlement?.status === 'gracePeriod' && (
        <Banner
          tone="warning"
          title="Your renewal didn’t go through"
          message={`Pro stays on for now. To keep it, update your payment method in ${storeName}.`}
        />
      )}
      <ProBenefits isProActive />
      <Card>
        {entitlement && (
          <ListRow icon={Star} {...describeEntitlement(entitlement, dateFormatter)} />
        )}
        <ListRow
          role="link"
          icon={CreditCard}
          title="Manage subscription"
          trailing={<Icon icon={ArrowUpRight} size={18} color="outline" />}
          onPress={openSubscriptions}
        />
      </Card>
      <RenewalTerms />
    </Screen>
  );
}
