import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { FieldError } from '@/components/form/FieldError';
import { FieldPair, LabelledField } from '@/components/form/FieldLayout';
import { NumberField } from '@/components/form/NumberField';
import { useTextField } from '@/components/form/useTextField';
import { setFieldValue } from '@/components/form/useValidatedForm';
import { InputBox } from '@/components/InputBox';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getHarvestYear } from '@/domain/season';
import { useLocalizer } from '@/i18n/context';
import { useToday } from '@/store/context';

import type { ProjectForm } from './schema';

type Props = { form: ProjectForm };

function NameField({ form }: Props): ReactElement {
  const { t } = useLocalizer();
  const { text, error, onChange, onBlur, ref } = useTextField({ form, name: 'name' });

  return (
    <LabelledField label={t('fields.name')}>
      <InputBox
        ref={ref}
        label={t('fields.name')}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={error !== undefined}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('areaHa')}
      />
      <FieldError form={form} name="name" />
    </LabelledField>
  );
}

function HarvestYearField({ form }: Props): ReactElement {
  const { t } = useLocalizer();
  const runningYear = getHarvestYear(useToday());
  const harvestYear = useWatch({ control: form.control, name: 'harvestYear' });
  const initialYear = form.formState.defaultValues?.harvestYear ?? runningYear;
  const years = [...new Set([runningYear - 1, runningYear, runningYear + 1, initialYear])].sort();

  return (
    <LabelledField label={t('fields.harvestYear')}>
      <SegmentedControl
        label={t('fields.harvestYear')}
        options={years.map((year) => ({ value: year, label: String(year) }))}
        value={harvestYear}
        onChange={(year) => setFieldValue(form, 'harvestYear', year)}
      />
    </LabelledField>
  );
}

export function PlotCard({ form }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <Card icon="map-outline" title={t('project.plot')}>
      <NameField form={form} />
      <FieldPair>
        <NumberField form={form} name="areaHa" quantity="areaHa" label={t('fields.area')} />
        <NumberField
          form={form}
          name="rowSpacingCm"
          quantity="rowSpacingCm"
          label={t('fields.rowSpacing')}
          hint={t('form.optional')}
        />
      </FieldPair>
      <HarvestYearField form={form} />
    </Card>
  );
}
