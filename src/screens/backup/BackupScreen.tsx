import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FileActions } from '@/components/FileActions';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useLocalizer } from '@/i18n/context';
import { createFileName } from '@/reports/fileName';
import type { LocalFile } from '@/services/types';
import { serializeBackup } from '@/store/backup';
import { useProjectStore, useServices, useToday } from '@/store/context';

import { RestoreCard } from './RestoreCard';

export function BackupScreen(): ReactElement {
  const { t } = useLocalizer();
  const { files, getNow } = useServices();
  const today = useToday();
  const documents = useProjectStore((state) => state.documents);
  const unreadableCount = useProjectStore((state) => state.unreadableIds.length);

  function createBackupFile(): Promise<LocalFile> {
    const text = serializeBackup(documents, getNow().toISOString());
    const fileName = createFileName(t('backup.fileName', { date: today }), 'json');
    return files.createTextFile(text, fileName, 'application/json');
  }

  return (
    <Screen header={<Header title={t('backup.title')} />}>
      <Card icon="save-outline" title={t('backup.createTitle')}>
        <AppText color="caption">
          {documents.length === 0
            ? t('backup.empty')
            : t('backup.description', { count: documents.length })}
        </AppText>
        {unreadableCount > 0 && (
          <Notice tone="warning" message={t('backup.unreadable', { count: unreadableCount })} />
        )}
        {documents.length > 0 && (
          <FileActions
            createFile={createBackupFile}
            sendLabel={t('backup.share')}
            saveLabel={t('backup.save')}
            failureTitle={t('files.failedTitle')}
          />
        )}
      </Card>
      <RestoreCard />
      <Footnote icon="lock-closed-outline" text={t('backup.note')} />
    </Screen>
  );
}
