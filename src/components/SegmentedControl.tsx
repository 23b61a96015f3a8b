import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selected]}>
              <AppText variant="bodyStrong" color={isSelected ? 'brand' : 'caption'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.trackFill },
  segment: { flex: 1, padding: spacing.xs },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.cell },
  selected: { backgroundColor: colors.card, boxShadow: shadows.card },
});
