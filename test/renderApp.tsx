import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, render, userEvent } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';

import { ONBOARDING_ID, onboardingStore } from '@/db/onboarding';

import { App } from '../App';
import { createAccountServices } from './account';
import { buildPurchase, buildSession } from './fixtures/accounts';
import { createTestServices } from './services';

/** Renders the whole app at the deep link `path`. `services` overrides the test defaults. */
export async function renderApp({
  path = 'search',
  services = {},
  isOnboarded = true,
  isSignedIn = false,
  tier = 'free',
} = {}) {
  if (isOnboarded) {
    await onboardingStore.saveRecord(ONBOARDING_ID, {
      acceptedDisclaimerAt: new Date().toISOString(),
    });
  }
  jest.spyOn(BackHandler, 'addEventListener');
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`tailscope://${path}`);
  const accountServices = createAccountServices({
    session: isSignedIn ? buildSession() : null,
    purchase: tier === 'free' ? null : buildPurchase({ tier }),
  });
  const allServices = { ...createTestServices(), ...accountServices, ...services };
  await render(<App services={allServices} />);
  return { user: userEvent.setup(), services: allServices };
}

export async function setOnline(isOnline) {
  await act(() => onlineManager.setOnline(isOnline));
}

export async function setForeground(isForeground) {
  await act(() => focusManager.setFocused(isForeground));
}
