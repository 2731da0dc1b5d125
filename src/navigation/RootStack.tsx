import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useOnboardingState } from '@/db/onboarding';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';

import { accountScreens } from './accountScreens';
import { aircraftScreens } from './aircraftScreens';
import { directiveScreens } from './directiveScreens';
import { defaultHeaderOptions } from './headerOptions';
import { listingScreens } from './listingScreens';
import { marketScreens } from './marketScreens';
import { messageScreens } from './messageScreens';
import { reportScreens } from './reportScreens';
import { researchScreens } from './researchScreens';
import { scanScreens } from './scanScreens';
import { ScreenLayout } from './ScreenLayout';
import { Tabs } from './Tabs';

function useNeedsOnboarding(): boolean {
  return useOnboardingState() === 'required';
}

function useIsOnboarded(): boolean {
  return !useNeedsOnboarding();
}

export const RootStack = createNativeStackNavigator({
  screenOptions: ({ theme }) => ({ ...defaultHeaderOptions, headerTintColor: theme.colors.text }),
  screenLayout: ({ children }) => <ScreenLayout>{children}</ScreenLayout>,
  groups: {
    FirstLaunch: {
      if: useNeedsOnboarding,
      screens: { Onboarding: { screen: OnboardingScreen, options: { headerShown: false } } },
    },
    Main: {
      if: useIsOnboarded,
      screens: {
        Tabs: { screen: Tabs, options: { headerShown: false, title: 'Tailscope' } },
        ...scanScreens,
        ...accountScreens,
        ...aircraftScreens,
        ...directiveScreens,
        ...reportScreens,
        ...researchScreens,
        ...listingScreens,
        ...marketScreens,
        ...messageScreens,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // Types useNavigation() in every screen, without an import of this module.
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
