// Fixed rules from the sources of the "Mouth ulcers" and "Oral cancer warning signs" packs. Where
// they differ, the earlier advice holds. No rule ever says that a lesion is harmless.
import { countDaysBetween, shiftLocalDate } from '../dates/localDate';
import { detectUrgentSymptoms } from '../urgentCare/detectUrgentSymptoms';
import type { Lesion, LesionWithEvents } from './lesion';

/** NIDCR's two weeks, which is shorter than the NHS's three. */
const MAX_WATCH_DAY_COUNT = 14;

/** The most urgent first. */
const WORSENING_CHANGES = ['bigger', 'bleeding', 'redder', 'morePainful'] as const;

export type DentistReason =
  (typeof WORSENING_CHANGES)[number] | 'lump' | 'patch' | 'duration' | 'urgentNote';

export type LesionAdvice =
  { action: 'seeDentist'; reason: DentistReason } | { action: 'watch'; dueDate: string };

/** The date from which any lesion that is still there needs a dentist. */
export function getDueDate({ firstNoticedDate }: Pick<Lesion, 'firstNoticedDate'>): string {
  return shiftLocalDate(firstNoticedDate, MAX_WATCH_DAY_COUNT);
}

/** The day first noticed is day 1, also after traveling west to the date before it. */
export function getDayNumber({ firstNoticedDate }: Lesion, localDate: string): number {
  return Math.max(0, countDaysBetween(firstNoticedDate, localDate)) + 1;
}

export function isWorsening(type: string): boolean {
  return WORSENING_CHANGES.some((change) => change === type);
}

/** A note of the lesion, its events or its photos that mentions an urgent symptom. */
export function findUrgentNote({ note, events, photoNotes }: LesionWithEvents): string | undefined {
  const notes = [note, ...events.map((event) => event.note), ...photoNotes];
  return notes.find((text) => text !== '' && detectUrgentSymptoms(text).length > 0);
}

function findDentistReason(lesion: LesionWithEvents, currentDate: string): DentistReason | null {
  if (findUrgentNote(lesion)) return 'urgentNote';
  // Every check-in counts: a later "better" does not withdraw the advice.
  const worsening = WORSENING_CHANGES.find((change) =>
    lesion.events.some(({ type }) => type === change),
  );
  if (worsening) return worsening;
  if (lesion.kind === 'lump' || lesion.kind === 'patch') return lesion.kind;
  return currentDate >= getDueDate(lesion) ? 'duration' : null;
}

/** For an active lesion. */
export function getLesionAdvice(lesion: LesionWithEvents, currentDate: string): LesionAdvice {
  const reason = findDentistReason(lesion, currentDate);
  return reason
    ? { action: 'seeDentist', reason }
    : { action: 'watch', dueDate: getDueDate(lesion) };
}
