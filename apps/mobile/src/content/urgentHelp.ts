import type { PackSource } from './pack';
import { SOURCES } from './sources';

export const URGENT_HELP_TITLE = 'When to get urgent help';

export interface UrgencyTier {
  id: 'emergency' | 'sameDay' | 'prompt';
  title: string;
  instruction: string;
  signs: readonly string[];
}

/** Model-labelled groupings of the sources' own urgency advice, without country-specific numbers. */
export const URGENCY_TIERS: readonly UrgencyTier[] = [
  {
    id: 'emergency',
    title: 'Get emergency help now',
    instruction:
      'Call your local emergency number or go to an emergency department. Don’t drive yourself.',
    signs: [
      'It’s hard to breathe, swallow or speak, and you have a swollen mouth or neck or may have an abscess',
      'A tooth hurts, and your neck or the area around an eye is swollen',
      'You may have an abscess, and an eye hurts or swells, your sight suddenly changes, or your mouth is very swollen or hard to open',
      'Your mouth is bleeding heavily and won’t stop',
      'Your face or jaw is seriously injured',
      'You were hit on the head or face, then blacked out, threw up or saw double',
    ],
  },
  {
    id: 'sameDay',
    title: 'Contact a dentist today',
    instruction: 'If the office is closed, call a local urgent-care line.',
    signs: [
      'An adult tooth is knocked out. Call right away, even if you can’t find it, and try to be seen within an hour',
      'A tooth is badly broken, or your lip or gum is deeply cut',
      'You may have an abscess: it hurts a lot, and you have a fever, a foul taste or swelling in your face or jaw',
      'The pain is bad enough to upset your sleep or your day, and painkillers aren’t helping',
      'You had a tooth out, and it keeps bleeding, the pain and swelling are getting worse, or it hurts and you have a fever',
      'You have gum disease, and your gums are very painful and swollen, a tooth is getting loose, or you find ulcers, red patches or a lump',
      'A lump, patch or swelling in your mouth is growing or won’t go away, even if it doesn’t hurt',
    ],
  },
  {
    id: 'prompt',
    title: 'Book a visit promptly',
    instruction: 'Don’t wait for your next check-up.',
    signs: [
      'You’ve had an ulcer, a hoarse voice, numbness, a lump in your neck or trouble swallowing for over two weeks',
      'A tooth has ached for over two days',
    ],
  },
];

export const URGENT_HELP_SOURCES: readonly PackSource[] = [
  SOURCES.nhsUrgent,
  SOURCES.nhsAbscess,
  SOURCES.nhsToothache,
  SOURCES.nhsKnockedOut,
  SOURCES.nhsWisdom,
  SOURCES.nhsGum,
  SOURCES.walesCracked,
  SOURCES.nidcrOlder,
];
