import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/constants/theme';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { EmergenceScreen } from '@/screens/emergence/EmergenceScreen';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { RecordScreen } from '@/screens/history/RecordScreen';
import { OrderScreen } from '@/screens/order/OrderScreen';
import { OverviewScreen } from '@/screens/overview/OverviewScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';
import { ProfitScreen } from '@/screens/profit/ProfitScreen';
import { ProjectFormScreen } from '@/screens/projectForm/ProjectFormScreen';
import { SeasonExportScreen } from '@/screens/season/SeasonExportScreen';
import { SowingScreen } from '@/screens/sowing/SowingScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
        <Stack.Screen name="Overview" component={OverviewScreen} />
        <Stack.Screen name="Order" component={OrderScreen} />
        <Stack.Screen name="Sowing" component={SowingScreen} />
        <Stack.Screen name="Emergence" component={EmergenceScreen} />
        <Stack.Screen name="Profit" component={ProfitScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Record" component={RecordScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="SeasonExport" component={SeasonExportScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
