import {
  VISION_LABELS,
  type PhotoSubject,
  type VisionLabel,
} from '../../src/database/schema/photoReadings';
import type { ModelRuntime } from '../../src/services/modelRuntime';
import { createFakeLanguageModel, type FakeLanguageModel } from './createFakeLanguageModel';

export interface FakeModelRuntime extends ModelRuntime {
  visionModel: FakeLanguageModel;
  textModel: FakeLanguageModel;
  /** Such as "load vision" and "release text", in order. */
  memoryEvents: string[];
  setObservation(seenLabels: readonly VisionLabel[], photoSubject?: PhotoSubject): void;
}

export function createFakeModelRuntime(): FakeModelRuntime {
  const runtime: FakeModelRuntime = {
    visionModel: createFakeLanguageModel(),
    textModel: createFakeLanguageModel(),
    memoryEvents: [],
    setObservation(seenLabels, photoSubject = 'mouth') {
      const answers = VISION_LABELS.map((label): [string, string] => [
        label,
        seenLabels.includes(label) ? 'yes' : 'no',
      ]);
      runtime.visionModel.choices = { photoSubject, ...Object.fromEntries(answers) };
    },
    async loadModel({ projectorUri }) {
      const kind = projectorUri ? 'vision' : 'text';
      const { streamText, generateJson } = projectorUri ? runtime.visionModel : runtime.textModel;
      runtime.memoryEvents.push(`load ${kind}`);
      return {
        streamText,
        generateJson,
        async release() {
          runtime.memoryEvents.push(`release ${kind}`);
        },
      };
    },
  };
  runtime.setObservation(['gumErythema', 'toothDeposit']);
  return runtime;
}
