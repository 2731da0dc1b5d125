import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createRecordStore, MAX_RECORD_BYTES, RecordTooLargeError } from './recordStore';

const store = createRecordStore({
  name: 'notes',
  schemaVersion: 1,
  schema: z.object({ text: z.string() }),
});

test('a saved record is read back', async () => {
  await store.saveRecord('a', { text: 'first' });

  expect(await store.getRecord('a')).toEqual({ text: 'first' });
});

test('a deleted record is null', async () => {
  await store.saveRecord('a', { text: 'first' });
  await store.deleteRecord('a');

  expect(await store.getRecord('a')).toBeNull();
});

test.each([
  ['invalid JSON', '{"schemaVersion'],
  ['an invalid value', '{"schemaVersion":1,"value":{}}'],
  ['an unknown schemaVersion', '{"schemaVersion":2,"value":{"text":"x"}}'],
])('a record with %s is listed as unreadable beside the others', async (_label, json) => {
  await AsyncStorage.setItem('notes/corrupt', json);
  await store.saveRecord('a', { text: 'first' });

  expect(await store.listRecords()).toEqual({
    records: [{ text: 'first' }],
    unreadableIds: ['corrupt'],
  });
});

test('an unreadable record remains in storage', async () => {
  await AsyncStorage.setItem('notes/corrupt', '{');
  await store.listRecords();

  expect(await AsyncStorage.getItem('notes/corrupt')).toBe('{');
});

test('an invalid value does not replace the stored record', async () => {
  await store.saveRecord('a', { text: 'first' });

  await expect(store.saveRecord('a', { text: 5 })).rejects.toThrow();
  expect(await store.getRecord('a')).toEqual({ text: 'first' });
});

test('a value that Android could not read back is refused', async () => {
  const twoByteText = 'ë'.repeat(MAX_RECORD_BYTES / 2);

  await expect(store.saveRecord('a', { text: twoByteText })).rejects.toThrow(RecordTooLargeError);
});

test('concurrent updates are applied in order', async () => {
  await Promise.all(
    ['1', '2', '3'].map((digit) =>
      store.updateRecord('a', (stored) => ({ text: (stored?.text ?? '') + digit })),
    ),
  );

  expect(await store.getRecord('a')).toEqual({ text: '123' });
});

test('a failed update does not block the next one', async () => {
  await Promise.allSettled([
    store.updateRecord('a', () => ({ text: 5 })),
    store.updateRecord('a', () => ({ text: 'second' })),
  ]);

  expect(await store.getRecord('a')).toEqual({ text: 'second' });
});
