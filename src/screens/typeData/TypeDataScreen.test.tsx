import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { mockServer } from '@test/mockServer';
import { renderApp } from '@test/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const path = 'aircraft/cessna-152/type-data';

const typeData = {
  make: 'Cessna',
  model: '152',
  tcdsId: '3A19',
  holder: 'Textron Aviation Inc.',
  revision: 50,
  revisionDate: '2017-07-21',
  laterRevision: null,
  currentRevisionUrl: 'https://drs.example/3A19',
  certificationBasis: 'CAR 3.',
  engineLimits: [
    { engine: 'Lycoming O-235-L2C', rating: 'All operations', horsepower: 110, rpm: 2550 },
  ],
  weightLimits: [{ kind: 'ramp', weightLb: 1675, serials: '15282032 and up' }],
  fuelKind: 'avgas',
  fuelGrades: [{ grade: '100LL or 100' }],
  fuelCapacities: [{ usableGal: 24.5, totalGal: 26 }],
  notes: [],
};

test('limits are shown with their units and serial conditions', async () => {
  mockServer.onGet(`/${path}`).reply(200, typeData);

  await renderApp({ path, tier: 'pro' });

  expect(await screen.findByText('110 hp · 2,550 rpm')).toBeVisible();
  expect(screen.getByText('S/N 15282032 and up')).toBeVisible();
  expect(screen.getByText('24.5 gal usable · 26 gal total')).toBeVisible();
});

test('a later revision of the sheet has a warning', async () => {
  const laterRevision = { revision: 51, revisionDate: '2024-03-01', url: 'https://example.com' };
  mockServer.onGet(`/${path}`).reply(200, { ...typeData, laterRevision });

  await renderApp({ path, tier: 'pro' });

  expect(await screen.findByText('Revision 51 is dated Mar 1, 2024.')).toBeVisible();
});

test('a browser that fails to open is reported', async () => {
  openBrowserAsync.mockRejectedValue(new Error('No matching browser activity found'));
  mockServer.onGet(`/${path}`).reply(200, typeData);
  const { user } = await renderApp({ path, tier: 'pro' });

  await user.press(await screen.findByRole('button', { name: 'Find the current revision' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://drs.example/3A19');
  expect(await screen.findByText('Couldn’t open a browser on this device.')).toBeVisible();
});

test('the locked screen of the free tier leads to the Paywall', async () => {
  const { user } = await renderApp({ path });

  await user.press(await screen.findByRole('button', { name: 'Unlock with Pro' }));

  expect(await screen.findByRole('button', { name: 'Start 7-day free trial' })).toBeVisible();
});
