import type { ModelKind } from '../modelAssets/modelManifest';

/** The downloaded models that this phone needs before it can read a photo. */
export function listRequiredModelKinds(isSystemModelAvailable: boolean): ModelKind[] {
  return isSystemModelAvailable ? ['vision'] : ['vision', 'text'];
}
