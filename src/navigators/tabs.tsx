import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { RouteProp } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import List from 'lucide-react-native/icons/list';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabParams } from '../lib/screenParams';
import { fonts, space, useTheme } from '../theme';

const BAR_HEIGHT = 60;

const ICONS: Record<keyof TabParams, LucideIcon> = {
  Keys: KeyRound,
  History,
  Counter: ScanLine,
  HeldHere: List,
  Account: UserRound,
};

export const Tab = createBottomTabNavigator<TabParams>();

export function useTabOptions(): (tab: {
  route: RouteProp<TabParams>;
}) => BottomTabNavigationOptions {
  const { t } = useTranslation('shell');
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return ({ route }) => {
    const Icon = ICONS[route.name];
    return {
      headerShown: false,
      title: t(`tabs.${route.name}`),
      tabBarIcon: ({ color }) => <Icon color={color} aria-hidden />,
      tabBarActiveTintColor: colors.accent,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: {
        fontFamily: fonts.medium,
        fontSize: 12,
        lineHeight: 16,
      },
      // The bar has a fixed height, as both platforms' own bars do.
      tabBarAllowFontScaling: false,
      tabBarStyle: {
        height: BAR_HEIGHT + bottom,
        paddingTop: space.xs,
        borderTopWidth: 1,
        elevation: 0,
      },
    };
  };
}
