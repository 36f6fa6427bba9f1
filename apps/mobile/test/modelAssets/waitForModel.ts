import type { ModelAsset } from '../../src/domain/modelAssets/modelAsset';
import type { ModelAssetController } from '../../src/domain/modelAssets/modelAssetController';
import type { ModelKind } from '../../src/domain/modelAssets/modelManifest';

const hasEnded = ({ state }: ModelAsset): boolean => state === 'ready' || state === 'failed';

/** Resolves at the next change that satisfies `predicate`; by default, when the download ends. */
export function waitForModel(
  controller: ModelAssetController,
  kind: ModelKind,
  predicate = hasEnded,
): Promise<ModelAsset> {
  return new Promise((resolve) => {
    const unsubscribe = controller.subscribe(() => {
      const asset = controller.getSnapshot()[kind];
      if (!predicate(asset)) return;
      unsubscribe();
      resolve(asset);
    });
  });
}
