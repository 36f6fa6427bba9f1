import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useAppWindow } from '../../appWindow/appWindow';
import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useAsyncRead } from '../../appWindow/useAsyncRead';
import { useIsOffline } from '../../appWindow/useIsOffline';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { OutcomeBanner, type RequestOutcome } from './OutcomeBanner';
import { PlanPicker } from './PlanPicker';
import { ProBenefits } from './ProBenefits';
import { ProHero } from './ProHero';
import { RenewalTerms } from './RenewalTerms';
import { useStorefront } from './useStorefront';

/** The Pro screen of a user without Pro. */
export function ProOffer({ header }: { header: ReactNode }): ReactElement {
  const { purchases } = useSharedState();
  const { windowId } = useAppWindow();
  const { storeName, openSubscriptions } = useStorefront();
  const isOffline = useIsOffline();
  const { hasExpired, isPending, openRequest } = useSnapshot(purchases);
  const { value: plans, hasFailed, reload } = useAsyncRead(purchases.fetchPlans);
  const [chosenProductId, setChosenProductId] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<RequestOutcome | null>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const selectedPlan = plans?.find(({ productId }) => productId === chosenProductId) ?? plans?.[0];

  // The outcome appears at the top, and Restore is at the bottom.
  useEffect(() => {
    if (outcome) scrollRef.current?.scrollTo({ y: 0 });
  }, [outcome]);

  const buy = useAction(async (productId: string) => {
    setOutcome(null);
    setOutcome(`purchase:${await purchases.buyPlan(productId, windowId)}`);
  }, 'Couldn’t buy Pro');
  const restore = useAction(async () => {
    setOutcome(null);
    setOutcome(`restore:${await purchases.restorePurchases()}`);
  }, 'Couldn’t restore');

  const footer = selectedPlan && (
    <Button
      label={`Buy for ${selectedPlan.priceText}`}
      isLoading={openRequest === 'purchase'}
      isDisabled={openRequest !== null}
      onPress={() => buy.run(selectedPlan.productId)}
    />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {outcome && <OutcomeBanner outcome={outcome} />}
      {isPending && (
        <Banner
          icon={Hourglass}
          title="Your purchase is pending"
          message="It’s waiting for approval or payment. Pro turns on by itself once that’s done."
        />
      )}
      {hasExpired ? (
        <ProHero
          title="Your Pro has ended"
          message="All your photos, notes and care history are still here."
        />
      ) : (
        <ProHero title="Walk in prepared" message="Your journal is free. Pro adds three things." />
      )}
      <ProBenefits isProActive={false} />
      {plans && selectedPlan && (
        <PlanPicker
          plans={plans}
          selectedProductId={selectedPlan.productId}
          isDisabled={openRequest !== null}
          onSelect={setChosenProductId}
        />
      )}
      {!plans && !hasFailed && (
        <Card>
          <LoadingState label="Getting prices" />
        </Card>
      )}
      {hasFailed && (
        <Banner
          tone="warning"
          title={isOffline ? 'You’re offline' : `Can’t reach ${storeName}`}
          message={`Prices come from ${storeName}. The rest of the app works without it.`}
          action={{ label: 'Try again', onPress: reload }}
        />
      )}
      <RenewalTerms>
        <Button
          variant="text"
          isCompact
          label="Restore"
          isLoading={openRequest === 'restore'}
          isDisabled={openRequest !== null}
          onPress={restore.run}
        />
        {/* A failed renewal is fixed in the store, not by buying again. */}
        {hasExpired && (
          <Button
            variant="text"
            isCompact
            label="Manage subscription"
            onPress={openSubscriptions}
          />
        )}
      </RenewalTerms>
    </Screen>
  );
}
