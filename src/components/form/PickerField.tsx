import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { inputBoxStyles } from '../InputBox';
import { Touchable } from '../Touchable';
import { LabelledField } from './FieldLayout';

type Props = { label: string; text: string; icon: IconName; onPress(): void };

/** Looks like a text field, and opens a sheet. */
export function PickerField({ label, text, icon, onPress }: Props): ReactElement {
  return (
    <LabelledField label={label}>
      <Touchable
        label={`${label}: ${text}`}
        onPress={onPress}
        style={[inputBoxStyles.box, styles.box]}
      >
        <AppText variant="heading">{text}</AppText>
        <Icon name={icon} color="caption" />
      </Touchable>
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', padding: spacing.md },
});
