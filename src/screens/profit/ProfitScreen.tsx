import { Fragment, useRef, useState, type ReactElement } from 'react';

import { CalculatorScreen } from '@/components/calculator/CalculatorScreen';
import { useInitialInputContext } from '@/components/calculator/useInitialInputContext';
import { useValidatedForm } from '@/components/form/useValidatedForm';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { withProject, type ProjectProps } from '@/components/withProject';
import { getInitialProfitInputs } from '@/domain/initialInputs';
import { PROFIT_MODES, type ProfitMode } from '@/domain/profit';
import { findLatestBalance, findLatestRecord } from '@/domain/project';
import { useLocalizer } from '@/i18n/context';
import type { ScreenProps } from '@/navigation/routes';

import { CropTable } from './CropTable';
import { ModeComparison } from './ModeComparison';
import { ProfitFooter } from './ProfitFooter';
import { ProfitResults } from './ProfitResults';
import { createProfitSchema, toProfitFormValues, type ProfitForm } from './schema';
import { SensitivityCard } from './SensitivityCard';

type Props = ScreenProps<'Profit'> & ProjectProps;

function Profit({ route, document, reference }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const context = useInitialInputContext({ document, reference });
  const getInitialValues = (mode: ProfitMode) =>
    toProfitFormValues(localizer, getInitialProfitInputs(context, mode));
  const forms: Record<ProfitMode, ProfitForm> = {
    forecast: useValidatedForm(createProfitSchema, getInitialValues('forecast')),
    harvest: useValidatedForm(createProfitSchema, getInitialValues('harvest')),
  };
  const [mode, setMode] = useState(
    route.params.mode ?? findLatestRecord(document, 'profit')?.mode ?? 'forecast',
  );
  const [savedMode, setSavedMode] = useState<ProfitMode | null>(null);
  const uneditedHarvestRef = useRef(JSON.stringify(getInitialValues('harvest')));
  const otherMode = mode === 'forecast' ? 'harvest' : 'forecast';
  const form = forms[mode];

  /** Until a harvest balance is edited or saved, it starts from the forecast as it is now typed. */
  function copyForecastToHarvest(): void {
    const isEdited = JSON.stringify(forms.harvest.getValues()) !== uneditedHarvestRef.current;
    if (isEdited || findLatestBalance(document, 'harvest')) return;

    forms.harvest.reset(forms.forecast.getValues());
    uneditedHarvestRef.current = JSON.stringify(forms.harvest.getValues());
    void forms.harvest.trigger();
  }

  function selectMode(selectedMode: ProfitMode): void {
    if (selectedMode === 'harvest') copyForecastToHarvest();
    setSavedMode(null);
    setMode(selectedMode);
  }

  function showUnsavedMode(): void {
    form.reset(form.getValues());
    setSavedMode(mode);
    setMode(otherMode);
  }

  return (
    <CalculatorScreen
      step="profit"
      document={document}
      reference={reference}
      record={findLatestBalance(document, mode) ?? null}
      detail={numbers.formatQuantity(document.project.areaHa, 'hectares')}
      footer={
        <>
          {savedMode && (
            <Notice isAnnounced tone="info" message={t(`profit.otherModeUnsaved.${savedMode}`)} />
          )}
          <ProfitFooter
            key={mode}
            form={form}
            otherForm={forms[otherMode]}
            mode={mode}
            document={document}
            onOtherFormUnsaved={showUnsavedMode}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('profit.mode')}
        options={PROFIT_MODES.map((value) => ({ value, label: t(`profit.modes.${value}`) }))}
        value={mode}
        onChange={selectMode}
      />
      <Fragment key={mode}>
        <CropTable form={form} document={document} reference={reference} />
        <ProfitResults form={form} areaHa={document.project.areaHa} />
        <SensitivityCard form={form} />
      </Fragment>
      <ModeComparison document={document} />
    </CalculatorScreen>
  );
}

export const ProfitScreen = withProject<ScreenProps<'Profit'>>(Profit);
