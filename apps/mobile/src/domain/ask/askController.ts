import type { AskItem } from '../../database/schema/ask';
import type { DomainContext } from '../domainContext';
import { InferenceInterruptedError, type InferenceQueue } from '../inference/inferenceQueue';
import { streamCheckedText } from '../inference/streamCheckedText';
import type { SystemModelAvailability } from '../inference/systemModelAvailability';
import { isAbortError } from '../operations/abortError';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import type { PackPassage, PackSearch } from '../packs/createPackSearch';
import { findTextLengthError } from '../text/findTextLengthError';
import { isSafeAnswerSentence } from './answerCheck/isSafeAnswerSentence';
import { deleteAllAskItems, deleteAskItem, insertAskItem, updateAskItem } from './askRepository';
import { createAskRequest } from './createAskRequest';

export const MAX_QUESTION_LENGTH = 1000;
const MAX_PASSAGE_COUNT = 3;

export function isQuestionTooLong(question: string): boolean {
  return findTextLengthError(question, MAX_QUESTION_LENGTH) !== undefined;
}

/** The one conversation of all windows. Its snapshot is the id of the item being answered. */
export interface AskController extends SnapshotSource<string | null> {
  /** Kept apart from the snapshot and the database, so that a new sentence renders only itself. */
  streamingAnswer: SnapshotSource<string>;
  /** Saves the question at once, or throws. The promise settles when the answer is saved. */
  askQuestion(question: string): Promise<void>;
  stopAnswer(): void;
  deleteItem(itemId: string): void;
  deleteHistory(): void;
}

type AskContext = Pick<
  DomainContext,
  'database' | 'clock' | 'randomSource' | 'operations' | 'systemModel'
> & {
  inferenceQueue: InferenceQueue;
  systemModelAvailability: SystemModelAvailability;
  packSearch: Pick<PackSearch, 'searchPassages'>;
};

type Outcome = Pick<AskItem, 'status' | 'failureReason'>;

export function createAskController(context: AskContext): AskController {
  const { database, clock } = context;
  const activeItemId = createSnapshotStore<string | null>(null);
  const streamingAnswer = createSnapshotStore('');
  let abortController: AbortController | undefined;

  async function streamAnswer(
    question: string,
    passages: PackPassage[],
    callerSignal: AbortSignal,
  ): Promise<Outcome> {
    try {
      await context.inferenceQueue.runInference(
        (signal) =>
          streamCheckedText(context.systemModel, createAskRequest(question, passages, signal), {
            isAccepted: isSafeAnswerSentence,
            onTextChange: streamingAnswer.setSnapshot,
          }),
        callerSignal,
      );
      return { status: 'done', failureReason: null };
    } catch (error) {
      if (isAbortError(error) || error instanceof InferenceInterruptedError)
        return { status: 'stopped', failureReason: null };
      // The system model's errors are localized. One that is available yet writes nothing has refused.
      const isAvailable = await context.systemModelAvailability.refreshAvailability();
      const isRefused = isAvailable && streamingAnswer.getSnapshot() === '';
      return { status: 'failed', failureReason: isRefused ? 'refused' : 'modelError' };
    }
  }

  async function answerItem(item: AskItem, passages: PackPassage[]): Promise<void> {
    abortController = new AbortController();
    activeItemId.setSnapshot(item.id);
    try {
      await context.operations.runOperation(async (signal) => {
        const outcome = await streamAnswer(item.question, passages, signal);
        const answer = streamingAnswer.getSnapshot();
        updateAskItem(database, item.id, { ...outcome, answer, updatedAt: clock.getCurrentTime() });
      }, abortController.signal);
    } finally {
      activeItemId.setSnapshot(null);
      streamingAnswer.setSnapshot('');
    }
  }

  const stopAnswer = (): void => abortController?.abort();

  return {
    getSnapshot: activeItemId.getSnapshot,
    subscribe: activeItemId.subscribe,
    streamingAnswer,
    askQuestion(text) {
      const question = text.trim();
      if (question === '' || isQuestionTooLong(question)) {
        throw new RangeError(
          `Invalid question: length=${question.length}, maxLength=${MAX_QUESTION_LENGTH}`,
        );
      }
      if (activeItemId.getSnapshot() !== null) {
        throw new Error(`An answer is streaming: itemId=${activeItemId.getSnapshot()}`);
      }
      const passages = context.packSearch.searchPassages(question, MAX_PASSAGE_COUNT);
      const createdAt = clock.getCurrentTime();
      const item: AskItem = {
        id: context.randomSource.generateUuid(),
        question,
        answer: '',
        status: 'streaming',
        failureReason: null,
        packIds: [...new Set(passages.map((passage) => passage.packId))],
        createdAt,
        updatedAt: createdAt,
      };
      insertAskItem(database, item);
      return answerItem(item, passages);
    },
    stopAnswer,
    deleteItem(itemId) {
      if (itemId === activeItemId.getSnapshot()) stopAnswer();
      deleteAskItem(database, itemId);
    },
    deleteHistory() {
      stopAnswer();
      deleteAllAskItems(database);
    },
  };
}
