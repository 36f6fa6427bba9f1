import { escapeUTF8 } from 'entities/escape';

/**
 * Markup that is safe to insert as it is. The parts are joined once, by `toMarkup`, so that
 * megabytes of inline photos are not copied at each level of nesting.
 */
export interface Html {
  parts: readonly string[];
}

type HtmlValue = Html | string | number | false | null | readonly HtmlValue[];

/** A template tag that escapes every inserted string. False and null insert nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts: string[] = [];
  literals.forEach((literal, index) => {
    parts.push(literal);
    appendValue(parts, values[index]);
  });
  return { parts };
}

export function toMarkup({ parts }: Html): string {
  return parts.join('');
}

/** The user's own text, with its line breaks and its writing direction. */
export function renderUserText(text: string): Html {
  return html`<span class="user-text" dir="auto">${text}</span>`;
}

function appendValue(parts: string[], value: HtmlValue | undefined): void {
  if (value === undefined || value === null || value === false) return;
  if (typeof value !== 'object') parts.push(escapeUTF8(String(value)));
  else if ('parts' in value) for (const part of value.parts) parts.push(part);
  else for (const item of value) appendValue(parts, item);
}
