import * as z from 'zod/mini';

import type { TextRequest } from '../../apps/mobile/src/services/languageModel';
import type { LoadedModel } from '../../apps/mobile/src/services/modelRuntime';

const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })]),
});

/** Random weights write invalid UTF-8, which the server rejects. */
const ASCII_GRAMMAR = 'root ::= [ -~\\n]*';

interface LlamaServerOptions {
  serverUrl: string;
  isAsciiOnly: boolean;
}

/** The model that a llama.cpp server has loaded. An `imageUri` must be a data URL. */
export function createLlamaServerModel({
  serverUrl,
  isAsciiOnly,
}: LlamaServerOptions): Omit<LoadedModel, 'release'> {
  async function requestCompletion(
    { instructions, prompt, imageUri, maxTokenCount, signal }: TextRequest & { imageUri?: string },
    options: object,
  ): Promise<string> {
    const content = imageUri
      ? [
          { type: 'image_url', image_url: { url: imageUri } },
          { type: 'text', text: prompt },
        ]
      : prompt;
    const response = await fetch(new URL('/v1/chat/completions', serverUrl), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content },
        ],
        max_tokens: maxTokenCount,
        chat_template_kwargs: { enable_thinking: false },
        ...options,
      }),
      signal,
    });
    if (!response.ok)
      throw new Error(
        `Completion failed: status=${response.status}, body=${await response.text()}`,
      );
    return completionSchema.parse(await response.json()).choices[0].message.content;
  }

  return {
    async streamText(request, onTextDelta) {
      onTextDelta(
        await requestCompletion(request, {
          temperature: 0.3,
          grammar: isAsciiOnly ? ASCII_GRAMMAR : undefined,
        }),
      );
    },
    generateJson: (request) =>
      requestCompletion(request, {
        temperature: 0,
        response_format: {
          type: 'json_schema',
          json_schema: { strict: true, schema: request.schema },
        },
      }),
  };
}
