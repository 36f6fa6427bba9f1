import { SYNC_KEYS, type ContinueNote } from '@dental-photo-journal/sync-protocol';

import { isSyncError, type SyncRequest } from '../../services/syncBackend';
import { throwIfAborted } from '../operations/abortError';
import { isNewerNote } from './continueNote';
import { generateDeviceToken, registerDevice } from './deviceToken';
import { listChangedPreferences, mergePreferences } from './preferences';
import type { SyncContext } from './syncContext';

/** Applies the account's preferences, and returns its Continue note if that is newer. */
export async function downloadValues(
  context: SyncContext,
  signal: AbortSignal,
): Promise<ContinueNote | null> {
  return runWithDeviceToken(context, signal, async (request) => {
    await syncPreferences(context, request);
    const note = await context.backend.store.get('continue', request);
    throwIfAborted(signal);
    if (note === null || !isNewerNote(note, context.state.getSnapshot())) return null;
    // A note left unsent by an earlier visit must not replace the one that is being offered.
    context.state.update({ pendingNote: null });
    return note;
  });
}

/** Sends what has changed on this device, and registers it first if it has no token. */
export async function uploadChanges(context: SyncContext, signal: AbortSignal): Promise<void> {
  const { editedPreferenceNames, pendingNote, isSuspended } = context.state.getSnapshot();
  if (isSuspended || (editedPreferenceNames.length === 0 && pendingNote === null)) return;

  if ((await context.credentials.load()).device.token === null) {
    const deviceToken = generateDeviceToken(context.randomSource);
    await registerDevice(context, { deviceToken, signal });
  }
  await runWithDeviceToken(context, signal, async (request) => {
    if (editedPreferenceNames.length > 0) await syncPreferences(context, request);
    await sendPendingNote(context, request);
  });
}

export async function removeValues(context: SyncContext, signal: AbortSignal): Promise<void> {
  context.state.update({ editedPreferenceNames: [], pendingNote: null });
  await runWithDeviceToken(context, signal, async (request) => {
    for (const key of SYNC_KEYS) await context.backend.store.remove(key, request);
  });
}

/** Resolves with null when the device has no token, or the server no longer knows it. */
async function runWithDeviceToken<Result>(
  { credentials, state }: SyncContext,
  signal: AbortSignal,
  task: (request: SyncRequest) => Promise<Result>,
): Promise<Result | null> {
  const deviceToken = (await credentials.load()).device.token;
  if (deviceToken === null) {
    // A device backup restores the sync state to a new phone, but not the token.
    state.clearSentValues();
    return null;
  }
  try {
    return await task({ deviceToken, signal });
  } catch (error) {
    if (!isSyncError(error, 'unauthorized')) throw error;
    state.update({ isSuspended: true, pendingNote: null });
    state.clearSentValues();
    await credentials.updateDevice({ token: null, isLinked: false });
    return null;
  }
}

/** Reads the account's preferences, applies the fields edited here, and writes them back. */
async function syncPreferences(
  { backend, preferences, state }: SyncContext,
  request: SyncRequest,
): Promise<void> {
  const remote = await backend.store.get('prefs', request);
  throwIfAborted(request.signal);
  const local = preferences.getLocal();
  const editedNames = state.getSnapshot().editedPreferenceNames;
  const merged = mergePreferences(remote ?? local, local, editedNames);
  preferences.applyRemote(merged);
  if (editedNames.length === 0) return;

  await backend.store.set('prefs', merged, request);
  // A field that the user changed during the request is still to be sent.
  state.update({ editedPreferenceNames: listChangedPreferences(merged, preferences.getLocal()) });
}

async function sendPendingNote(
  { backend, state }: SyncContext,
  request: SyncRequest,
): Promise<void> {
  const note = state.getSnapshot().pendingNote;
  if (note === null) return;
  state.update({ attemptedNoteUpdatedAt: note.updatedAt });
  await backend.store.set('continue', note, request);
  if (state.getSnapshot().pendingNote === note) state.update({ pendingNote: null });
}
