import { ScanScreen } from '@/screens/scan/ScanScreen';

export const scanScreens = {
  Scan: { screen: ScanScreen, linking: 'scan', options: { title: 'Scan', headerShown: false } },
};
