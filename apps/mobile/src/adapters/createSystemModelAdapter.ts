import type { AppleFoundationModels } from '@react-native-ai/apple';
import { Platform } from 'react-native';

import { assertRequestActive, type TextRequest } from '../services/languageModel';
import type { SystemModel } from '../services/systemModel';

type AppleModel = typeof AppleFoundationModels;

/** Importing the library throws on Android. */
async function importAppleModel(): Promise<AppleModel> {
  return (await import('@react-native-ai/apple')).AppleFoundationModels;
}

function createMessages({
  instructions,
  prompt,
}: TextRequest): Parameters<AppleModel['generateText']>[0] {
  return [
    { role: 'system', content: instructions },
    { role: 'user', content: prompt },
  ];
}

async function streamAppleText(
  request: TextRequest,
  onTextDelta: (textDelta: string) => void,
): Promise<void> {
  const model = await importAppleModel();
  assertRequestActive(request);

  await new Promise<void>((resolve, reject) => {
    let streamId: string | undefined;
    let deliveredLength = 0;
    // An event without a listener is lost, and `generateStream` can emit an error before it returns.
    const subscriptions = [
      model.onStreamUpdate((event) => {
        // `content` is the whole text so far.
        if (event.streamId !== streamId || event.content.length <= deliveredLength) return;
        onTextDelta(event.content.slice(deliveredLength));
        deliveredLength = event.content.length;
      }),
      model.onStreamComplete((event) => {
        if (event.streamId === streamId) endStream();
      }),
      model.onStreamError((event) => {
        if (event.streamId === streamId)
          endStream(new Error(`generateStream failed: error=${event.error}`));
      }),
    ];

    function endStream(error?: Error): void {
      subscriptions.forEach((subscription) => subscription.remove());
      request.signal.removeEventListener('abort', cancelStream);
      if (error) reject(error);
      else resolve();
    }

    // No event follows `cancelStream`.
    function cancelStream(): void {
      if (streamId) model.cancelStream(streamId);
      endStream();
    }

    request.signal.addEventListener('abort', cancelStream);
    try {
      // Without `topP` the sampling is greedy, and a retry would repeat the same text.
      streamId = model.generateStream(createMessages(request), {
        maxTokens: request.maxTokenCount,
        temperature: 0.3,
        topP: 0.9,
      });
    } catch (cause) {
      endStream(new Error('generateStream failed to start', { cause }));
    }
  });
  assertRequestActive(request);
}

/** Apple's Foundation Models. Android's system model reports usage to Google, so it is not used. */
export function createSystemModelAdapter(): SystemModel {
  return {
    isAvailable: async () => Platform.OS === 'ios' && (await importAppleModel()).isAvailable(),
    streamText: streamAppleText,
    // Guided generation cannot be cancelled, so an abort takes effect when it ends.
    async generateJson(request) {
      const model = await importAppleModel();
      assertRequestActive(request);
      const parts = await model.generateText(createMessages(request), {
        maxTokens: request.maxTokenCount,
        schema: request.schema,
      });
      assertRequestActive(request);
      return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
    },
  };
}
