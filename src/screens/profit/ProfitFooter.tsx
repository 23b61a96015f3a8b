import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { calculateIfDefined } from '@/components/form/calculateIfDefined';
import { SaveBar } from '@/components/form/SaveBar';
import { useParsedValues } from '@/components/form/useValidatedForm';
import { findLineVarietyName } from '@/domain/catalog';
import { calculateDiffHa, getProfitOutcome, type ProfitMode } from '@/domain/profit';
import type { ProjectDocument } from '@/domain/project';
import { createProfitBalance } from '@/domain/recordFactories';
import { useLocalizer } from '@/i18n/context';
import { DASH } from '@/i18n/numberFormatter';
import { useAppNavigation } from '@/navigation/routes';
import { formatDifferencePerHa } from '@/reports/resultText';
import { useCatalog, useProjectStore } from '@/store/context';

import type { ProfitForm, ProfitValues } from './schema';

type Props = {
  form: ProfitForm;
  otherForm: ProfitForm;
  mode: ProfitMode;
  document: ProjectDocument;
  /** Replaces going back after a save, which would lose the changes in `otherForm`. */
  onOtherFormUnsaved(): void;
};

export function ProfitFooter({
  form,
  otherForm,
  mode,
  document,
  onOtherFormUnsaved,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const addRecord = useProjectStore((state) => state.addRecord);
  const { values, isValid } = useParsedValues(form);
  const isOtherFormDirty = useFormState({ control: otherForm.control }).isDirty;
  const diffHa = calculateIfDefined({ hybrid: values.hybrid, line: values.line }, calculateDiffHa);
  const outcome = diffHa === undefined ? undefined : getProfitOutcome(diffHa);

  function saveBalance(inputs: ProfitValues): Promise<void> {
    const lineVarietyName = findLineVarietyName(catalog, document, inputs.lineVarietyId);
    return addRecord(document.project.id, (context) =>
      createProfitBalance({ ...inputs, mode, lineVarietyName }, context),
    );
  }

  return (
    <SaveBar
      form={form}
      isValid={isValid}
      hasOtherChanges={isOtherFormDirty}
      summary={{
        title: diffHa === undefined ? DASH : formatDifferencePerHa(localizer, diffHa),
        caption: outcome && `${t(`profit.modes.${mode}`)} · ${t(`profit.outcomes.${outcome}`)}`,
        invalidCaption: t('profit.enterFigures'),
        color: outcome === 'loss' ? 'error' : 'text',
      }}
      onSave={saveBalance}
      onSaved={isOtherFormDirty ? onOtherFormUnsaved : () => navigation.goBack()}
    />
  );
}
