import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import {
  calculateAdjustedDensity,
  SEEDBED_INCREASE_PCT,
  SEEDBEDS,
  STANDARD_GERMINATION_PCT,
} from '@/domain/densityAdjustment';
import { useLocalizer } from '@/i18n/context';
import type { Localizer } from '@/i18n/localizer';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Figure } from '../Figure';
import { calculateIfDefined } from '../form/calculateIfDefined';
import { LabelledField } from '../form/FieldLayout';
import { NumberField } from '../form/NumberField';
import { createNumberSchema } from '../form/numberSchema';
import { setFieldValue, useParsedValues, useValidatedForm } from '../form/useValidatedForm';
import { OptionCards } from '../OptionCards';
import { ResultPanel } from '../ResultPanel';
import { Sheet } from '../Sheet';
import { TextButton } from '../TextButton';

function createSchema(localizer: Localizer) {
  return z.object({
    seedbed: z.enum(SEEDBEDS),
    germinationPct: createNumberSchema(localizer, 'germinationPct'),
  });
}

type Props = { standardSeedsM2: number; onApply(targetSeedsM2: number): void };

function AdjustmentForm({ standardSeedsM2, onApply }: Props): ReactElement {
  const { t, numbers } = useLocalizer();
  const form = useValidatedForm(createSchema, {
    seedbed: 'good',
    germinationPct: numbers.formatInput(STANDARD_GERMINATION_PCT),
  });
  const { seedbed = 'good', germinationPct } = useParsedValues(form).values;
  const result = calculateIfDefined(
    { standardSeedsM2, seedbed, germinationPct },
    calculateAdjustedDensity,
  );

  const terms = result && [
    t('adjustment.standardTerm', { density: standardSeedsM2 }),
    t('adjustment.seedbedTerm', { factor: numbers.formatNumber(result.seedbedFactor) }),
    result.isGerminationCorrected &&
      t('adjustment.germinationTerm', {
        standard: STANDARD_GERMINATION_PCT,
        germination: numbers.formatNumber(germinationPct),
      }),
  ];

  return (
    <>
      <LabelledField label={t('adjustment.seedbed')}>
        <OptionCards
          label={t('adjustment.seedbed')}
          options={SEEDBEDS.map((value) => ({
            value,
            title: t(`adjustment.seedbeds.${value}`),
            figure: `+${numbers.formatPercent(SEEDBED_INCREASE_PCT[value])}`,
          }))}
          value={seedbed}
          onChange={(value) => setFieldValue(form, 'seedbed', value)}
        />
      </LabelledField>
      <NumberField
        form={form}
        name="germinationPct"
        quantity="germinationPct"
        label={t('adjustment.germination')}
        hint={t('adjustment.germinationHint', {
          percent: numbers.formatPercent(STANDARD_GERMINATION_PCT),
        })}
      />
      <ResultPanel>
        <Figure value={numbers.formatNumber(result?.targetSeedsM2)} unit={t('units.seedsM2')} />
        {terms && (
          <AppText variant="note" color="label">
            {terms.filter(Boolean).join(' × ')}
          </AppText>
        )}
      </ResultPanel>
      <Button
        label={t('adjustment.apply')}
        isDisabled={result === undefined}
        onPress={() => result && onApply(result.targetSeedsM2)}
      />
    </>
  );
}

/** The button and the sheet that adjust the standard density to the seedbed and the seed lot. */
export function DensityAdjuster({ standardSeedsM2, onApply }: Props): ReactElement {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <TextButton
        icon="options-outline"
        label={t('adjustment.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('adjustment.title')} onClose={() => setIsOpen(false)}>
          <AdjustmentForm
            standardSeedsM2={standardSeedsM2}
            onApply={(targetSeedsM2) => {
              onApply(targetSeedsM2);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
