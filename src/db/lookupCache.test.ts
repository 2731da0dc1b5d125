import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createSavedAircraft } from '@/core/saved/savedAircraft';
import { buildAircraftDetail } from '@test/fixtures/aircraft';

import { lookupStore, MAX_CACHE_SIZE, persistLookups } from './lookupCache';
import { savedAircraftStore } from './savedAircraft';

const meta = { isCachedOffline: true };
const onFailure = jest.fn();

/** The storage mock resolves in microtasks. The delay also gives each lookup its own timestamp. */
function waitForStorage() {
  return new Promise((resolve) => setTimeout(resolve, 5));
}

/** Runs a query in a new client, as after a restart of the app. */
async function runQuery(queryKey, queryFn, options = { meta }) {
  const queryClient = new QueryClient();
  persistLookups(queryClient, onFailure);
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, retry: false, ...options });
  observer.subscribe(() => {});
  await waitForStorage();
  return observer.getCurrentResult();
}

function failRequest() {
  return Promise.reject(new Error('Network Error'));
}

async function listCachedIds() {
  return (await lookupStore.listRecords()).records.map(({ queryKey }) => queryKey[1]);
}

async function fillCache() {
  for (const id of ['N12345', 'N2', 'N3', 'N4']) {
    await runQuery(['aircraft', id], () => 'x'.repeat(MAX_CACHE_SIZE * 0.4));
  }
}

function saveAircraft() {
  return savedAircraftStore.saveRecord(
    'N12345',
    createSavedAircraft(buildAircraftDetail(), new Date()),
  );
}

test('a failed request yields the stored result and keeps its error', async () => {
  await runQuery(['aircraft', 'N1'], () => 'stored');

  expect(await runQuery(['aircraft', 'N1'], failRequest)).toMatchObject({
    data: 'stored',
    isError: true,
  });
});

test('a result for other parameters is not restored', async () => {
  await runQuery(['directives', 'N1', { engine: 'O-320' }], () => 'stored');

  expect(
    (await runQuery(['directives', 'N1', { engine: 'O-360' }], failRequest)).data,
  ).toBeUndefined();
});

test('an unmarked query is not stored', async () => {
  await runQuery(['threads', 'all'], () => 'private', {});

  expect(await listCachedIds()).toEqual([]);
});

test('the oldest lookup is evicted', async () => {
  await fillCache();

  expect(await listCachedIds()).toEqual(['N2', 'N3', 'N4']);
});

test('a saved aircraft’s lookup is not evicted', async () => {
  await saveAircraft();

  await fillCache();

  expect(await listCachedIds()).toContain('N12345');
});

test('a failed write of a saved aircraft’s lookup is reported', async () => {
  await saveAircraft();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await runQuery(['aircraft', 'N12345'], () => 'stored');

  expect(onFailure).toHaveBeenCalledTimes(1);
});
