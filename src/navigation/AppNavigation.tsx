import {
  createStaticNavigation,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState, type ReactNode } from 'react';

import { useOnboardingState } from '@/db/onboarding';
import { colorsByScheme, useScheme, type Scheme } from '@/ui/theme';
import { fonts } from '@/ui/typography';

import { RootStack } from './RootStack';
import { useAccessRequests } from './useAccessRequests';

const Navigation = createStaticNavigation(RootStack);

// initialRouteName puts the tabs below a deep-linked screen, so that Back has a destination.
const linking = { enabled: true, prefixes: ['tailscope://'], config: { initialRouteName: 'Tabs' } };

function createNavigationTheme(scheme: Scheme): Theme {
  const { accent, background, text, border, danger } = colorsByScheme[scheme];
  // Each weight is its own font family. Android falls back to the system font if a weight is set too.
  const regular = { fontFamily: fonts.regular, fontWeight: 'normal' } as const;
  const semibold = { ...regular, fontFamily: fonts.semibold };
  return {
    dark: scheme === 'dark',
    colors: { primary: accent, background, card: background, text, border, notification: danger },
    fonts: { regular, medium: semibold, bold: semibold, heavy: semibold },
  };
}

const themesByScheme = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

export function AppNavigation(): ReactNode {
  const theme = themesByScheme[useScheme()];
  const onboardingState = useOnboardingState();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useAccessRequests(isReady && onboardingState === 'completed' ? navigationRef : null);

  function handleReady(): void {
    setIsReady(true);
    hideSplashScreen();
  }

  if (onboardingState === 'loading') return null;
  return <Navigation ref={navigationRef} theme={theme} linking={linking} onReady={handleReady} />;
}
