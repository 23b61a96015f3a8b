import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

type Props = {
  label: string;
  placeholder: string;
  selection: { title: string; caption: string } | undefined;
  onPress(): void;
};

export function SelectionButton({ label, placeholder, selection, onPress }: Props): ReactElement {
  return (
    <Touchable
      label={selection ? `${label}: ${selection.title}, ${selection.caption}` : placeholder}
      onPress={onPress}
      style={[styles.button, selection && styles.selected]}
    >
      <Icon name={selection ? 'checkmark-circle' : 'list-outline'} />
      <View style={styles.text}>
        {selection && (
          <AppText variant="caption" color="caption">
            {selection.caption}
          </AppText>
        )}
        <AppText variant="bodyStrong">{selection?.title ?? placeholder}</AppText>
      </View>
      <Icon name="chevron-forward" color="caption" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  selected: {
    borderWidth: sizes.borderActive,
    borderColor: colors.brand,
    backgroundColor: colors.selectedFill,
  },
  text: { flex: 1 },
});
