import { z } from 'zod';
import { createFakeKeyValueStores } from '../../dev/fake-key-value-stores';
import { createRecordCollection } from './record-collection';

const noteSchema = z.object({ text: z.string() });

function createNoteCollection() {
  const store = createFakeKeyValueStores().openStore('test');
  return { store, notes: createRecordCollection(store, 'note', noteSchema) };
}

test('reads a record that another instance wrote', () => {
  const { store, notes } = createNoteCollection();

  notes.writeRecord('a', { text: 'first' });

  expect(createRecordCollection(store, 'note', noteSchema).readRecord('a')).toEqual({ text: 'first' });
});

test('omits the records of a collection whose name has the same prefix', () => {
  const { store, notes } = createNoteCollection();

  createRecordCollection(store, 'note-draft', noteSchema).writeRecord('a', { text: 'draft' });

  expect(notes.readAllRecords()).toEqual([]);
});

test('refuses to write a record that it could not read back', () => {
  const { notes } = createNoteCollection();

  expect(() => notes.writeRecord('a', { text: 1 })).toThrow();
  expect(notes.listIds()).toEqual([]);
});

describe.each([
  ['truncated JSON', '{"text":'],
  ['another shape', '{"body":"first"}'],
])('a record with %s', (_description, json) => {
  test('does not hide the other records', () => {
    const { store, notes } = createNoteCollection();
    store.setString('note/a', json);
    notes.writeRecord('b', { text: 'second' });

    expect(notes.readAllRecords()).toEqual([{ text: 'second' }]);
  });

  test('is reported after a read', () => {
    const { store, notes } = createNoteCollection();
    store.setString('note/a', json);

    notes.readAllRecords();

    expect(notes.listUnreadableIds()).toEqual(['a']);
  });

  test('is not overwritten, also before its first read', () => {
    const { store, notes } = createNoteCollection();
    store.setString('note/a', json);

    expect(() => notes.writeRecord('a', { text: 'default' })).toThrow('record note/a is unreadable');
    expect(store.getString('note/a')).toBe(json);
  });
});
