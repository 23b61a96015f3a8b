import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@/constants/theme';

import { AppText } from './AppText';

type Props = Omit<TextInputProps, 'aria-label'> & {
  label: string;
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;

  unit?: string;
};

export function InputBox({
  label,
  hasError = false,
  leading,

  unit,
  onBlur,
  style,
  ...props
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[inputBoxStyles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading}
      <TextInput
        {...props}
        aria-label={label}
        aria-invalid={hasError}
        placeholderTextColor={colors.caption}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {unit && (
        <AppText variant="caption" color="caption" aria-hidden style={styles.unit}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

export const inputBoxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
});

const styles = StyleSheet.create({
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 ${sizes.border}px ${colors.brand}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 ${sizes.border}px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: 0,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0, paddingRight: spacing.sm },
});
