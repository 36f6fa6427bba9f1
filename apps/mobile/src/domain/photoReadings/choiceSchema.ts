import type { ChoiceSchema } from '../../services/languageModel';

/** Builds the schema of an object in which every property is one of its listed strings. */
export function createChoiceSchema(
  title: string,
  choices: Record<string, readonly string[]>,
): ChoiceSchema {
  return {
    title,
    type: 'object',
    properties: Object.fromEntries(
      Object.entries(choices).map(([name, values]) => [name, { type: 'string', enum: values }]),
    ),
    required: Object.keys(choices),
    additionalProperties: false,
  };
}

/** Returns the properties of the JSON object in `modelOutput`; none when it is malformed or truncated. */
export function parseChoices(modelOutput: string): Record<string, unknown> {
  try {
    return { ...(JSON.parse(modelOutput) as object) };
  } catch {
    return {};
  }
}
