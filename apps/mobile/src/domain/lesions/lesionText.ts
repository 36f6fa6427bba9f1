import type { DateFormatter } from '../dates/dateFormatter';
import { getDayNumber, getLesionAdvice, type DentistReason } from './getLesionAdvice';
import {
  getClosure,
  type Lesion,
  type LesionEventType,
  type LesionKind,
  type LesionLocation,
  type LesionOutcome,
  type LesionWithEvents,
} from './lesion';

export const LESION_KIND_NOUNS: Record<LesionKind, string> = {
  sore: 'Sore',
  patch: 'Patch',
  lump: 'Lump',
  other: 'Spot',
};

/** `label` stands alone, and `phrase` follows the kind's noun. */
export const LOCATION_TEXTS: Record<LesionLocation, { label: string; phrase: string }> = {
  upperLip: { label: 'Upper lip', phrase: 'on upper lip' },
  lowerLip: { label: 'Lower lip', phrase: 'on lower lip' },
  leftCheek: { label: 'Left cheek', phrase: 'on left cheek' },
  rightCheek: { label: 'Right cheek', phrase: 'on right cheek' },
  upperLeftGum: { label: 'Upper left gum', phrase: 'on upper left gum' },
  upperRightGum: { label: 'Upper right gum', phrase: 'on upper right gum' },
  lowerLeftGum: { label: 'Lower left gum', phrase: 'on lower left gum' },
  lowerRightGum: { label: 'Lower right gum', phrase: 'on lower right gum' },
  upperLeftTeeth: { label: 'Upper left teeth', phrase: 'on upper left teeth' },
  upperRightTeeth: { label: 'Upper right teeth', phrase: 'on upper right teeth' },
  lowerLeftTeeth: { label: 'Lower left teeth', phrase: 'on lower left teeth' },
  lowerRightTeeth: { label: 'Lower right teeth', phrase: 'on lower right teeth' },
  tongueTop: { label: 'Top of tongue', phrase: 'on top of tongue' },
  tongueLeft: { label: 'Left side of tongue', phrase: 'on left side of tongue' },
  tongueRight: { label: 'Right side of tongue', phrase: 'on right side of tongue' },
  floorOfMouth: { label: 'Under the tongue (floor of mouth)', phrase: 'under the tongue' },
  palate: { label: 'Roof of mouth (palate)', phrase: 'on roof of mouth' },
  throat: { label: 'Back of throat', phrase: 'at back of throat' },
  other: { label: 'Somewhere else', phrase: 'in another place' },
};

export const EVENT_LABELS: Record<LesionEventType | 'noticed', string> = {
  noticed: 'First noticed',
  same: 'About the same',
  better: 'Better',
  bigger: 'Bigger',
  redder: 'Redder',
  morePainful: 'More painful',
  bleeding: 'Bleeding',
  healed: 'Healed',
  examined: 'Seen by a dentist',
  reopened: 'Watching again',
};

export const OUTCOME_TITLES: Record<LesionOutcome, string> = {
  healed: 'It has healed',
  examined: 'A dentist has seen it',
};

export const DENTIST_MESSAGES: Record<DentistReason, string> = {
  bigger: 'You noted that it got bigger. Contact a dentist today, even if it doesn’t hurt.',
  bleeding: 'You noted that it bled. Contact a dentist now, without waiting for it to heal.',
  redder: 'You noted that it got redder. Contact a dentist now, without waiting for it to heal.',
  morePainful:
    'You noted that it hurts more. Contact a dentist now, without waiting for it to heal.',
  lump: 'Any lump in the mouth should be looked at, even if it doesn’t hurt. Book a visit now.',
  patch: 'Any red or white patch should be looked at, even if it doesn’t hurt. Book a visit now.',
  duration:
    'You first noticed it at least two weeks ago. Book a visit now, even if it doesn’t hurt.',
  urgentNote: 'One of your notes mentions something that shouldn’t wait. Contact a dentist today.',
};

/** "Sore on left cheek". */
export function formatLesionTitle({ kind, location }: Pick<Lesion, 'kind' | 'location'>): string {
  return `${LESION_KIND_NOUNS[kind]} ${LOCATION_TEXTS[location].phrase}`;
}

/** "Day 15 · time to show a dentist", or "Healed · 3 Jan". */
export function formatLesionStatus(
  dateFormatter: DateFormatter,
  lesion: LesionWithEvents,
  currentDate: string,
): string {
  const closure = getClosure(lesion);
  if (closure) {
    const date = dateFormatter.formatShortDate(closure.localDate, currentDate);
    return `${EVENT_LABELS[closure.outcome]} · ${date}`;
  }
  const advice = getLesionAdvice(lesion, currentDate);
  const nextStep =
    advice.action === 'seeDentist'
      ? 'time to show a dentist'
      : `see a dentist by ${dateFormatter.formatShortDate(advice.dueDate, currentDate)} if still there`;
  return `Day ${getDayNumber(lesion, currentDate)} · ${nextStep}`;
}

/** Has no day count, so that the question stays true and is recognized once added. */
export function formatVisitQuestion(dateFormatter: DateFormatter, lesion: Lesion): string {
  const subject = formatLesionTitle(lesion);
  const date = dateFormatter.formatDate(lesion.firstNoticedDate, 'full');
  return `${subject}, first noticed on ${date}: could you take a look, and does it need any tests?`;
}
