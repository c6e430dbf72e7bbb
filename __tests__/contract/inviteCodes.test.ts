import {readInviteCode} from '@noshnod/contract';

test.each([
    ['lower case', 'k7mo2i'],
    ['spaces and dashes', ' K7M - O2I\n'],
    ['a dash that a keyboard lengthened', 'K7M—O2I'],
    ['0 and 1 for O and I', 'K7M021'],
    ['the invisible marks of a chat app', '\u202aK7MO2I\u202c'],
    ['the full-width letters of a Japanese keyboard', 'Ｋ７ＭＯ２Ｉ'],
    ['a link', 'https://noshnod.example/join/k7mo2i?from=chat'],
    ['the app’s own link', 'noshnod://join/K7MO2I'],
    ['a sentence', 'Our code is K7M-O2I, see you there'],
    ['an invitation to a group whose name looks like a code', 'Join “code ABCDEF” on Noshnod with code K7MO2I.'],
])('a code is read through %s', (_, typed) => {
    expect(readInviteCode(typed)).toBe('K7MO2I');
});

test.each(['', 'K7MO2', 'K7MO2IX', 'K7MO2!', 'https://noshnod.example/join/K7MO2IX'])('%j holds no code', typed => {
    expect(readInviteCode(typed)).toBeNull();
});
