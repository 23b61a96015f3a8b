import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

type Props = { children: ReactNode; tone?: 'positive' | 'negative' | 'neutral' };

export function ResultPanel({ children, tone = 'positive' }: Props): ReactElement {
  return <View style={[styles.panel, styles[tone]]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
  },
  positive: { backgroundColor: colors.selectedFill, borderColor: colors.accent },
  negative: { backgroundColor: colors.lossFill, borderColor: colors.lossBorder },
  neutral: { backgroundColor: colors.neutralFill, borderColor: colors.divider },
});
