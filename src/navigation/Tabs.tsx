import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';

import { appendUnreadCount, formatBadgeCount } from '@/core/messages/format';
import { useUnreadCount } from '@/core/messages/queries';
import { DirectivesScreen } from '@/screens/directives/DirectivesScreen';
import { ClassifiedsScreen } from '@/screens/listings/classifieds/ClassifiedsScreen';
import { RadarScreen } from '@/screens/radar/RadarScreen';
import { SavedScreen } from '@/screens/saved/SavedScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import type { IconName } from '@/ui/Icon';
import { colorsByScheme, type Scheme } from '@/ui/theme';
import { fonts } from '@/ui/typography';

function getIconOptions(name: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ color }) => (
      <MaterialCommunityIcons aria-hidden name={name} size={25} color={color} />
    ),
  };
}

function getColorOptions(scheme: Scheme): BottomTabNavigationOptions {
  const colors = colorsByScheme[scheme];
  return {
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarStyle: { backgroundColor: colors.surface, borderTopColor: colors.border },
  };
}

function getBadgeOptions(label: string, unreadCount: number): BottomTabNavigationOptions {
  if (unreadCount === 0) return {};
  const { primary, onPrimary } = colorsByScheme.light;
  return {
    tabBarBadge: formatBadgeCount(unreadCount),
    tabBarBadgeStyle: { backgroundColor: primary, color: onPrimary, fontFamily: fonts.semibold },
    tabBarAccessibilityLabel: appendUnreadCount(label, unreadCount),
  };
}

export const Tabs = createBottomTabNavigator({
  screenOptions: ({ theme }) => ({
    headerShown: false,
    // "Classifieds" has 54 pt on a 320 pt screen, and the bar's height is fixed.
    tabBarLabelStyle: {
      fontFamily: fonts.semibold,
      fontSize: 10,
      lineHeight: 12,
      letterSpacing: -0.3,
    },
    tabBarAllowFontScaling: false,
    ...getColorOptions(theme.dark ? 'dark' : 'light'),
  }),
  screens: {
    Search: { screen: SearchScreen, linking: 'search', options: getIconOptions('magnify') },
    Directives: {
      screen: DirectivesScreen,
      linking: 'directives',
      options: getIconOptions('file-document-outline'),
    },
    Radar: {
      screen: RadarScreen,
      linking: 'radar',
      options: { ...getIconOptions('radar'), ...getColorOptions('dark') },
    },
    Classifieds: {
      screen: ClassifiedsScreen,
      linking: 'classifieds',
      options: getIconOptions('tag-outline'),
    },
    Saved: { screen: SavedScreen, linking: 'saved', options: getIconOptions('bookmark-outline') },
  },
}).with(function TabsWithBadge({ Navigator }) {
  const unreadCount = useUnreadCount();
  return (
    <Navigator
      screenOptions={({ route }) =>
        route.name === 'Classifieds' ? getBadgeOptions(route.name, unreadCount) : {}
      }
    />
  );
});
