import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { createSavedAircraft, setMissingBaselines } from '@/core/saved/savedAircraft';
import { reportStore } from '@/db/reports';
import { savedAircraftStore } from '@/db/savedAircraft';
import { buildAircraftDetail } from '@test/fixtures/aircraft';
import { buildCompliedReport } from '@test/fixtures/reports';
import { buildAircraftDirective, buildAircraftDirectives } from '@test/fixtures/research';
import { mockServer } from '@test/mockServer';
import { renderApp, setOnline } from '@test/renderApp';

async function openReports(options) {
  await reportStore.saveRecord(
    'report-1',
    buildCompliedReport({}, { notes: 'Logbook 3 is missing.' }),
  );
  const { user } = await renderApp({ path: 'saved', ...options });
  await user.press(await screen.findByRole('radio', { name: 'Reports' }));
  return { user, row: await screen.findByRole('button', { name: /2027 annual inspection/ }) };
}

function saveAircraft() {
  const aircraft = createSavedAircraft(buildAircraftDetail(), new Date());
  return savedAircraftStore.saveRecord(
    'N12345',
    setMissingBaselines(aircraft, buildAircraftDirectives()),
  );
}

test('acceptance check 6: a saved report opens in full in airplane mode', async () => {
  await setOnline(false);
  const { user, row } = await openReports({ tier: 'pro' });

  await user.press(row);

  for (const text of [
    '2011-10-09',
    '77-02-09',
    '80-14-07',
    'Inspected rails',
    'Logbook 3 is missing.',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a report can be deleted without a subscription', async () => {
  const { row } = await openReports();

  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await screen.findByRole('button', { name: 'Undo' });

  expect(await reportStore.getRecord('report-1')).toBeNull();
});

test('an unreadable report is announced beside the readable ones', async () => {
  await AsyncStorage.setItem('reports/corrupt', '{');

  await openReports();

  expect(screen.getByText('1 saved item can’t be opened')).toBeOnTheScreen();
});

test.each([
  ['1 new directive', { items: [buildAircraftDirective({ number: '2027-01-01' })] }],
  ['Serial changed', { aircraft: { serialNumber: '0001' } }],
])('a saved aircraft shows the badge %j', async (label, overrides) => {
  await saveAircraft();
  mockServer.onGet('/aircraft/N12345/directives').reply(200, buildAircraftDirectives(overrides));

  await renderApp({ path: 'saved' });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('a saved aircraft shows that its check failed', async () => {
  await saveAircraft();
  mockServer.onGet('/aircraft/N12345/directives').reply(500);

  await renderApp({ path: 'saved' });

  expect(await screen.findByText('Not checked')).toBeOnTheScreen();
});

test('a partial report without open items does not look finished', async () => {
  const report = buildCompliedReport({}, { directives: buildAircraftDirectives({ items: [] }) });
  await reportStore.saveRecord(report.id, report);
  const { user } = await renderApp({ path: 'saved' });

  await user.press(await screen.findByRole('radio', { name: 'Reports' }));

  expect(await screen.findByText('Partial')).toBeOnTheScreen();
});

test('offline, Search finds saved aircraft', async () => {
  await saveAircraft();
  await setOnline(false);
  const { user } = await renderApp();

  await user.paste(await screen.findByLabelText('Search aircraft'), 'skyhawk');

  expect(await screen.findByRole('button', { name: /N12345/ })).toBeVisible();
});
