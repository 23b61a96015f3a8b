import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { colors, sizes, typography } from '@/constants/theme';
import { useLocalizer } from '@/i18n/context';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { SeasonScreen } from '@/screens/season/SeasonScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: 'leaf' | 'receipt' | 'settings',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        color={focused ? 'brand' : 'caption'}
        size={sizes.iconLarge}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  // The tab bar needs an explicit height, which grows with its labels.
  const labelHeight = typography.badge.lineHeight * useWindowDimensions().fontScale;

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.caption,
        tabBarLabelStyle: typography.badge,
        tabBarStyle: [
          styles.tabBar,
          { height: sizes.tabBarWithoutLabel + labelHeight + insets.bottom },
        ],
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('tabs.projects'), 'leaf')}
      />
      <Tab.Screen
        name="Season"
        component={SeasonScreen}
        options={createTabOptions(t('tabs.season'), 'receipt')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { borderTopColor: colors.divider },
});
