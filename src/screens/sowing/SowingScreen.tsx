import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CalculatorScreen } from '@/components/calculator/CalculatorScreen';
import { DensityAdjuster } from '@/components/calculator/DensityAdjuster';
import { IndicativeNote } from '@/components/calculator/IndicativeNote';
import { useInitialInputContext } from '@/components/calculator/useInitialInputContext';
import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { FieldPair } from '@/components/form/FieldLayout';
import { NumberField } from '@/components/form/NumberField';
import { setFieldValue, useValidatedForm } from '@/components/form/useValidatedForm';
import { Notice } from '@/components/Notice';
import { withProject, type ProjectProps } from '@/components/withProject';
import type { CalendarDate } from '@/domain/calendarDate';
import { getVarietyName } from '@/domain/catalog';
import { getInitialSowingInputs, getSowingDensity } from '@/domain/initialInputs';
import { isInSeason } from '@/domain/season';
import { findStandardByDate } from '@/domain/sowingBand';
import { useLocalizer } from '@/i18n/context';
import type { ScreenProps } from '@/navigation/routes';

import { CalibrationCard } from './CalibrationCard';
import { ForecastStrip } from './ForecastStrip';
import { createSowingSchema, toSowingFormValues, type SowingForm } from './schema';
import { SeedRateResults, SowingFooter } from './SowingResults';
import { WindowTimeline } from './WindowTimeline';

function Sowing({ document, reference }: ProjectProps): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers, translate } = localizer;
  const initialInputs = getInitialSowingInputs(useInitialInputContext({ document, reference }));
  const form: SowingForm = useValidatedForm(
    createSowingSchema,
    toSowingFormValues(localizer, initialInputs),
  );
  const sowingDate = useWatch({ control: form.control, name: 'sowingDate' });
  const { project } = document;
  const { standards } = reference;
  const { standard, isOutsideWindow } = findStandardByDate(sowingDate, standards);

  function setDensity(targetSeedsM2: number): void {
    setFieldValue(form, 'targetSeedsM2', numbers.formatInput(targetSeedsM2));
  }

  function selectDate(date: CalendarDate): void {
    setFieldValue(form, 'sowingDate', date);
    const selectedStandard = findStandardByDate(date, standards).standard;
    if (selectedStandard.band !== standard.band) {
      setDensity(getSowingDensity(document, selectedStandard));
    }
  }

  return (
    <CalculatorScreen
      step="sowing"
      document={document}
      reference={reference}
      detail={translate(getVarietyName(reference))}
      footer={<SowingFooter form={form} projectId={project.id} band={standard.band} />}
    >
      <Card icon="calendar-outline" title={t('sowing.window')}>
        <WindowTimeline standards={standards} sowingDate={sowingDate} />
        <DateField
          label={t('fields.sowingDate')}
          date={sowingDate}
          windows={standards}
          onChange={selectDate}
        />
        {isOutsideWindow && (
          <Notice
            isAnnounced
            tone="warning"
            title={t('sowing.outsideWindowTitle')}
            message={t('sowing.outsideWindowMessage', {
              window: t(`sowing.windows.${standard.band}`),
            })}
          />
        )}
        {!isInSeason(sowingDate, project.harvestYear) && (
          <Notice
            isAnnounced
            tone="warning"
            message={t('sowing.outsideSeason', { year: project.harvestYear })}
          />
        )}
        <ForecastStrip
          regionId={project.regionId}
          selectedDate={sowingDate}
          onSelect={selectDate}
        />
        <IndicativeNote />
      </Card>
      <Card icon="speedometer-outline" title={t('sowing.seedRate')}>
        <FieldPair>
          <NumberField
            form={form}
            name="targetSeedsM2"
            quantity="targetSeedsM2"
            label={t('fields.density')}
          />
          <NumberField form={form} name="tgwG" quantity="tgwG" label={t('fields.tgw')} />
        </FieldPair>
        <DensityAdjuster standardSeedsM2={standard.targetSeedsM2} onApply={setDensity} />
        <SeedRateResults form={form} document={document} />
      </Card>
      <CalibrationCard form={form} />
    </CalculatorScreen>
  );
}

export const SowingScreen = withProject<ScreenProps<'Sowing'>>(Sowing);
