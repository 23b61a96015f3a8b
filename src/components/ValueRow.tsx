import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';

type Props = { label: string; value: string; valueColor?: ColorName };

export function ValueRow({ label, value, valueColor }: Props): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color="label" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={valueColor} align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
});
