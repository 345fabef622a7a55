type TypedNumber = { value: number } | { problem: 'empty' | 'not_a_number' | 'ambiguous' };

/** Arabic, Persian, Devanagari, Bengali and full-width zeros: a phone's number pad types its own digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

export function withLatinDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code <= first + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

/** Reads a number of zero or more as she typed it, with a decimal comma or a decimal point. */
export function parseTypedNumber(typed: string): TypedNumber {
  const text = withLatinDigits(typed.trim()).replace(/[,٫，．]/g, '.');
  if (text === '') return { problem: 'empty' };
  if (!/^(\d+\.?\d*|\.\d+)$/.test(text)) return { problem: 'not_a_number' };
  // 1,250 is a little over one in Berlin and over a thousand in Boston.
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) return { problem: 'ambiguous' };
  return { value: Number(text) };
}
