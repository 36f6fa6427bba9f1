import { assign, setup } from 'xstate';
import type { Clock } from '../../services/clock';
import { AUTO_PAUSE_DURATION_SEC, MAX_RESUMABLE_PAUSE_MS, type CareStep } from './careRules';
import type { SessionCheckpoint, SessionStart } from './sessionCheckpoint';

const AUTO_PAUSE_DURATION_MS = AUTO_PAUSE_DURATION_SEC * 1000;

interface MachineContext {
  clock: Clock;
  /** Null only in the `idle` state. */
  start: SessionStart | null;
  steps: Record<CareStep, boolean>;
  elapsedMs: number;
  /** Monotonic time at which `elapsedMs` was last updated. */
  measuredAtMs: number;
  /** Wall time at which the timer last ran. A monotonic clock does not survive a process kill. */
  lastRunAtMs: number;
}

type MachineEvent =
  | { type: 'start'; start: SessionStart }
  | { type: 'recover'; checkpoint: SessionCheckpoint }
  | { type: 'toggleStep'; step: CareStep }
  | { type: 'pause' | 'resume' | 'show' | 'hide' | 'close' };

const idleContext = {
  start: null,
  steps: { brushed: false, interdental: false, rinsed: false },
  elapsedMs: 0,
  measuredAtMs: 0,
  lastRunAtMs: 0,
};

function getRemainingPauseMs({ clock, lastRunAtMs }: MachineContext): number {
  return lastRunAtMs + MAX_RESUMABLE_PAUSE_MS - clock.getCurrentTime().getTime();
}

/** Stops at the auto-pause limit when crossing it, however late the tick is delivered. */
function measureElapsedMs(
  { elapsedMs, measuredAtMs }: MachineContext,
  monotonicMs: number,
): number {
  const limitMs = elapsedMs < AUTO_PAUSE_DURATION_MS ? AUTO_PAUSE_DURATION_MS : Infinity;
  return Math.min(elapsedMs + monotonicMs - measuredAtMs, limitMs);
}

/**
 * The timer of one care session. `running` covers the countdown and overtime, which differ only in
 * `elapsedMs`. `close` follows both Finish and Discard; saving is the controller's job.
 */
export const careSessionMachine = setup({
  types: { context: {} as MachineContext, events: {} as MachineEvent, input: {} as Clock },
  actions: {
    clearSession: assign(idleContext),
    startMeasuring: assign(({ context: { clock } }) => ({
      measuredAtMs: clock.getMonotonicMs(),
      lastRunAtMs: clock.getCurrentTime().getTime(),
    })),
    updateElapsedTime: assign(({ context }) => {
      const monotonicMs = context.clock.getMonotonicMs();
      return {
        elapsedMs: measureElapsedMs(context, monotonicMs),
        measuredAtMs: monotonicMs,
        lastRunAtMs: context.clock.getCurrentTime().getTime(),
      };
    }),
  },
  guards: {
    isAutoPauseDue: ({ context }) =>
      context.elapsedMs < AUTO_PAUSE_DURATION_MS &&
      measureElapsedMs(context, context.clock.getMonotonicMs()) >= AUTO_PAUSE_DURATION_MS,
    isPauseExpired: ({ context }) => getRemainingPauseMs(context) <= 0,
  },
  delays: {
    nextSecond: ({ context }) => Math.ceil(1000 - (context.elapsedMs % 1000)),
    pauseExpiry: ({ context }) => getRemainingPauseMs(context),
  },
}).createMachine({
  id: 'careSession',
  context: ({ input }) => ({ ...idleContext, clock: input }),
  initial: 'idle',
  on: {
    close: { target: '.idle', actions: 'clearSession' },
    toggleStep: {
      actions: assign({
        steps: ({ context: { steps }, event: { step } }) => ({ ...steps, [step]: !steps[step] }),
      }),
    },
  },
  states: {
    idle: {
      on: {
        start: {
          target: 'running',
          actions: [assign({ start: ({ event }) => event.start }), 'startMeasuring'],
        },
        recover: { target: 'paused', actions: assign(({ event }) => event.checkpoint) },
        // Steps can be checked before Start, but must not carry over to another visit.
        hide: { actions: 'clearSession' },
      },
    },
    running: {
      exit: 'updateElapsedTime',
      after: {
        nextSecond: [
          { guard: 'isAutoPauseDue', target: 'paused' },
          { target: 'running', reenter: true },
        ],
      },
      on: { pause: 'paused', hide: 'paused' },
    },
    paused: {
      always: { guard: 'isPauseExpired', target: 'expired' },
      after: { pauseExpiry: 'expired' },
      on: {
        // Timers stop while the app is suspended, so the expiry is evaluated again on return.
        show: { target: 'paused', reenter: true },
        resume: [
          { guard: 'isPauseExpired', target: 'expired' },
          { target: 'running', actions: 'startMeasuring' },
        ],
      },
    },
    expired: {},
  },
});
