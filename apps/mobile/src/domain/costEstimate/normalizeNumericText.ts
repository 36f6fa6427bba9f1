/** The code point of zero in each script whose digits a device locale can use. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0de6, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x17e0, 0x1810, 0x1c50, 0xabf0, 0x11136, 0x1e950,
];

const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Superscripts, subscripts, fractions and circled digits, which NFKC would turn into plain digits. */
const DIGIT_LOOKALIKES = /[²³¹¼-¾\u2070-\u2089\u2150-\u215f\u2460-\u24ff]/g;

/** Converts digits to ASCII, full-width forms to plain ones and any whitespace run to one space. */
export function normalizeNumericText(text: string): string {
  const plainText = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DIGIT_LOOKALIKES, '\ufffd')
    .replace(/[‘’ʼ`´′]/g, "'")
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[،、]/g, ',')
    .replace(/。/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
  return Array.from(plainText, toAsciiDigit).join('');
}

function toAsciiDigit(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  const zero = ZERO_CODE_POINTS.find(
    (candidate) => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}
