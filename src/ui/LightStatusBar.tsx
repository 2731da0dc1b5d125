import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** For a screen whose top is dark in both schemes. Covered screens stay mounted, hence the focus test. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />;
}
