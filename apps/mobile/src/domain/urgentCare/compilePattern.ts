/** Matches any of `alternatives` as whole words. */
export function compilePattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`);
}
