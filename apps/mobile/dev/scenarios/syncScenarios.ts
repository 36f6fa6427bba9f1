import { createContinueNote } from '../../src/domain/sync/continueNote';
import { createCredentialStore } from '../../src/domain/sync/credentials';
import { generateDeviceToken } from '../../src/domain/sync/deviceToken';
import { createSyncStateStore } from '../../src/domain/sync/syncState';
import type { FakeContext } from '../fakes/createFakeContext';
import type { Scenarios } from './scenario';

/** Returns the account's values on the fake server. */
async function seedLinkedDevice(context: FakeContext): Promise<object> {
  const { signInProvider, syncBackend } = context;
  const token = generateDeviceToken(context.randomSource);
  const accountId = `${signInProvider.name}:${signInProvider.identity.userId}`;
  const values = {};
  syncBackend.tables.accountIdsByToken.set(token, accountId);
  syncBackend.tables.valuesByAccountId.set(accountId, values);

  const credentials = createCredentialStore(context);
  await credentials.setIdentity(signInProvider.identity);
  await credentials.updateDevice({ token, isLinked: true });
  return values;
}

export const syncScenarios: Scenarios = {
  signedIn: {
    description: 'Signed in, with preferences and a Continue note sent at launch',
    async apply(context) {
      await seedLinkedDevice(context);
      createSyncStateStore(context.keyValueStore).update({
        editedPreferenceNames: ['colorScheme'],
        pendingNote: createContinueNote(context, 'Record'),
      });
    },
  },
  continueOffer: {
    description: 'Another device was last on Record',
    async apply(context) {
      const values = await seedLinkedDevice(context);
      Object.assign(values, { continue: createContinueNote(context, 'Record') });
    },
  },
  syncAccountDeleted: {
    description: 'The server no longer knows this device',
    apply: (context) =>
      createCredentialStore(context).updateDevice({
        token: generateDeviceToken(context.randomSource),
      }),
  },
  syncServerDown: {
    description: 'The sync server is unreachable',
    apply({ syncBackend }) {
      syncBackend.failureReason = 'unreachable';
    },
  },
  syncOff: {
    description: 'Sync is turned off',
    apply: ({ settings }) => settings.update({ syncOn: false }),
  },
  syncUnavailable: {
    description: 'A build without a sync server',
    apply: (context) => void Object.assign(context, { syncBackend: null }),
  },
  signInFailure: {
    description: 'The platform’s sign-in fails',
    apply({ signInProvider }) {
      signInProvider.outcome = 'failure';
    },
  },
};
