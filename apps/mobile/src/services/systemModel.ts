import type { LanguageModel } from './languageModel';

/** The operating system's text model. Its errors are localized, so they do not identify a refusal. */
export interface SystemModel extends LanguageModel {
  /** The result can change while the app runs. */
  isAvailable(): Promise<boolean>;
}
