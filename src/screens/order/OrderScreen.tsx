import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { BandSelector } from '@/components/calculator/BandSelector';
import { CalculatorScreen } from '@/components/calculator/CalculatorScreen';
import { DensityAdjuster } from '@/components/calculator/DensityAdjuster';
import { IndicativeNote } from '@/components/calculator/IndicativeNote';
import { useInitialInputContext } from '@/components/calculator/useInitialInputContext';
import { Card } from '@/components/Card';
import { FieldPair } from '@/components/form/FieldLayout';
import { NumberField } from '@/components/form/NumberField';
import { setFieldValue, useValidatedForm } from '@/components/form/useValidatedForm';
import { withProject, type ProjectProps } from '@/components/withProject';
import { getInitialOrderInputs } from '@/domain/initialInputs';
import { getStandardByBand, type Band } from '@/domain/sowingBand';
import { useLocalizer } from '@/i18n/context';
import type { ScreenProps } from '@/navigation/routes';

import { OrderFooter, OrderResults } from './OrderResults';
import { createOrderSchema } from './schema';

function Order({ document, reference }: ProjectProps): ReactElement {
  const { t, numbers } = useLocalizer();
  const initialInputs = getInitialOrderInputs(useInitialInputContext({ document, reference }));
  const form = useValidatedForm(createOrderSchema, {
    band: initialInputs.band,
    targetSeedsM2: numbers.formatInput(initialInputs.targetSeedsM2),
    marginPct: numbers.formatInput(initialInputs.marginPct),
    // Grouped: within this field's limits the text has only one reading.
    seedsPerUnit: numbers.formatNumber(initialInputs.seedsPerUnit),
    unitPrice: numbers.formatEuroInput(initialInputs.unitPrice),
  });
  const band = useWatch({ control: form.control, name: 'band' });
  const { project } = document;
  const { standards } = reference;

  function setDensity(targetSeedsM2: number): void {
    setFieldValue(form, 'targetSeedsM2', numbers.formatInput(targetSeedsM2));
  }

  function selectBand(selectedBand: Band): void {
    setFieldValue(form, 'band', selectedBand);
    setDensity(getStandardByBand(selectedBand, standards).targetSeedsM2);
  }

  return (
    <CalculatorScreen
      step="order"
      document={document}
      reference={reference}
      detail={numbers.formatQuantity(project.areaHa, 'hectares')}
      footer={<OrderFooter form={form} project={project} />}
    >
      <Card icon="calendar-outline" title={t('order.bandQuestion')}>
        <BandSelector
          label={t('order.bandQuestion')}
          standards={standards}
          band={band}
          onChange={selectBand}
        />
        <FieldPair>
          <NumberField
            form={form}
            name="targetSeedsM2"
            quantity="targetSeedsM2"
            label={t('fields.density')}
          />
          <NumberField
            form={form}
            name="marginPct"
            quantity="marginPct"
            label={t('fields.margin')}
          />
        </FieldPair>
        <DensityAdjuster
          standardSeedsM2={getStandardByBand(band, standards).targetSeedsM2}
          onApply={setDensity}
        />
        <IndicativeNote />
      </Card>
      <Card icon="pricetag-outline" title={t('order.seed')}>
        <FieldPair>
          <NumberField
            form={form}
            name="seedsPerUnit"
            quantity="seedsPerUnit"
            label={t('fields.unitSize')}
            hint={t('order.unitSizeHint')}
          />
          <NumberField
            form={form}
            name="unitPrice"
            quantity="unitPrice"
            label={t('fields.unitPrice')}
            hint={t('order.unitPriceHint')}
          />
        </FieldPair>
      </Card>
      <OrderResults
        form={form}
        project={project}
        lateStandard={getStandardByBand('late', standards)}
      />
    </CalculatorScreen>
  );
}

export const OrderScreen = withProject<ScreenProps<'Order'>>(Order);
