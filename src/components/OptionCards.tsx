import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; title: string; caption?: string; figure?: string }[];
  value: Value;
  onChange(value: Value): void;
};

export function OptionCards<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(({ value: optionValue, title, caption, figure }) => (
        <Touchable
          key={optionValue}
          role="radio"
          label={[title, caption, figure].filter(Boolean).join(', ')}
          aria-checked={optionValue === value}
          onPress={() => onChange(optionValue)}
          style={[styles.option, optionValue === value && styles.selected]}
        >
          <AppText variant="bodyStrong" align="center">
            {title}
          </AppText>
          {caption && (
            <AppText variant="micro" color="caption" align="center">
              {caption}
            </AppText>
          )}
          {figure && (
            <AppText variant="bodyStrong" color="brand" align="center">
              {figure}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.card,
    borderWidth: sizes.borderActive,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.selectedFill },
});
