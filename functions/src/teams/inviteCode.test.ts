import fc from 'fast-check';

import { generateInviteCode, parseInviteCode } from './inviteCode';

const inviteCodes = Array.from({ length: 1000 }, generateInviteCode);

test('a generated code has 8 letters or digits', () => {
  expect(inviteCodes.filter((code) => !/^[A-Z0-9]{8}$/.test(code))).toEqual([]);
});

test('a generated code has no look-alike characters', () => {
  expect(inviteCodes.join('')).not.toMatch(/[0O1IL]/);
});

test('a code parses in any case and with any separators', () => {
  const separators = fc.constantFrom('', ' ', '-', '\n', '\u00a0');
  const spellings = fc.array(fc.tuple(fc.boolean(), separators), { minLength: 8, maxLength: 8 });

  fc.assert(
    fc.property(spellings, (spelling) => {
      const characters = spelling.map(
        ([isLowerCase, separator], index) =>
          (isLowerCase ? 'abcd2345' : 'ABCD2345')[index] + separator,
      );
      expect(parseInviteCode(characters.join(''))).toBe('ABCD2345');
    }),
    { seed: 1 },
  );
});

test.each(['', 'ABCD234', 'ABCD23456', 'ABCD/345'])('%j is not a code', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});
