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
      'Trouble breathing, swallowing or speaking, with mouth or neck swelling or a possible abscess',
      'Toothache with swelling around an eye or in the neck',
      'A possible abscess with a painful or swollen eye, a sudden change in sight, major swelling in the mouth, or a mouth that is hard to open',
      'Heavy bleeding from the mouth that won’t stop',
      'A serious face or jaw injury',
      'Passing out, vomiting or seeing double after a blow to the head or face',
    ],
  },
  {
    id: 'sameDay',
    title: 'Contact a dentist today',
    instruction: 'If the office is closed, call a local urgent-care line.',
    signs: [
      'A knocked-out adult tooth. Call right away, even if the tooth is lost, and aim for care within an hour',
      'A badly broken tooth, or a deep cut to the lip or gum',
      'Signs of an abscess, such as intense pain with a swollen face or jaw, a fever or a foul taste',
      'Severe pain that painkillers don’t touch and that disrupts sleep or daily life',
      'After an extraction: continued bleeding, worsening pain and swelling, or pain with a fever',
      'Gum disease with very painful swollen gums, loosening teeth, ulcers, red patches or a lump',
      'A swelling, lump or patch in the mouth that is growing or won’t go away, painful or not',
    ],
  },
  {
    id: 'prompt',
    title: 'Book a visit promptly',
    instruction: 'Don’t wait for your next check-up.',
    signs: [
      'An ulcer, hoarseness, numbness, a neck lump or a swallowing problem that has lasted over two weeks',
      'A toothache that has lasted over two days',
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
