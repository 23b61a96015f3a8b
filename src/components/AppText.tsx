import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, typography, type ColorName } from '@/constants/theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: Props): ReactElement {
  return (
    <Text
      {...props}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
