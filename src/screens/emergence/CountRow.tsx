import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/form/FieldError';
import { NumberInput } from '@/components/form/NumberField';
import { setFieldValue } from '@/components/form/useValidatedForm';
import { IconButton } from '@/components/IconButton';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { parseDecimalInput } from '@/domain/decimalInput';
import { isInRange, LIMITS } from '@/domain/limits';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLocalizer } from '@/i18n/context';

import type { EmergenceForm } from './schema';

export function CountHeader(): ReactElement {
  const { t } = useLocalizer();
  const isCompact = useIsCompact();
  return (
    <View aria-hidden style={[styles.line, styles.header]}>
      <View style={styles.number} />
      <AppText variant="caption" color="caption" align="center" style={styles.stepper}>
        {t('fields.plants')}
      </AppText>
      {!isCompact && (
        <AppText variant="caption" color="caption" style={styles.lengthHeader}>
          {t('fields.rowLength')}
        </AppText>
      )}
      {isCompact && <View style={styles.removeButton} />}
    </View>
  );
}

type Props = {
  form: EmergenceForm;
  index: number;
  isRemovable: boolean;
  onRemove(index: number): void;
};

export const CountRow = memo(function CountRow({
  form,
  index,
  isRemovable,
  onRemove,
}: Props): ReactElement {
  const { t, numbers } = useLocalizer();
  const isCompact = useIsCompact();
  const countName = t('emergence.countName', { number: index + 1 });
  const plantsName = `counts.${index}.plants` as const;
  const lengthName = `counts.${index}.rowLengthM` as const;

  function addPlants(increment: number): void {
    const result = parseDecimalInput(
      form.getValues(plantsName),
      LIMITS.plants,
      numbers.decimalSeparator,
    );
    const plants = ('value' in result ? result.value : 0) + increment;
    if (isInRange(plants, LIMITS.plants))
      setFieldValue(form, plantsName, numbers.formatInput(plants));
  }

  const lengthInput = (
    <View style={styles.length}>
      <NumberInput
        form={form}
        name={lengthName}
        quantity="rowLengthM"
        label={`${countName}: ${t('fields.rowLength')}`}
      />
    </View>
  );

  return (
    <View style={isCompact ? styles.compactRow : styles.row}>
      <View style={styles.line}>
        <AppText variant="captionStrong" color="caption" aria-hidden style={styles.number}>
          {index + 1}
        </AppText>
        <View style={[styles.line, styles.stepper]}>
          <IconButton
            icon="remove"
            label={`${countName}: ${t('emergence.decrement')}`}
            onPress={() => addPlants(-1)}
            style={styles.stepButton}
          />
          <View style={styles.plants}>
            <NumberInput
              isUnitHidden
              form={form}
              name={plantsName}
              quantity="plants"
              label={`${countName}: ${t('fields.plants')}`}
              style={styles.plantsInput}
            />
          </View>
          <IconButton
            icon="add"
            label={`${countName}: ${t('emergence.increment')}`}
            onPress={() => addPlants(1)}
            style={styles.stepButton}
          />
        </View>
        {!isCompact && lengthInput}
        <IconButton
          icon="close"
          color="caption"
          label={`${countName}: ${t('common.delete')}`}
          isDisabled={!isRemovable}
          onPress={() => onRemove(index)}
          style={styles.removeButton}
        />
      </View>
      {isCompact && (
        <View style={styles.line}>
          <View style={styles.number} />
          <AppText variant="caption" color="caption" aria-hidden style={styles.plants}>
            {t('fields.rowLength')}
          </AppText>
          {lengthInput}
          <View style={styles.removeButton} />
        </View>
      )}
      <FieldError form={form} name={plantsName} />
      <FieldError form={form} name={lengthName} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  compactRow: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
  },
  header: { marginBottom: -spacing.sm },
  number: { minWidth: sizes.iconSmall, flexShrink: 0 },
  stepper: { flex: 1 },
  stepButton: { borderRadius: radii.input, backgroundColor: colors.iconTile },
  plants: { flex: 1 },
  plantsInput: { paddingLeft: 0, textAlign: 'center' },
  length: { width: '28%', minWidth: sizes.rowLengthInputWidth },
  lengthHeader: { width: '40%' },
  // Half of the touch target's padding lies in the card's own padding.
  removeButton: { width: sizes.touchTarget, marginRight: -spacing.md },
});
