/** Text as it is compared: lower case, without accents or apostrophes, and with one space between words. */
export function plainWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~\u2010-\u2027]+/g, ' ')
    .trim();
}

/** "Squat, bridge and plank". Hermes has no Intl.ListFormat. */
export function listed(items: readonly string[], conjunction = 'and'): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(` ${conjunction} `);
}

/** A move's name in the middle of a sentence. "V-step" keeps its capital. */
export function inSentence(name: string): string {
  return name.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}
