import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
};

export function TextButton({
  label,
  onPress,
  icon,
  color: enabledColor = 'brand',
  isDisabled,
}: Props): ReactElement {
  const color = isDisabled ? 'caption' : enabledColor;
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      {icon && <Icon name={icon} color={color} size={sizes.iconSmall} />}
      <AppText variant="label" color={color} style={!icon && styles.underline}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    // The touch target is taller than its text and takes up the gap around it.
    marginVertical: -spacing.sm,
  },
  underline: { textDecorationLine: 'underline' },
});
