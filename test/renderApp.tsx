import { onlineManager } from '@tanstack/react-query';
import { act, render, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ONBOARDING_ID, onboardingStore } from '@/db/onboarding';

import { App } from '../App';
import './mockServer';
import { createTestServices } from './services';

/** Renders the whole app at the deep link `path`. `services` overrides the test defaults. */
export async function renderApp({ path = 'search', services = {}, isOnboarded = true } = {}) {
  if (isOnboarded) {
    await onboardingStore.saveRecord(ONBOARDING_ID, {
      acceptedDisclaimerAt: new Date().toISOString(),
    });
  }
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`tailscope://${path}`);
  const allServices = { ...createTestServices(), ...services };
  await render(<App services={allServices} />);
  return { user: userEvent.setup(), services: allServices };
}

export async function setOnline(isOnline) {
  await act(() => onlineManager.setOnline(isOnline));
}
