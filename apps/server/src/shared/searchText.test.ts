import { describe, expect, it } from 'vitest';

import { listTypoVariants, tokenizeSearchText } from './searchText';

describe('tokenizeSearchText', () => {
  it.each([
    ['letter case and extra spaces', '  DEN\u00a0 haag ', ['den', 'haag']],
    ['accents', 'Bélâbre', ['belabre']],
    ['decomposed accents', 'Mu\u0308nchen', ['munchen']],
    ['ligatures', 'Vendœuvres Straße ĳssel', ['vendoeuvres', 'strasse', 'ijssel']],
    ['letters with a stroke', 'Łódź Tromsø', ['lodz', 'tromso']],
    ['Turkish i', 'İzmir Iğdır', ['izmir', 'igdir']],
    ['a curly apostrophe', 'L’Aquila', ['l', 'aquila']],
    ['a possessive', 'St John’s', ['st', 'johns']],
    ['Greek final sigma', 'ΒΌΛΟΣ', ['βολοσ']],
    ['full-width letters', 'Ｖａｄｕｚ', ['vaduz']],
    ['text without spaces', '東京タワ5km', ['東', '京', 'タ', 'ワ', '5km']],
    ['SQL and tsquery syntax', `100% a_b "c" d:* !e`, ['100', 'a', 'b', 'c', 'd', 'e']],
  ])('normalizes %s', (_description, text, expectedWords) => {
    expect(tokenizeSearchText(text)).toEqual(expectedWords);
  });
});

describe('listTypoVariants', () => {
  it.each([
    ['a wrong letter', 'vadoz', 'vaduz'],
    ['a missing letter', 'aduz', 'vaduz'],
    ['an extra letter', 'vadduz', 'vaduz'],
    ['two swapped letters', 'vadzu', 'vaduz'],
    ['a wrong Cyrillic letter', 'масква', 'москва'],
  ])('corrects %s', (_description, typo, expectedWord) => {
    expect(listTypoVariants(typo)).toContain(expectedWord);
  });

  it('does not correct two typos', () => {
    expect(listTypoVariants('vodoz')).not.toContain('vaduz');
  });

  it('does not change a number', () => {
    expect(listTypoVariants('gr120')).not.toContain('gr12');
  });
});
