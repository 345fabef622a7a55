import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INVITE_ALPHABET, inviteLink, parseInviteCode } from './invite-code';

test.each([
  'K7M25V',
  ' k7m 25v\n',
  'K7M-25V',
  'K7M–25V',
  'k7mzsu',
  'Ｋ７Ｍ２５Ｖ',
  'https://coach.example/join/K7M25V',
  'http://192.168.1.20:3000/join/k7m25v/?from=chat#top',
  'coach://join/K7M25V',
  'Train with me! https://coach.example/join/K7M25V.',
])('reads %j', (text) => {
  expect(parseInviteCode(text)).toBe('K7M25V');
});

test.each(['', 'K7M25', 'K7M25VV', 'K7M20V', 'https://coach.example/', 'https://coach.example/join/K7M25VV'])(
  'finds no code in %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);

test('every code survives its link', () => {
  const codes = fc.string({ unit: fc.constantFrom(...INVITE_ALPHABET), minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(codes, (code) => {
      expect(parseInviteCode(inviteLink('https://coach.example', code))).toBe(code);
    }),
  );
});
