export const SUGGESTED_QUESTIONS = [
  'Why do gums bleed?',
  'Should I rinse after brushing?',
  'How do I floss properly?',
  'What is the difference between plaque and tartar?',
];
