import { screen } from '@testing-library/react-native';

import { reportStore } from '@/db/reports';
import { buildAircraftDetail } from '@test/fixtures/aircraft';
import { listNumbers } from '@test/fixtures/reports';
import { buildAircraftDirectives } from '@test/fixtures/research';
import { mockServer } from '@test/mockServer';
import { renderApp } from '@test/renderApp';

async function pressButtons(tier, names) {
  mockServer.onGet('/aircraft/N12345').reply(200, buildAircraftDetail());
  mockServer
    .onGet('/aircraft/N12345/directives')
    .reply(({ headers }) => [
      200,
      buildAircraftDirectives({ isPaid: Boolean(headers['X-Entitlement']) }),
    ]);
  const { user } = await renderApp({ path: 'aircraft/N12345/directives', tier });
  for (const name of names) await user.press(await screen.findByRole('button', { name }));
}

async function listStoredNumbers() {
  const { records } = await reportStore.listRecords();
  return records.map(({ sections }) => sections.flatMap(listNumbers));
}

test('a report built directly after a purchase has the engine’s directives', async () => {
  await pressButtons('free', ['Build report (3)', 'Start 7-day free trial']);
  await screen.findByRole('button', { name: 'Export PDF' });

  expect(await listStoredNumbers()).toEqual([['2011-10-09', '77-02-09', '80-14-07']]);
});

test('single directives are added to a new report and then to the existing one', async () => {
  await pressButtons('pro', [
    'Add 77-02-09 to a report',
    /New report/,
    'Add 2011-10-09 to a report',
    /1 directive/,
  ]);
  await screen.findByRole('button', { name: 'Add 2011-10-09 to another report' });

  expect(await listStoredNumbers()).toEqual([['77-02-09', '2011-10-09']]);
});
