import type { FakeContext } from '../fakes/createFakeContext';
import type { Scenarios } from './scenario';
import { seedAskItems, seedReading } from './seedModelOutput';
import { seedPhoto } from './seedPhotos';

/** Returns the id of the photo. */
function seedUnreadPhoto(context: FakeContext): string {
  return seedPhoto(context, { variantIndex: 0 }).id;
}

export const readingScenarios: Scenarios = {
  unreadPhoto: {
    description: 'One photo, and no model to read it with',
    apply: (context) => void seedUnreadPhoto(context),
  },
  readingReady: {
    description: 'One photo, and the models that read it',
    apply(context) {
      seedUnreadPhoto(context);
      context.modelFiles.installModels(['vision', 'text']);
    },
  },
  visionModelInstalled: {
    description: 'Only the vision model is downloaded',
    apply: ({ modelFiles }) => modelFiles.installModels(['vision']),
  },
  lowMemory: {
    description: 'A phone with 4 GB of memory',
    apply: ({ deviceInfo }) => void (deviceInfo.totalMemoryBytes = 4e9),
  },
  pastReadings: {
    description: 'A photo with a finished reading and one that the process did not survive',
    apply(context) {
      const photoId = seedUnreadPhoto(context);
      seedReading(context, photoId);
      seedReading(context, photoId, {
        status: 'running',
        photoSubject: null,
        visionLabels: [],
        conditionName: null,
        conditionCode: null,
      });
    },
  },
  soreNoticed: {
    description: 'The vision model notices a sore and red gums',
    apply({ modelRuntime, systemModel }) {
      modelRuntime.setObservation(['gumErythema', 'softTissueUlcer']);
      systemModel.text = 'The gums may look red, and there may be a sore.';
    },
  },
  fillingNoticed: {
    description: 'The vision model notices a filling and nothing else',
    apply({ modelRuntime, systemModel }) {
      modelRuntime.setObservation(['restoration']);
      systemModel.text = 'There may be a filling or crown.';
    },
  },
  nothingNoticed: {
    description: 'The vision model notices nothing',
    apply: ({ modelRuntime }) => modelRuntime.setObservation([]),
  },
  notMouth: {
    description: 'The vision model sees no mouth',
    apply: ({ modelRuntime }) => modelRuntime.setObservation([], 'notMouth'),
  },
  unclearPhoto: {
    description: 'The vision model finds the photo too unclear',
    apply: ({ modelRuntime }) => modelRuntime.setObservation([], 'unclear'),
  },
  visionModelPending: {
    description: 'The vision model never finishes',
    apply: ({ modelRuntime }) => void (modelRuntime.visionModel.ending = 'pending'),
  },
  visionModelError: {
    description: 'The vision model crashes',
    apply: ({ modelRuntime }) => void (modelRuntime.visionModel.ending = 'error'),
  },
  systemModelPending: {
    description: 'The system model never finishes writing',
    apply: ({ systemModel }) => void (systemModel.ending = 'pending'),
  },
  systemModelRefusal: {
    description: 'The system model refuses every request',
    apply: ({ systemModel }) => void Object.assign(systemModel, { text: '', ending: 'error' }),
  },
  systemModelReassurance: {
    description: 'The system model writes only reassurance',
    apply: ({ systemModel }) =>
      void (systemModel.text = 'It looks healthy. There is nothing to worry about.'),
  },
  systemModelUnavailable: {
    description: 'The phone has no system model',
    apply: ({ systemModel }) => systemModel.setAvailable(false),
  },
  ask: {
    description: 'On-device answers are on',
    apply: ({ settings }) => settings.update({ onDeviceAnswers: true }),
  },
  askHistory: {
    description: 'Ask with finished, stopped and failed answers',
    apply(context) {
      context.settings.update({ onDeviceAnswers: true });
      seedAskItems(context, [
        {},
        {
          question: 'Should I rinse after brushing?',
          answer: 'Spit when you finish, and skip the water.',
          status: 'stopped',
          packIds: ['fluoride'],
        },
        {
          question: 'Is whitening safe?',
          answer: '',
          status: 'failed',
          failureReason: 'modelError',
          packIds: ['staining'],
        },
      ]);
    },
  },
};
