import { AbortError, throwIfAborted } from '../../src/domain/operations/abortError';
import type { JsonRequest, LanguageModel, TextRequest } from '../../src/services/languageModel';

export interface FakeLanguageModel extends LanguageModel {
  /** Streamed word by word. When null, a sample that suits the request. */
  text: string | null;
  /** Replaces choices of the JSON output; any other property gets its first option. */
  choices: Record<string, string>;
  /** What happens after the output. `pending` waits for an abort. */
  ending: 'complete' | 'error' | 'pending';
  /** 0 uses no timer. */
  wordIntervalMs: number;
  requests: (TextRequest & { imageUri?: string })[];
}

/** The last sentence is outside a reading's vocabulary, so only a seeded reading shows it. */
export const SAMPLE_DESCRIPTION =
  'The gums in this photo may look red, and there may be some build-up on the teeth. Lighting can change how both appear. Sample text from a fake model.';
export const SAMPLE_ANSWER =
  'Plaque left along the gum line can make gums red, puffy and quick to bleed. Brushing twice a day and cleaning between your teeth removes it. If your gums keep bleeding, book a dentist. Sample text from a fake model forms this answer.';

/** Rejects when `signal` aborts. Without `durationMs` it never resolves. */
function waitOrAbort(signal: AbortSignal, durationMs?: number): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    if (durationMs === 0) return resolve();
    const timer = durationMs === undefined ? undefined : setTimeout(endWait, durationMs);
    function endWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', endWait);
      if (signal.aborted) reject(new AbortError());
      else resolve();
    }
    signal.addEventListener('abort', endWait);
  });
}

export function createFakeLanguageModel(): FakeLanguageModel {
  async function endOutput(signal: AbortSignal): Promise<void> {
    if (model.ending === 'error') throw new Error('Fake model failed: ending=error');
    await waitOrAbort(signal, model.ending === 'pending' ? undefined : 0);
  }

  const model: FakeLanguageModel = {
    text: null,
    choices: {},
    ending: 'complete',
    wordIntervalMs: 40,
    requests: [],
    async streamText(request, onTextDelta) {
      model.requests.push(request);
      const sampleText = request.prompt.includes('Question:') ? SAMPLE_ANSWER : SAMPLE_DESCRIPTION;
      for (const word of (model.text ?? sampleText).split(/(?= )/)) {
        await waitOrAbort(request.signal, model.wordIntervalMs);
        onTextDelta(word);
      }
      await endOutput(request.signal);
    },
    async generateJson(request: JsonRequest) {
      model.requests.push(request);
      await waitOrAbort(request.signal, model.wordIntervalMs * 10);
      await endOutput(request.signal);
      const entries = Object.entries(request.schema.properties).map(([name, property]) => [
        name,
        model.choices[name] ?? property.enum[0],
      ]);
      return JSON.stringify(Object.fromEntries(entries));
    },
  };
  return model;
}
