import { openSettings } from 'expo-linking';

import { createDeviceServices } from './deviceServices';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const services = createDeviceServices('https://tailscope.test');

test('openSettings opens the system settings', async () => {
  await services.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe('the production billing service', () => {
  test('offers no plans', async () => {
    expect(await services.billing.getPlans()).toEqual([]);
  });

  test('rejects a purchase', async () => {
    await expect(services.billing.purchase('yearly')).rejects.toThrow(
      'planId yearly cannot be purchased',
    );
  });

  test.each(['restore', 'getEntitlement'])('%s finds no subscription', async (methodName) => {
    expect(await services.billing[methodName]()).toBeNull();
  });
});
