import type { VisionLabel } from '../../database/schema/photoReadings';
import type { LesionKind } from './lesion';

/** The kinds that need a dentist at once come first. */
const LABEL_KINDS = [
  { label: 'softTissueLump', kind: 'lump' },
  { label: 'softTissuePatch', kind: 'patch' },
  { label: 'softTissueUlcer', kind: 'sore' },
] as const;

/** The kind to preselect when a reading with `labels` offers to watch a lesion. */
export function suggestLesionKind(labels: readonly VisionLabel[]): LesionKind | null {
  return LABEL_KINDS.find(({ label }) => labels.includes(label))?.kind ?? null;
}
