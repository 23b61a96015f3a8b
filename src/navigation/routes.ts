import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DuplicateTarget } from '@/domain/duplication';
import type { ProfitMode } from '@/domain/profit';
import type { Step } from '@/domain/records';

export type TabParamList = { Home: undefined; Season: undefined; Settings: undefined };

export type RootStackParamList = {
  Tabs: undefined;
  /** No parameters create a project. With `duplicateTarget`, `projectId` is the one to copy. */
  ProjectForm: { projectId: string; duplicateTarget?: DuplicateTarget } | undefined;
  Overview: { projectId: string };
  Order: { projectId: string };
  Sowing: { projectId: string };
  Emergence: { projectId: string };
  Profit: { projectId: string; mode?: ProfitMode };
  History: { projectId: string; step: Step };
  Record: { projectId: string; recordId: string };
  Export: { projectId: string };
  SeasonExport: { harvestYear: number };
  Backup: undefined;
  Privacy: undefined;
};

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

export const STEP_ROUTES = {
  order: 'Order',
  sowing: 'Sowing',
  emergence: 'Emergence',
  profit: 'Profit',
} as const satisfies Record<Step, keyof RootStackParamList>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
