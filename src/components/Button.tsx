import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'outline' | 'danger';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const enabledColor = variant === 'outline' ? 'brand' : 'onBrand';
  const color = isDisabled ? 'caption' : enabledColor;

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[isDisabled ? 'disabled' : variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText variant="heading" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  primary: { backgroundColor: colors.brand },
  outline: { backgroundColor: colors.card, borderWidth: sizes.border, borderColor: colors.brand },
  danger: { backgroundColor: colors.error },
  disabled: { backgroundColor: colors.trackFill },
});
