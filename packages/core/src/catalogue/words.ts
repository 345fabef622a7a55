/** Text as it is compared: lower case, without accents or apostrophes, and with one space between words. */
export function plainWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~\u2010-\u2027]+/g, ' ')
    .trim();
}
