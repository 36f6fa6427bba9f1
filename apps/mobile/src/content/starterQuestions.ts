export const STARTER_QUESTION_GROUPS: readonly { title: string; questions: readonly string[] }[] = [
  {
    title: 'About symptoms',
    questions: [
      'What could be causing the change I’ve noticed?',
      'Are there places I miss when I clean?',
      'What should make me come back sooner?',
    ],
  },
  {
    title: 'If you’re nervous',
    questions: [
      'Can you talk me through each step before you start?',
      'Can we agree on a signal for when I need a break?',
    ],
  },
  {
    title: 'About cost',
    questions: [
      'Can I have a written estimate before we start?',
      'Is there a lower-cost option, and what’s the trade-off?',
      'What needs doing now, and what can wait?',
    ],
  },
];
