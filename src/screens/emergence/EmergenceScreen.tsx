import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { BandSelector } from '@/components/calculator/BandSelector';
import { CalculatorScreen } from '@/components/calculator/CalculatorScreen';
import { useInitialInputContext } from '@/components/calculator/useInitialInputContext';
import { Card } from '@/components/Card';
import { LabelledField } from '@/components/form/FieldLayout';
import { NumberField } from '@/components/form/NumberField';
import { setFieldValue, useValidatedForm } from '@/components/form/useValidatedForm';
import { withProject, type ProjectProps } from '@/components/withProject';
import { getInitialEmergenceInputs } from '@/domain/initialInputs';
import { getStandardByBand } from '@/domain/sowingBand';
import { findCurrentRecord } from '@/domain/staleness';
import { useLocalizer } from '@/i18n/context';
import type { ScreenProps } from '@/navigation/routes';
import { useStores } from '@/store/context';

import { CountsCard } from './CountsCard';
import { DraftSaver } from './DraftSaver';
import { EmergenceAdvice, EmergenceFooter, EmergenceGauge } from './EmergenceResults';
import { createEmergenceSchema, toEmergenceFormValues } from './schema';

function Emergence({ document, reference }: ProjectProps): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const { drafts } = useStores();
  const { id: projectId, rowSpacingCm } = document.project;
  const sowing = findCurrentRecord(document, 'sowing');
  const initialInputs = getInitialEmergenceInputs(useInitialInputContext({ document, reference }));
  const initialValues = toEmergenceFormValues(localizer, initialInputs);
  const isRowSpacingAsked = initialInputs.rowSpacingCm === null;
  const [draft] = useState(() => drafts.find(projectId));

  // The sowing's band and the project's row spacing take precedence over those of a draft.
  const form = useValidatedForm(createEmergenceSchema, {
    ...initialValues,
    ...draft,
    ...(sowing && { band: sowing.band }),
    ...(!isRowSpacingAsked && { rowSpacingCm: initialValues.rowSpacingCm }),
  });
  const band = useWatch({ control: form.control, name: 'band' });
  const standard = getStandardByBand(band, reference.standards);

  return (
    <CalculatorScreen
      step="emergence"
      document={document}
      reference={reference}
      detail={
        rowSpacingCm === null
          ? undefined
          : t('emergence.rowsAt', { spacing: numbers.formatQuantity(rowSpacingCm, 'centimetres') })
      }
      footer={
        <EmergenceFooter
          form={form}
          standard={standard}
          projectId={projectId}
          hasRestoredDraft={draft !== undefined}
        />
      }
    >
      <DraftSaver form={form} projectId={projectId} hasRestoredDraft={draft !== undefined} />
      {(isRowSpacingAsked || !sowing) && (
        <Card>
          {isRowSpacingAsked && (
            <NumberField
              form={form}
              name="rowSpacingCm"
              quantity="rowSpacingCm"
              label={t('fields.rowSpacing')}
              hint={t('emergence.rowSpacingHint')}
            />
          )}
          {!sowing && (
            <LabelledField label={t('emergence.bandQuestion')}>
              <BandSelector
                label={t('emergence.bandQuestion')}
                standards={reference.standards}
                band={band}
                onChange={(selectedBand) => setFieldValue(form, 'band', selectedBand)}
              />
            </LabelledField>
          )}
        </Card>
      )}
      <EmergenceGauge form={form} standard={standard} sownSeedsM2={sowing?.targetSeedsM2} />
      <CountsCard
        form={form}
        sowingDate={sowing?.sowingDate}
        isShowingSavedCounts={!draft && initialInputs.counts.length > 0}
      />
      <EmergenceAdvice form={form} standard={standard} reference={reference} />
    </CalculatorScreen>
  );
}

export const EmergenceScreen = withProject<ScreenProps<'Emergence'>>(Emergence);
