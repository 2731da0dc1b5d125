import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { colorsByScheme } from '@/ui/theme';
import { fonts } from '@/ui/typography';

export const defaultHeaderOptions: NativeStackNavigationOptions = {
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: fonts.semibold, fontSize: 17 },
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
};

/** For a screen whose content starts with a Hero. */
export const heroHeaderOptions: NativeStackNavigationOptions = {
  headerTitle: '',
  headerStyle: { backgroundColor: colorsByScheme.dark.hero },
  headerTintColor: colorsByScheme.dark.text,
};
