import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

import { AppText } from './AppText';
import { ValueRow } from './ValueRow';

export type Stat = { label: string; value: string };

type Props = { stats: readonly Stat[]; fill?: ColorName; isStacked?: boolean };

export function StatRow({ stats, fill = 'card', isStacked }: Props): ReactElement {
  const isCompact = useIsCompact();
  const background = { backgroundColor: colors[fill] };

  if (isCompact || isStacked) {
    return (
      <View style={[styles.list, background]}>
        {stats.map((stat) => (
          <ValueRow key={stat.label} {...stat} />
        ))}
      </View>
    );
  }

  return (
    <View style={[styles.row, background]}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.cell, index > 0 && styles.separator]}
        >
          <AppText variant="caption" color="caption" align="center">
            {label}
          </AppText>
          <AppText variant="bodyStrong" align="center">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
  row: { flexDirection: 'row', paddingVertical: spacing.sm, borderRadius: radii.input },
  cell: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs, paddingHorizontal: spacing.xs },
  separator: { borderLeftWidth: sizes.border, borderLeftColor: colors.divider },
});
