import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from '../AppText';

type LabelledFieldProps = { label: string; children: ReactNode };

/** The control inside carries the accessible name, so the visible label is not read twice. */
export function LabelledField({ label, children }: LabelledFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="label" aria-hidden>
        {label}
      </AppText>
      {children}
    </View>
  );
}

type FieldPairProps = { children: [ReactNode, ReactNode] };

/** Two fields side by side, or one above the other when the text would not fit. */
export function FieldPair({ children: [first, second] }: FieldPairProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: sizes.fieldMinWidth * fontScale }];
  return (
    <View style={styles.pair}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
