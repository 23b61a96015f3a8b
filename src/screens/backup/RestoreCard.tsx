import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import type { RestorePlan } from '@/domain/restorePlan';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useLocalizer } from '@/i18n/context';
import { previewRestore, type RestorePreview } from '@/store/backup';
import { useServices, useStores } from '@/store/context';

type ConfirmationProps = { createdAt: string; plan: RestorePlan };

function RestoreConfirmation({ createdAt, plan }: ConfirmationProps): ReactElement {
  const { t, dates } = useLocalizer();
  const { playSuccessHaptic } = useServices();
  const { restore } = useStores().projects.getState();
  const { state, run } = useAsyncTask();
  const title = t('restore.backupOf', { date: dates.formatDate(createdAt) });
  const additions = {
    projects: t('restore.projectCount', { count: plan.projectCount }),
    records: t('restore.recordCount', { count: plan.recordCount }),
  };

  if (plan.documents.length === 0) {
    return (
      <Notice isAnnounced tone="success" title={title} message={t('restore.nothingMissing')} />
    );
  }
  if (state.status === 'succeeded') {
    return (
      <Notice
        isAnnounced
        tone="success"
        title={t('restore.doneTitle')}
        message={t('restore.done', additions)}
      />
    );
  }
  return (
    <>
      <Notice isAnnounced tone="info" title={title} message={t('restore.preview', additions)} />
      {state.status === 'failed' && <Notice tone="error" message={t('restore.writeFailed')} />}
      <Button
        label={t('restore.confirm')}
        isBusy={state.status === 'pending'}
        onPress={() => run(() => restore(plan).then(playSuccessHaptic))}
      />
    </>
  );
}

export function RestoreCard(): ReactElement {
  const { t } = useLocalizer();
  const { files } = useServices();
  const { projects } = useStores();
  const { state, run } = useAsyncTask<RestorePreview | null>();

  async function pickBackup(): Promise<RestorePreview | null> {
    const file = await files.pickFile();
    return file && previewRestore(file, projects.getState());
  }

  function renderPreview(preview: RestorePreview): ReactElement {
    if (!('error' in preview)) return <RestoreConfirmation {...preview} />;
    return (
      <Notice
        tone="error"
        title={t('restore.errorTitle')}
        message={t(`restore.errors.${preview.error}`)}
      />
    );
  }

  return (
    <Card icon="folder-open-outline" title={t('restore.title')}>
      <AppText color="caption">{t('restore.description')}</AppText>
      {state.status === 'succeeded' && state.result && renderPreview(state.result)}
      {state.status === 'failed' && renderPreview({ error: 'unreadable' })}
      <Button
        variant="outline"
        label={t('restore.pick')}
        isBusy={state.status === 'pending'}
        onPress={() => run(pickBackup)}
      />
    </Card>
  );
}
