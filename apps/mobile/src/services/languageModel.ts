export interface TextRequest {
  instructions: string;
  prompt: string;
  maxTokenCount: number;
  signal: AbortSignal;
}

/** A JSON Schema of required string enums: the subset that both llama.cpp and Apple's model enforce. */
export interface ChoiceSchema {
  title: string;
  type: 'object';
  properties: Record<string, { type: 'string'; enum: readonly string[] }>;
  required: string[];
  additionalProperties: false;
}

export interface JsonRequest extends TextRequest {
  schema: ChoiceSchema;
}

/** Both methods reject once `request.signal` is aborted, and deliver no text after that. */
export interface LanguageModel {
  streamText(request: TextRequest, onTextDelta: (textDelta: string) => void): Promise<void>;
  /** Resolves with unvalidated JSON text, which the token limit may have truncated. */
  generateJson(request: JsonRequest): Promise<string>;
}

export function assertRequestActive({ signal }: Pick<TextRequest, 'signal'>): void {
  if (signal.aborted) throw new Error('Model request aborted');
}
