import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { DataSourcesScreen } from '@/screens/profile/DataSourcesScreen';
import { PrivacyScreen, TermsScreen } from '@/screens/profile/LegalScreens';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';

// Not a native modal: while one is closing, iOS cannot present the sheet that the user asked for.
const accessScreenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  // Android renders a centered title even in a hidden header, which duplicates the screen's heading.
  headerTitle: '',
  animation: 'slide_from_bottom',
};

export const accountScreens = {
  Paywall: {
    screen: PaywallScreen,
    linking: 'paywall',
    options: { ...accessScreenOptions, title: 'Tailscope Pro' },
  },
  SignIn: {
    screen: SignInScreen,
    linking: 'sign-in',
    options: { ...accessScreenOptions, title: 'Sign in' },
  },
  Profile: { screen: ProfileScreen, linking: 'profile' },
  Terms: { screen: TermsScreen, linking: 'terms', options: { title: 'Terms of Use' } },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  DataSources: {
    screen: DataSourcesScreen,
    linking: 'data-sources',
    options: { title: 'Data Sources' },
  },
};
