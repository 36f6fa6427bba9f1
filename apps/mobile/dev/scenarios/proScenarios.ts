import { millisecondsInDay } from 'date-fns/constants';

import { shiftLocalDate, toLocalDate } from '../../src/domain/dates/localDate';
import type { StoreSubscription } from '../../src/services/purchaseStore';
import type { FakeContext } from '../fakes/createFakeContext';
import type { FakePurchaseStore } from '../fakes/createFakePurchaseStore';
import type { Scenario, Scenarios } from './scenario';
import { buildCareSession, insertCareSessions } from './seedCareSessions';

function getTimeInDays({ clock }: FakeContext, dayCount: number): number {
  return clock.getCurrentTime().getTime() + dayCount * millisecondsInDay;
}

function activatePro(context: FakeContext, overrides: Partial<StoreSubscription>): void {
  context.purchaseStore.deliverSubscription(overrides);
  context.settings.update({ proActive: true });
}

function createStoreScenario(description: string, changes: Partial<FakePurchaseStore>): Scenario {
  return { description, apply: ({ purchaseStore }) => void Object.assign(purchaseStore, changes) };
}

/** Each habit becomes more likely towards today. The pattern is the same on every run. */
function seedImprovingCare(context: FakeContext, dayCount: number): void {
  const currentDate = toLocalDate(context.clock.getCurrentTime());
  const sessions = Array.from({ length: dayCount }, (_, index) => {
    const localDate = shiftLocalDate(currentDate, index + 1 - dayCount);
    const isDone = (seed: number, initialChance: number): boolean =>
      Math.abs(Math.sin((index + 1) * seed) * 1e4) % 1 <
      initialChance + (0.97 - initialChance) * (index / dayCount);
    if (!isDone(1, 0.65)) return [];
    const first = buildCareSession(localDate, { interdental: isDone(2, 0.1) });
    const second = buildCareSession(localDate, { id: `second-${localDate}`, interdental: false });
    return isDone(3, 0.2) ? [first, second] : [first];
  });
  insertCareSessions(context, sessions.flat());
}

export const proScenarios: Scenarios = {
  pro: {
    description: 'Pro is active',
    apply: (context) => activatePro(context, { expiresAtMs: getTimeInDays(context, 200) }),
  },
  proEnding: {
    description: 'Pro is active and will not renew',
    apply: (context) =>
      activatePro(context, { willRenew: false, expiresAtMs: getTimeInDays(context, 9) }),
  },
  proGracePeriod: {
    description: 'The renewal of Pro failed and the store is retrying',
    apply: (context) =>
      activatePro(context, { state: 'unpaid', gracePeriodEndsAtMs: getTimeInDays(context, 6) }),
  },
  proExpired: {
    description: 'Pro has lapsed since the last launch',
    apply: (context) => activatePro(context, { state: 'unpaid' }),
  },
  storeUnavailable: createStoreScenario('The store cannot be reached', {
    availability: 'unavailable',
  }),
  storeUnresponsive: createStoreScenario('The store never answers', {
    availability: 'unresponsive',
  }),
  purchasePending: createStoreScenario('A purchase awaits approval', { purchaseResult: 'pending' }),
  purchaseCancelled: createStoreScenario('A purchase is cancelled', {
    purchaseResult: 'cancelled',
  }),
  purchaseFailed: createStoreScenario('A purchase fails', { purchaseResult: 'failed' }),
  careYear: {
    description: 'Fourteen months of care that improves over time',
    apply: (context) => seedImprovingCare(context, 425),
  },
};
