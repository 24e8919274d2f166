import { rankContacts, suggestContactNames } from './casting-contacts';

const rankNames = (names) => rankContacts(names.map((castingContact) => ({ castingContact, date: '2026-03-01' })));

test.each([
  ['case', 'Northside Casting', 'NORTHSIDE casting'],
  ['case that changes the length', 'Große Bühne', 'GROSSE BÜHNE'],
  ['surrounding spaces', 'Northside Casting', ' Northside Casting '],
  ['repeated or non-breaking spaces', 'Northside Casting', 'Northside \u00a0Casting'],
  ['Unicode composition', 'Caf\u00e9 Casting', 'Cafe\u0301 Casting'],
  ['character width', 'AB Casting', 'ＡＢ Casting'],
  ['apostrophe style', "Actor's Room", 'Actor’s Room'],
])('groups names that differ in %s', (_description, firstName, secondName) => {
  expect(rankNames([firstName, secondName])).toMatchObject([{ auditionCount: 2 }]);
});

test('names a contact by its most frequent spelling', () => {
  expect(rankNames(['northside', 'Northside', 'Northside'])).toMatchObject([{ name: 'Northside' }]);
});

test('omits auditions with no contact', () => {
  expect(rankNames(['', ''])).toEqual([]);
});

test('orders by audition count, then by latest date', () => {
  const contacts = rankContacts([
    { castingContact: 'Single', date: '2026-12-01' },
    { castingContact: 'Older', date: '2026-03-01' },
    { castingContact: 'Older', date: '2026-04-01' },
    { castingContact: 'recent', date: '2026-01-01' },
    { castingContact: 'Recent', date: '2026-05-01' },
  ]);

  expect(contacts.map(({ name }) => name)).toEqual(['Recent', 'Older', 'Single']);
});

test.each([
  ['the top three for empty text', '', ['Northside', 'Café Casting', 'Harbour']],
  ['a match regardless of case and accents', 'CAFE', ['Café Casting']],
  ['nothing for a complete name', 'Harbour', []],
])('suggests %s', (_description, typedText, expectedNames) => {
  const contacts = rankNames(['Northside', 'Café Casting', 'Harbour', 'Lantern']);

  expect(suggestContactNames(contacts, typedText)).toEqual(expectedNames);
});
