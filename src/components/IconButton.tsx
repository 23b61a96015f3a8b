import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
  isDisabled,
  style,
}: Props): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: opacities.disabled },
});
