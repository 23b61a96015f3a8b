import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { calculateIfDefined } from '@/components/form/calculateIfDefined';
import { FieldPair } from '@/components/form/FieldLayout';
import { NumberField } from '@/components/form/NumberField';
import { setFieldValue, useParsedValues } from '@/components/form/useValidatedForm';
import { Notice } from '@/components/Notice';
import { OptionCards } from '@/components/OptionCards';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ValueRow } from '@/components/ValueRow';
import { calculateTestDistance, getHectareDenominator, TEST_AREAS_M2 } from '@/domain/drill';
import { calculateCalibrationTarget, type SowingInputs } from '@/domain/recordFactories';
import { useLocalizer } from '@/i18n/context';
import { describeCalibration } from '@/reports/resultText';

import { CalibrationSteps } from './CalibrationSteps';
import type { SowingForm } from './schema';

const TEST_METHODS = ['distance', 'area'] as const;

function findTargetGrams({
  targetSeedsM2,
  tgwG,
  widthM,
  test,
}: Partial<SowingInputs>): number | undefined {
  return calculateIfDefined({ targetSeedsM2, tgwG, widthM, test }, calculateCalibrationTarget)
    ?.targetGrams;
}

type Props = { form: SowingForm };

function CalibrationTarget({ form }: Props): ReactElement {
  const { t, numbers } = useLocalizer();
  const { values } = useParsedValues(form);
  const { test, widthM } = values;
  const weight = numbers.formatQuantity(findTargetGrams(values), 'grams', { decimals: 1 });

  return (
    <>
      {test?.method === 'area' && (
        <ValueRow
          label={t('calibration.equivalentDistance')}
          value={numbers.formatQuantity(
            widthM && calculateTestDistance(test.areaM2, widthM),
            'metres',
            {
              decimals: 2,
            },
          )}
        />
      )}
      <Row>
        <AppText variant="label" color="label" aria-hidden>
          {t('calibration.targetWeight')}
        </AppText>
        <AppText
          variant="title"
          color="brandDark"
          aria-label={`${t('calibration.targetWeight')}: ${weight}`}
        >
          {weight}
        </AppText>
      </Row>
    </>
  );
}

function CalibrationVerdict({ form }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const { values } = useParsedValues(form);
  const { measuredGrams, currentSetting = null } = values;
  const targetGrams = findTargetGrams(values);
  if (targetGrams === undefined || measuredGrams === undefined || measuredGrams === null)
    return null;

  const text = describeCalibration(localizer, { targetGrams, measuredGrams, currentSetting });
  return (
    <Notice
      isAnnounced
      tone={text.isWithinTolerance ? 'success' : 'warning'}
      title={text.verdict}
      message={text.advice}
    />
  );
}

export function CalibrationCard({ form }: Props): ReactElement {
  const { t, numbers } = useLocalizer();
  const [method, areaM2] = useWatch({
    control: form.control,
    name: ['test.method', 'test.areaM2'],
    exact: true,
  });

  const widthField = (
    <NumberField form={form} name="widthM" quantity="widthM" label={t('fields.width')} />
  );

  return (
    <Card icon="scale-outline" title={t('calibration.title')}>
      <SegmentedControl
        label={t('calibration.method')}
        options={TEST_METHODS.map((value) => ({ value, label: t(`calibration.methods.${value}`) }))}
        value={method}
        onChange={(value) => setFieldValue(form, 'test.method', value)}
      />
      {method === 'distance' ? (
        <FieldPair>
          {widthField}
          <NumberField
            form={form}
            name="test.distanceM"
            quantity="testDistanceM"
            label={t('fields.testDistance')}
          />
        </FieldPair>
      ) : (
        <>
          <OptionCards
            label={t('fields.testArea')}
            options={TEST_AREAS_M2.map((value) => ({
              value,
              title: `1/${getHectareDenominator(value)} ha`,
              caption: numbers.formatQuantity(value, 'squareMetres'),
            }))}
            value={areaM2}
            onChange={(value) => setFieldValue(form, 'test.areaM2', value)}
          />
          {widthField}
        </>
      )}
      <CalibrationTarget form={form} />
      <CalibrationSteps method={method} />
      <Divider />
      <FieldPair>
        <NumberField
          form={form}
          name="measuredGrams"
          quantity="measuredGrams"
          label={t('fields.measuredGrams')}
          hint={t('form.optional')}
        />
        <NumberField
          form={form}
          name="currentSetting"
          quantity="currentSetting"
          label={t('fields.currentSetting')}
          hint={t('form.optional')}
        />
      </FieldPair>
      <CalibrationVerdict form={form} />
    </Card>
  );
}
