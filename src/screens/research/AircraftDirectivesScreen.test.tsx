import { screen, waitFor } from '@testing-library/react-native';

import { DIRECTIVE_DISCLAIMER } from '@/core/disclaimer';
import { emptyEquipment } from '@/core/research/equipment';
import { equipmentStore, getEquipmentId } from '@/db/equipment';
import { buildAircraftDetail } from '@test/fixtures/aircraft';
import { buildAircraftDirectives } from '@test/fixtures/research';
import { getLastQueryParams, mockServer } from '@test/mockServer';
import { renderApp } from '@test/renderApp';

const DIRECTIVES_PATH = '/aircraft/N12345/directives';
const EQUIPMENT_ID = getEquipmentId({ id: 'N12345', serialNumber: '17270569' });
const exactEngine = { make: 'Lycoming', model: 'O-320-H2AD' };

beforeEach(() => {
  mockServer.onGet('/aircraft/N12345').reply(200, buildAircraftDetail());
});

async function renderDirectives({ isPaid = true, ...overrides } = {}) {
  mockServer.onGet(DIRECTIVES_PATH).reply(200, buildAircraftDirectives({ isPaid, ...overrides }));
  const app = await renderApp({ path: DIRECTIVES_PATH.slice(1), tier: isPaid ? 'pro' : 'free' });
  await screen.findByRole('radio', { name: /^Airframe/ });
  return app;
}

test('the airframe list keeps directives outside the serial range visible', async () => {
  await renderDirectives();

  expect(screen.getByText('2011-10-09')).toBeVisible();
  expect(screen.getByText('77-02-09')).toBeVisible();
  expect(screen.getByText(DIRECTIVE_DISCLAIMER)).toBeVisible();
});

test('a free user sees the locked count and can open the Paywall', async () => {
  const { user } = await renderDirectives({ isPaid: false });

  expect(screen.getByText('1 engine directive is locked')).toBeVisible();
  await user.press(screen.getByRole('radio', { name: 'Engine 1, locked' }));
  await user.press(screen.getByRole('button', { name: 'Unlock with Pro' }));

  expect(await screen.findByRole('heading', { name: 'Tailscope Pro' })).toBeVisible();
});

test('a chosen engine is stored and sent to the server', async () => {
  mockServer.onGet('/aircraft/N12345/engines').reply(200, [{ ...exactEngine, isListed: true }]);
  const { user } = await renderDirectives();

  await user.press(screen.getByRole('radio', { name: 'Engine 1' }));
  await user.press(screen.getByRole('button', { name: /Choose the exact engine/ }));
  await user.press(await screen.findByRole('radio', { name: /O-320-H2AD/ }));

  await waitFor(() => expect(getLastQueryParams(DIRECTIVES_PATH).engineModel).toBe('O-320-H2AD'));
  await screen.findByText('80-14-07');
  expect(await equipmentStore.getRecord(EQUIPMENT_ID)).toMatchObject({ engine: exactEngine });
});

test('checked equipment categories are sent to the server', async () => {
  const group = 'Engine accessories';
  mockServer.onGet('/equipment-categories').reply(200, [
    { id: 'ignition-switches', name: 'Ignition switches', group, directiveCount: 4 },
    { id: 'magnetos', name: 'Magnetos', group, directiveCount: 21 },
  ]);
  const { user } = await renderDirectives();

  await user.press(screen.getByRole('radio', { name: 'Appliances' }));
  await user.press(screen.getByRole('button', { name: /Choose installed equipment/ }));
  await user.press(await screen.findByRole('checkbox', { name: /Ignition switches/ }));
  await user.press(screen.getByRole('checkbox', { name: /Magnetos/ }));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  expect(getLastQueryParams(DIRECTIVES_PATH).categoryIds).toEqual([
    'ignition-switches',
    'magnetos',
  ]);
});

test.each([
  ['17270569', 'O-320-H2AD'],
  ['28-20163', undefined],
])('equipment stored for serial %s selects the engine %s', async (serialNumber, expectedModel) => {
  await equipmentStore.saveRecord(getEquipmentId({ id: 'N12345', serialNumber }), {
    ...emptyEquipment,
    engine: exactEngine,
  });

  await renderDirectives();

  expect(getLastQueryParams(DIRECTIVES_PATH).engineModel).toBe(expectedModel);
});

test('closing the filter restores the full list', async () => {
  const { user } = await renderDirectives();

  await user.press(screen.getByRole('button', { name: 'Filter' }));
  await user.type(screen.getByLabelText('Filter by number or subject'), 'flaps');
  expect(screen.queryByText('2011-10-09')).toBeNull();
  await user.press(screen.getByRole('button', { name: 'Close filter' }));

  expect(screen.getByText('2011-10-09')).toBeVisible();
});

test('no match says that directives may still apply', async () => {
  await renderDirectives({ items: [], airframe: { state: 'no_match' } });

  expect(screen.getByText(/Directives may still apply/)).toBeVisible();
});

test('a missing dataset is not shown as no match', async () => {
  await renderDirectives({
    items: [],
    airframe: { state: 'not_loaded' },
    dataset: { state: 'not_loaded', sourceDate: null },
  });

  expect(screen.getByText('Directives not loaded')).toBeVisible();
  expect(screen.queryByText(/No match/)).toBeNull();
});

test('a failed request can be retried', async () => {
  mockServer.onGet(DIRECTIVES_PATH).replyOnce(500);
  mockServer.onGet(DIRECTIVES_PATH).reply(200, buildAircraftDirectives({ isPaid: false }));
  const { user } = await renderApp({ path: DIRECTIVES_PATH.slice(1) });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('2011-10-09')).toBeVisible();
});
