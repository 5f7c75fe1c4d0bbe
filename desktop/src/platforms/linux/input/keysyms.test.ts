import { CHARACTER_KEYS, MODIFIER_KEYS, NAMED_KEYS } from '@outboard/protocol';

import { convertKeyToKeysym, convertTextToKeysyms } from './keysyms';

it('gives every key of the protocol its own keysym', () => {
  const keys = [...MODIFIER_KEYS, ...NAMED_KEYS, ...CHARACTER_KEYS];
  expect(new Set(keys.map(convertKeyToKeysym)).size).toBe(keys.length);
});

it.each([
  ['Latin-1', 'aü', [0x61, 0xfc]],
  ['other scripts', '你', [0x1004f60]],
  ['a surrogate pair', '😀', [0x101f600]],
  ['each kind of line break', '\n\r\n\r', [0xff0d, 0xff0d, 0xff0d]],
  ['a tab', '\t', [0xff09]],
  ['other control characters', '\0\x1b\x7f\x85', []],
  ['a lone surrogate', '\ud83d', []],
])('converts %s', (_, text, expected) => {
  expect(convertTextToKeysyms(text)).toEqual(expected);
});
