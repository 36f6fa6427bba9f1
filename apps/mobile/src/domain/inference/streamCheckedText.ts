import type { LanguageModel, TextRequest } from '../../services/languageModel';
import { createSentenceFilter, type SentenceFilterOptions } from './createSentenceFilter';

/** Streams `request` through the sentence check, and resolves with the text that passed it. */
export async function streamCheckedText(
  model: LanguageModel,
  request: TextRequest,
  options: SentenceFilterOptions,
): Promise<string> {
  const filter = createSentenceFilter(options);
  await model.streamText(request, filter.appendText);
  filter.finishText();
  return filter.getText();
}
