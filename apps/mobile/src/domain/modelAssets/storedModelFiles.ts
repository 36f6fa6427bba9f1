import type { ModelFileStore } from '../../services/modelFileStore';
import type { ModelDefinition, ModelFile } from './modelManifest';

/** Only a verified file gets its final name, so a model's state follows from the directory alone. */
export function getPartialName(file: ModelFile): string {
  return `${file.name}.partial`;
}

export function listUnverifiedFiles(store: ModelFileStore, model: ModelDefinition): ModelFile[] {
  return model.files.filter((file) => store.getFileSize(file.name) !== file.bytes);
}

export function getModelBytes(model: ModelDefinition): number {
  return model.files.reduce((sum, file) => sum + file.bytes, 0);
}

export function getPartialBytes(store: ModelFileStore, file: ModelFile): number {
  return store.getFileSize(getPartialName(file)) ?? 0;
}

export function getStoredBytes(store: ModelFileStore, model: ModelDefinition): number {
  const missingBytes = listUnverifiedFiles(store, model).reduce(
    (sum, file) => sum + Math.max(0, file.bytes - getPartialBytes(store, file)),
    0,
  );
  return getModelBytes(model) - missingBytes;
}

export function deleteModelFiles(store: ModelFileStore, model: ModelDefinition): void {
  for (const file of model.files) {
    store.deleteFile(file.name);
    store.deleteFile(getPartialName(file));
  }
}
