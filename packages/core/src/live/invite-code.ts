/** No 0, O, 1, I or L, and one of each other pair that people confuse. */
export const INVITE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';
export const INVITE_CODE_LENGTH = 6;

const LOOK_ALIKES: Record<string, string> = { B: '8', S: '5', U: 'V', Z: '2' };
const CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const CODE_IN_LINK = /\/join\/([a-z0-9-]+)/i;
const SEPARATORS = /[\s.\u2010-\u2015-]/g;

export const inviteLink = (origin: string, code: string): string => `${origin}/join/${code}`;

/** The code in what she typed, scanned or pasted (a whole message with the link in it too), or null. */
export function parseInviteCode(text: string): string | null {
  const typed = CODE_IN_LINK.exec(text)?.[1] ?? text;
  const characters = [...typed.normalize('NFKC').toUpperCase().replace(SEPARATORS, '')];
  const code = characters.map((character) => LOOK_ALIKES[character] ?? character).join('');
  return CODE.test(code) ? code : null;
}
