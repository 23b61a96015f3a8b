import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, type ResultTone } from '@/constants/theme';

type Props = { children: ReactNode; tone?: ResultTone };

export function ResultPanel({ children, tone = 'success' }: Props): ReactElement {
  return <View style={[styles.panel, styles[tone]]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
  },
  success: { backgroundColor: colors.selectedFill, borderColor: colors.accent },
  warning: { backgroundColor: colors.warningFill, borderColor: colors.chartOutOfRange },
  error: { backgroundColor: colors.lossFill, borderColor: colors.lossBorder },
  neutral: { backgroundColor: colors.neutralFill, borderColor: colors.divider },
});
