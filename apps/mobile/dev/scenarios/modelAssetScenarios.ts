import type { Scenarios } from './scenario';

export const modelAssetScenarios: Scenarios = {
  modelsInstalled: {
    description: 'Both models are downloaded',
    apply: ({ modelFiles }) => modelFiles.installModels(['vision', 'text']),
  },
  modelPaused: {
    description: 'The app was closed during a model download',
    apply: ({ modelFiles }) => modelFiles.installPartialModel('vision', 800e6),
  },
  slowHub: {
    description: 'Models download at 5 MB per second',
    apply({ modelHub }) {
      modelHub.bytesPerSecond = 5e6;
    },
  },
  hubError: {
    description: 'The model hub answers with a server error',
    apply({ modelHub }) {
      modelHub.failure = 'hubError';
    },
  },
  corruptDownload: {
    description: 'A downloaded model fails its check',
    apply({ modelFiles }) {
      modelFiles.isCorrupt = true;
    },
  },
  cellular: {
    description: 'The phone is on cellular data',
    apply: ({ networkMonitor }) => networkMonitor.setConnectionType('cellular'),
  },
};
