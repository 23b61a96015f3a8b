import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { StyleProp, TextStyle } from 'react-native';

import { LIMITS, type NumberLimits } from '@/domain/limits';
import { useLocalizer } from '@/i18n/context';

import { InputBox } from '../InputBox';
import { FieldError } from './FieldError';
import { LabelledField } from './FieldLayout';
import { QUANTITY_UNITS, type Quantity } from './numberSchema';
import { useTextField, type TextFieldProps } from './useTextField';

const MAX_TEXT_LENGTH = 20;

type InputProps<Input extends FieldValues, Output> = TextFieldProps<Input, Output> & {
  label: string;
  quantity: Quantity;
  isUnitHidden?: boolean;
  placeholder?: string;

  style?: StyleProp<TextStyle>;
  onChangeText?(text: string): void;
};

/** The input alone, for a layout that places the label and the `FieldError` itself. */
export function NumberInput<Input extends FieldValues, Output>({
  form,
  name,
  quantity,
  isUnitHidden = false,
  onChangeText,
  ...boxProps
}: InputProps<Input, Output>): ReactElement {
  const { t } = useLocalizer();
  const { text, error, onChange, onBlur, ref } = useTextField({ form, name });
  const limits: NumberLimits = LIMITS[quantity];
  const unit = QUANTITY_UNITS[quantity];
  const unitText = unit === null ? undefined : t(`units.${unit}`);

  return (
    <InputBox
      {...boxProps}
      ref={ref}
      value={text}
      onChangeText={(newText) => {
        onChange(newText);
        onChangeText?.(newText);
      }}
      onBlur={onBlur}
      hasError={error !== undefined}
      unit={isUnitHidden ? undefined : unitText}
      accessibilityHint={error ?? unitText}
      inputMode={limits.isInteger ? 'numeric' : 'decimal'}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      // On iOS these two add a button above the keypad, which has no return key.
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
    />
  );
}

type Props<Input extends FieldValues, Output> = InputProps<Input, Output> & { hint?: string };

export function NumberField<Input extends FieldValues, Output>({
  hint,
  ...inputProps
}: Props<Input, Output>): ReactElement {
  return (
    <LabelledField label={inputProps.label}>
      <NumberInput {...inputProps} />
      <FieldError form={inputProps.form} name={inputProps.name} hint={hint} />
    </LabelledField>
  );
}
