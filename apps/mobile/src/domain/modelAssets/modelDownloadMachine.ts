import { assign, fromPromise, setup } from 'xstate';

import { isAbortError } from '../operations/abortError';
import type { FailureReason, PauseReason } from './modelAsset';
import { getFailureReason } from './modelDownloadError';
import type { DownloadProgress } from './progressReporter';

/** The side effects of downloading one model. */
export interface ModelTransfer {
  getStoredBytes(): number;
  isVerified(): boolean;
  download(onProgress: (progress: DownloadProgress) => void, signal: AbortSignal): Promise<void>;
  verify(signal: AbortSignal): Promise<void>;
}

interface MachineContext extends DownloadProgress {
  transfer: ModelTransfer;
  pauseReason: PauseReason | null;
  failureReason: FailureReason | null;
}

type MachineEvent =
  | { type: 'enqueue' }
  | { type: 'start' }
  | { type: 'pause'; reason: PauseReason }
  | { type: 'progress'; progress: DownloadProgress }
  | { type: 'filesDeleted' };

interface DownloadInput {
  transfer: ModelTransfer;
  onProgress: (progress: DownloadProgress) => void;
}

const machineSetup = setup({
  types: {
    context: {} as MachineContext,
    events: {} as MachineEvent,
    input: {} as ModelTransfer,
  },
  actors: {
    download: fromPromise<void, DownloadInput>(({ input, signal }) =>
      input.transfer.download(input.onProgress, signal),
    ),
    verify: fromPromise<void, ModelTransfer>(({ input, signal }) => input.verify(signal)),
  },
  actions: {
    readStoredBytes: assign({
      storedBytes: ({ context }) => context.transfer.getStoredBytes(),
      remainingSeconds: null,
    }),
    setPauseReason: assign((_, pauseReason: PauseReason | null) => ({ pauseReason })),
    setFailureReason: assign((_, failureReason: FailureReason | null) => ({ failureReason })),
  },
});

const enqueue = {
  target: 'paused',
  actions: { type: 'setPauseReason', params: 'queued' },
} as const;

const pauseForUser = {
  target: 'paused',
  actions: { type: 'setPauseReason', params: 'user' },
} as const;

const pauseOrFail = [
  // Delete All aborts the operation without sending an event.
  {
    guard: ({ event }: { event: { error: unknown } }) => isAbortError(event.error),
    ...pauseForUser,
  },
  {
    target: 'failed',
    actions: {
      type: 'setFailureReason',
      params: ({ event }: { event: { error: unknown } }) => getFailureReason(event.error),
    },
  },
] as const;

/** One model's download. Leaving `downloading` or `verifying` aborts the work of that state. */
export const modelDownloadMachine = machineSetup.createMachine({
  context: ({ input }) => ({
    transfer: input,
    storedBytes: 0,
    remainingSeconds: null,
    pauseReason: null,
    failureReason: null,
  }),
  initial: 'notDownloaded',
  on: {
    filesDeleted: { target: '.notDownloaded', actions: { type: 'setPauseReason', params: null } },
  },
  states: {
    notDownloaded: {
      entry: 'readStoredBytes',
      // At launch the files on disk decide the state.
      always: [
        { guard: ({ context }) => context.transfer.isVerified(), target: 'ready' },
        { guard: ({ context }) => context.storedBytes > 0, ...pauseForUser },
      ],
      on: { enqueue },
    },
    paused: {
      entry: 'readStoredBytes',
      on: {
        enqueue,
        start: { target: 'downloading', actions: { type: 'setPauseReason', params: null } },
        pause: { actions: { type: 'setPauseReason', params: ({ event }) => event.reason } },
      },
    },
    downloading: {
      invoke: {
        src: 'download',
        input: ({ context, self }) => ({
          transfer: context.transfer,
          onProgress: (progress) => self.send({ type: 'progress', progress }),
        }),
        onDone: 'verifying',
        onError: pauseOrFail,
      },
      on: {
        progress: { actions: assign(({ event }) => event.progress) },
        pause: {
          target: 'paused',
          actions: { type: 'setPauseReason', params: ({ event }) => event.reason },
        },
      },
    },
    verifying: {
      entry: 'readStoredBytes',
      invoke: {
        src: 'verify',
        input: ({ context }) => context.transfer,
        onDone: 'ready',
        onError: pauseOrFail,
      },
    },
    ready: {},
    failed: {
      entry: 'readStoredBytes',
      exit: { type: 'setFailureReason', params: null },
      on: { enqueue },
    },
  },
});
