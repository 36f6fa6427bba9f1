import type { CompletionParams, LlamaContext, RNLlamaMessagePart } from 'llama.rn';
import { Platform } from 'react-native';

import { assertRequestActive, type TextRequest } from '../services/languageModel';
import type { LoadedModel, ModelRuntime } from '../services/modelRuntime';
import { convertUriToPath } from './convertUriToPath';

const CONTEXT_TOKEN_COUNT = 2048;

/** The default of 4,096 image tokens overflows the context. */
const MAX_IMAGE_TOKEN_COUNT = 512;

async function runCompletion(
  context: LlamaContext,
  { instructions, prompt, imageUri, maxTokenCount, signal }: TextRequest & { imageUri?: string },
  options: Pick<CompletionParams, 'response_format' | 'temperature'>,
  onTextDelta?: (textDelta: string) => void,
): Promise<string> {
  const imageParts: RNLlamaMessagePart[] = imageUri
    ? [{ type: 'image_url', image_url: { url: convertUriToPath(imageUri) } }]
    : [];
  // Typed as a promise, but the native function returns undefined.
  const stopCompletion = (): void => void context.stopCompletion();

  assertRequestActive({ signal });
  signal.addEventListener('abort', stopCompletion);
  try {
    const result = await context.completion(
      {
        messages: [
          { role: 'system', content: instructions },
          {
            role: 'user',
            content: imageUri ? [...imageParts, { type: 'text', text: prompt }] : prompt,
          },
        ],
        n_predict: maxTokenCount,
        enable_thinking: false,
        ...options,
      },
      ({ token }) => {
        // A stop that precedes the start of the native completion is lost, so it is repeated.
        if (signal.aborted) stopCompletion();
        else onTextDelta?.(token);
      },
    );
    assertRequestActive({ signal });
    return result.content;
  } finally {
    signal.removeEventListener('abort', stopCompletion);
  }
}

function wrapContext(context: LlamaContext): LoadedModel {
  return {
    async streamText(request, onTextDelta) {
      await runCompletion(context, request, { temperature: 0.3 }, onTextDelta);
    },
    generateJson: (request) =>
      runCompletion(context, request, {
        temperature: 0,
        response_format: {
          type: 'json_schema',
          json_schema: { strict: true, schema: request.schema },
        },
      }),
    release: () => context.release(),
  };
}

export function createModelRuntimeAdapter(): ModelRuntime {
  return {
    async loadModel({ weightsUri, projectorUri }) {
      const { initLlama } = await import('llama.rn');
      // Android's GPU backend does not support the Q4_K_M quantization.
      const isGpuUsed = Platform.OS === 'ios';
      const context = await initLlama({
        model: convertUriToPath(weightsUri),
        n_ctx: CONTEXT_TOKEN_COUNT,
        ctx_shift: false,
        n_gpu_layers: isGpuUsed ? 99 : 0,
      });
      if (!projectorUri) return wrapContext(context);

      try {
        const isProjectorLoaded = await context.initMultimodal({
          path: convertUriToPath(projectorUri),
          image_max_tokens: MAX_IMAGE_TOKEN_COUNT,
          use_gpu: isGpuUsed,
        });
        if (!isProjectorLoaded)
          throw new Error(`initMultimodal failed: projectorUri=${projectorUri}`);
        return wrapContext(context);
      } catch (error) {
        await context.release();
        throw error;
      }
    },
  };
}
