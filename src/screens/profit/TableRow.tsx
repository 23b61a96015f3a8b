import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

type Props = { label: ReactNode; left: ReactNode; right: ReactNode };

/** A label and two cells. On a narrow phone the label takes a line of its own. */
export function TableRow({ label, left, right }: Props): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {isCompact && label}
      <View style={styles.cells}>
        {!isCompact && <View style={styles.labelCell}>{label}</View>}
        <View style={styles.cell}>{left}</View>
        <View style={styles.cell}>{right}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  cells: { flexDirection: 'row', gap: spacing.sm },
  labelCell: { flex: 0.85 },
  cell: { flex: 1, gap: spacing.xxs },
});
