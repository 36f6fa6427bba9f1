import { escapeUTF8 } from 'entities/escape';

/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | null | readonly HtmlValue[];

/** A template tag that escapes every inserted string. False and null insert nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}

/** The user's own text, with its line breaks and its writing direction. */
export function renderUserText(text: string): Html {
  return html`<span class="user-text" dir="auto">${text}</span>`;
}

function toMarkup(value: HtmlValue | undefined): string {
  if (value === undefined || value === null || value === false) return '';
  if (typeof value !== 'object') return escapeUTF8(String(value));
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}
