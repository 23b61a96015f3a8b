import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities, sizes } from '@/constants/theme';

type Props = Omit<PressableProps, 'style' | 'aria-label'> & {
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, a full-size touch target and pressed feedback. */
export function Touchable({ label, role = 'button', style, ...props }: Props): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
});
