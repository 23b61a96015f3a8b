import type { ReactElement, ReactNode } from 'react';

import { findLatestRecord } from '@/domain/project';
import type { Step, StepRecord } from '@/domain/records';
import { useLocalizer } from '@/i18n/context';
import { useAppNavigation } from '@/navigation/routes';
import { describeStaleness } from '@/reports/resultText';

import { Header } from '../Header';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { WithdrawnNotice } from '../WithdrawnNotice';
import type { ProjectProps } from '../withProject';

type Props = ProjectProps & {
  step: Step;
  detail: string | undefined;
  /** The record whose staleness is shown. The default is the latest of `step`. */
  record?: StepRecord | null;
  footer: ReactNode;
  children: ReactNode;
};

export function CalculatorScreen({
  document,
  reference,
  step,
  detail,
  record = findLatestRecord(document, step),
  footer,
  children,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const { project } = document;
  const staleness = record && describeStaleness(localizer, document, record);

  const header = (
    <Header
      title={t(`${step}.title`)}
      subtitle={detail ? `${project.name} · ${detail}` : project.name}
      action={
        <IconButton
          icon="time-outline"
          color="onBrand"
          label={t('history.title')}
          onPress={() => navigation.navigate('History', { projectId: project.id, step })}
        />
      }
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {staleness && (
        <Notice
          tone="warning"
          title={t('status.stale')}
          message={`${staleness} ${t('stale.checkAndSave')}`}
        />
      )}
      <WithdrawnNotice reference={reference} />
      {children}
    </Screen>
  );
}
