import {
  LESION_CHANGES,
  LESION_OUTCOMES,
  type lesionEvents,
  type lesions,
} from '../../database/schema/lesions';

export type Lesion = typeof lesions.$inferSelect;
export type LesionKind = Lesion['kind'];
export type LesionLocation = Lesion['location'];
export type LesionEvent = typeof lesionEvents.$inferSelect;
export type LesionEventType = LesionEvent['type'];
export type LesionChange = (typeof LESION_CHANGES)[number];
export type LesionOutcome = (typeof LESION_OUTCOMES)[number];

/** The fields that the user can edit. */
export type LesionFields = Pick<Lesion, 'kind' | 'location' | 'firstNoticedDate' | 'note'>;

export interface LesionWithEvents extends Lesion {
  /** Oldest first. */
  events: LesionEvent[];
  /** The notes of its photos that are not empty, oldest first. */
  photoNotes: string[];
}

/** Why and when watching ended, or null while `lesion` is active. */
export function getClosure(lesion: Lesion): { outcome: LesionOutcome; localDate: string } | null {
  if (lesion.healedDate) return { outcome: 'healed', localDate: lesion.healedDate };
  if (lesion.examinedDate) return { outcome: 'examined', localDate: lesion.examinedDate };
  return null;
}

export function isLesionChange(type: string): type is LesionChange {
  return LESION_CHANGES.some((change) => change === type);
}

export function isLesionOutcome(type: string): type is LesionOutcome {
  return LESION_OUTCOMES.some((outcome) => outcome === type);
}
