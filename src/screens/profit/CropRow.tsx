import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/form/FieldError';
import { NumberInput } from '@/components/form/NumberField';
import { QUANTITY_UNITS } from '@/components/form/numberSchema';
import { setFieldValue } from '@/components/form/useValidatedForm';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { parseDecimalInput, toggleSign } from '@/domain/decimalInput';
import { LIMITS } from '@/domain/limits';
import type { CropInput } from '@/domain/profit';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLocalizer } from '@/i18n/context';

import { CROPS, type Crop, type ProfitForm } from './schema';
import { TableRow } from './TableRow';

type FieldProps = { form: ProfitForm; name: `${Crop}.${keyof CropInput}` };

function QuintalHint({ form, name }: FieldProps): ReactElement | null {
  const { numbers } = useLocalizer();
  const text = useWatch({ control: form.control, name });
  const result = parseDecimalInput(text, LIMITS.yieldTHa, numbers.decimalSeparator);
  if ('error' in result) return null;

  return (
    <AppText variant="micro" color="caption">
      = {numbers.formatQuintals(result.value)}
    </AppText>
  );
}

/** The iOS decimal keypad has no minus key. */
function SignButton({ form, name, label }: FieldProps & { label: string }): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => setFieldValue(form, name, toggleSign(form.getValues(name)))}
      style={styles.signButton}
    >
      <AppText variant="heading" color="brand" align="center">
        + / −
      </AppText>
    </Touchable>
  );
}

type Props = {
  form: ProfitForm;
  field: keyof CropInput;
  quantity: 'yieldTHa' | 'pricePerT' | 'seedCost' | 'otherCost';
  isOptional?: boolean;
};

export function CropRow({ form, field, quantity, isOptional }: Props): ReactElement {
  const { t, numbers } = useLocalizer();
  const isCompact = useIsCompact();
  // The crop whose price is a copy of the other's. Typing in it ends the copying.
  const copiedCropRef = useRef<Crop | null>(null);
  const fieldLabel = t(`fields.${field}`);

  function copyPrice(crop: Crop, text: string): void {
    const otherCrop = crop === 'hybrid' ? 'line' : 'hybrid';
    const otherName = `${otherCrop}.${field}` as const;
    const isCopying = copiedCropRef.current === otherCrop || form.getValues(otherName) === '';
    copiedCropRef.current = isCopying ? otherCrop : null;
    if (isCopying) setFieldValue(form, otherName, text);
  }

  function renderCell(crop: Crop): ReactElement {
    const name = `${crop}.${field}` as const;
    const label = `${t(`profit.${crop}`)}: ${fieldLabel}`;
    return (
      <>
        <NumberInput
          isUnitHidden
          form={form}
          name={name}
          quantity={quantity}
          label={label}
          placeholder={isOptional ? '0' : undefined}
          onChangeText={quantity === 'pricePerT' ? (text) => copyPrice(crop, text) : undefined}
        />
        {quantity === 'otherCost' && (
          <SignButton form={form} name={name} label={`${label}, ${t('profit.toggleSign')}`} />
        )}
        {quantity === 'yieldTHa' && numbers.usesQuintals && <QuintalHint form={form} name={name} />}
      </>
    );
  }

  return (
    <View style={styles.row}>
      <TableRow
        label={
          <View aria-hidden style={isCompact ? styles.inlineLabel : styles.label}>
            <AppText variant="label" color="label">
              {fieldLabel}
            </AppText>
            <AppText variant="caption" color="caption">
              {t(`units.${QUANTITY_UNITS[quantity]}`)}
            </AppText>
          </View>
        }
        left={renderCell('hybrid')}
        right={renderCell('line')}
      />
      {CROPS.map((crop) => (
        <FieldError key={crop} form={form} name={`${crop}.${field}`} prefix={t(`profit.${crop}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  label: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  inlineLabel: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  signButton: {
    marginTop: spacing.xxs,
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.iconTile,
  },
});
