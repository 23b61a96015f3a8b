import { useState, type ReactElement } from 'react';

import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useLocalizer } from '@/i18n/context';
import type { LocalFile } from '@/services/types';
import { useServices } from '@/store/context';

import { Button } from './Button';
import { Notice } from './Notice';

type Action = 'mail' | 'save' | 'share';
type Outcome = { status: 'saved' | 'mailUnavailable'; file: LocalFile } | null;

type Props = {
  createFile(): Promise<LocalFile>;
  /** Without it, the first button opens the share sheet. */
  mailMessage?: { subject: string; body: string };
  sendLabel: string;
  saveLabel: string;
  failureTitle: string;
};

/** The two ways a file leaves the app: to another app, or to a directory that the user picks. */
export function FileActions({
  createFile,
  mailMessage,
  sendLabel,
  saveLabel,
  failureTitle,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const { mail, files, playSuccessHaptic } = useServices();
  const { state, run } = useAsyncTask<Outcome>();
  const [lastAction, setLastAction] = useState<Action | null>(null);

  async function performAction(action: Action): Promise<Outcome> {
    setLastAction(action);
    const file = await createFile();
    if (action === 'save') {
      if ((await files.saveFile(file)) === 'cancelled') return null;
      playSuccessHaptic();
      return { status: 'saved', file };
    }
    if (action === 'mail' && mailMessage) {
      if (!(await mail.isAvailable())) return { status: 'mailUnavailable', file };
      await mail.compose({ ...mailMessage, attachment: file });
    } else {
      await files.shareFile(file);
    }
    return null;
  }

  const outcome = state.status === 'succeeded' ? state.result : null;
  const isSaving = state.status === 'pending' && lastAction === 'save';
  const isSending = state.status === 'pending' && !isSaving;

  return (
    <>
      {state.status === 'failed' && (
        <Notice tone="error" title={failureTitle} message={t('files.failedMessage')} />
      )}
      {outcome?.status === 'saved' && (
        <Notice
          isAnnounced
          tone="success"
          message={t('files.saved', { name: outcome.file.name })}
        />
      )}
      {outcome?.status === 'mailUnavailable' && (
        <Notice
          isAnnounced
          tone="info"
          title={t('files.noMailApp')}
          action={{
            label: t('files.shareInstead'),
            onPress: () => run(() => performAction('share')),
          }}
        />
      )}
      <Button
        icon={mailMessage ? 'mail-outline' : 'share-outline'}
        label={isSending ? t('files.preparing') : sendLabel}
        isBusy={isSending}
        onPress={() => run(() => performAction('mail'))}
      />
      <Button
        variant="outline"
        icon="download-outline"
        label={isSaving ? t('files.preparing') : saveLabel}
        isBusy={isSaving}
        onPress={() => run(() => performAction('save'))}
      />
    </>
  );
}
