export const MODEL_KINDS = ['vision', 'text'] as const;

export type ModelKind = (typeof MODEL_KINDS)[number];

export interface ModelFile {
  name: string;
  bytes: number;
  sha256: string;
}

export interface ModelDefinition {
  id: string;
  kind: ModelKind;
  displayName: string;
  license: string;
  repo: string;
  revision: string;
  /** The weights, followed by the image projector if the model has one. */
  files: readonly [ModelFile, ...ModelFile[]];
}

export type ModelManifest = Readonly<Record<ModelKind, ModelDefinition>>;

export const MODEL_HUB_URL = 'https://modelscope.cn';

/** `npm run verify:models` compares these sizes and digests with the hub's listing. */
export const MODEL_MANIFEST: ModelManifest = {
  vision: {
    id: 'qwen3-vl-2b-instruct-q4_k_m',
    kind: 'vision',
    displayName: 'Qwen3-VL 2B',
    license: 'Apache 2.0',
    repo: 'Qwen/Qwen3-VL-2B-Instruct-GGUF',
    revision: '1d49f1a70c0c1ea52f82fd46ea44b388183aa16c',
    files: [
      {
        name: 'Qwen3VL-2B-Instruct-Q4_K_M.gguf',
        bytes: 1_107_409_952,
        sha256: '089d75c52f4b7ffc56ba998ffc50aae89fcafc755f9e7208aacca281dca6c2ae',
      },
      {
        name: 'mmproj-Qwen3VL-2B-Instruct-F16.gguf',
        bytes: 819_394_848,
        sha256: 'c3d5afbef5287953acd57b4043d2269456e5761a4eaccb3b71b062996970aea5',
      },
    ],
  },
  text: {
    id: 'qwen2.5-1.5b-instruct-q4_k_m',
    kind: 'text',
    displayName: 'Qwen2.5 1.5B',
    license: 'Apache 2.0',
    repo: 'Qwen/Qwen2.5-1.5B-Instruct-GGUF',
    revision: 'e8b19c78f775ccbcf6df15ceace6bb5276f09765',
    files: [
      {
        name: 'qwen2.5-1.5b-instruct-q4_k_m.gguf',
        bytes: 1_117_320_736,
        sha256: '6a1a2eb6d15622bf3c96857206351ba97e1af16c30d7a74ee38970e434e9407e',
      },
    ],
  },
};
