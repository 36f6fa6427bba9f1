import type { LoadedModel, ModelFiles, ModelRuntime } from '../../services/modelRuntime';

export async function withLoadedModel<Result>(
  modelRuntime: ModelRuntime,
  files: ModelFiles,
  task: (model: LoadedModel) => Promise<Result>,
): Promise<Result> {
  const model = await modelRuntime.loadModel(files);
  try {
    return await task(model);
  } finally {
    await model.release();
  }
}
