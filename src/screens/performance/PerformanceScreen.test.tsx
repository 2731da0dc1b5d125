import { screen } from '@testing-library/react-native';

import { mockServer } from '@test/mockServer';
import { renderApp } from '@test/renderApp';

const path = 'aircraft/N12345/performance';

function buildTable(kind, groundRollsFt) {
  return {
    id: kind,
    kind,
    title: 'Distance',
    handbook: 'Test handbook',
    applicability: 'Landplane',
    conditions: ['No wind'],
    axes: [
      { name: 'pressure_altitude_ft', label: 'Pressure altitude', unit: 'ft', values: [0, 2000] },
    ],
    outputs: [
      { name: 'roll', label: 'Ground roll', unit: 'ft', decimalPlaces: 0, values: groundRollsFt },
    ],
  };
}

function renderTables(tables) {
  mockServer.onGet(`/${path}`).reply(200, { make: 'Cessna', model: '172N', tables });
  return renderApp({ path });
}

async function enterAltitude(user, text) {
  await user.paste(await screen.findByDisplayValue('0'), text);
}

test('a typed altitude also applies to the next table', async () => {
  const { user } = await renderTables([
    buildTable('takeoff', [800, 900]),
    buildTable('landing', [500, 600]),
  ]);

  await enterAltitude(user, '1,000');
  await user.press(screen.getByRole('radio', { name: 'Landing' }));

  expect(screen.getByText('550 ft')).toBeVisible();
});

test('an altitude outside the table is refused with the range of the table', async () => {
  const { user } = await renderTables([buildTable('takeoff', [800, 900])]);

  await enterAltitude(user, '2001');

  expect(screen.getByText('No figure for these values')).toBeVisible();
  expect(screen.getByText('Outside the table: 0 ft to 2,000 ft')).toBeVisible();
});

test('an aircraft without tables has an empty state', async () => {
  await renderTables([]);

  expect(await screen.findByText('No handbook tables for this aircraft')).toBeVisible();
});
