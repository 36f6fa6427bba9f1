import type { JsonRequest, LanguageModel } from './languageModel';

export interface ModelFiles {
  weightsUri: string;
  /** The image encoder; only a vision model has one. */
  projectorUri: string | null;
}

export interface LoadedModel extends LanguageModel {
  /** `imageUri` is an upright JPEG, and requires a model that was loaded with `projectorUri`. */
  generateJson(request: JsonRequest & { imageUri?: string }): Promise<string>;
  release(): Promise<void>;
}

/** Runs downloaded GGUF models. */
export interface ModelRuntime {
  loadModel(files: ModelFiles): Promise<LoadedModel>;
}
