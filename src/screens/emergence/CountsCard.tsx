import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { setFieldValue } from '@/components/form/useValidatedForm';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import type { CalendarDate } from '@/domain/calendarDate';
import { RECOMMENDED_MIN_COUNTS } from '@/domain/emergence';
import { MAX_EMERGENCE_COUNTS } from '@/domain/limits';
import { useLocalizer } from '@/i18n/context';
import { useToday } from '@/store/context';

import { CountHeader, CountRow } from './CountRow';
import { EMPTY_COUNT, type EmergenceForm } from './schema';

type Props = {
  form: EmergenceForm;
  sowingDate: CalendarDate | undefined;
  isShowingSavedCounts: boolean;
};

type RestartButtonProps = { form: EmergenceForm; onPress(): void };

/** Enabled only while the form shows a saved check, so that it never clears unsaved counts. */
function RestartButton({ form, onPress }: RestartButtonProps): ReactElement {
  const { t } = useLocalizer();
  const { isDirty } = useFormState({ control: form.control });
  return (
    <TextButton
      icon="refresh"
      label={t('emergence.restart')}
      isDisabled={isDirty}
      onPress={onPress}
    />
  );
}

export function CountsCard({ form, sowingDate, isShowingSavedCounts }: Props): ReactElement {
  const { t, dates } = useLocalizer();
  const today = useToday();
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: 'counts',
  });
  const countDate = useWatch({ control: form.control, name: 'countDate' });

  function addCount(): void {
    const { rowLengthM } = form.getValues('counts').at(-1) ?? EMPTY_COUNT;
    append({ plants: '', rowLengthM }, { focusName: `counts.${fields.length}.plants` });
  }

  function restartCheck(): void {
    const { rowLengthM } = form.getValues('counts')[0] ?? EMPTY_COUNT;
    replace([{ plants: '', rowLengthM }]);
    setFieldValue(form, 'countDate', today);
  }

  return (
    <Card icon="list-outline" title={t('emergence.counts')}>
      {isShowingSavedCounts && <RestartButton form={form} onPress={restartCheck} />}
      <DateField
        label={t('fields.countDate')}
        date={countDate}
        onChange={(date) => setFieldValue(form, 'countDate', date)}
      />
      {sowingDate !== undefined && countDate < sowingDate && (
        <Notice
          tone="info"
          message={t('emergence.beforeSowing', { date: dates.formatDate(sowingDate) })}
        />
      )}
      <CountHeader />
      {fields.map(({ id }, index) => (
        <CountRow
          key={id}
          form={form}
          index={index}
          isRemovable={fields.length > 1}
          onRemove={remove}
        />
      ))}
      {fields.length < MAX_EMERGENCE_COUNTS && (
        <Button variant="outline" icon="add" label={t('emergence.addCount')} onPress={addCount} />
      )}
      {fields.length < RECOMMENDED_MIN_COUNTS && (
        <AppText variant="caption" color="caption">
          {t('emergence.moreCounts')}
        </AppText>
      )}
    </Card>
  );
}
