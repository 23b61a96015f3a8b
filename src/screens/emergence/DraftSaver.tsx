import { useEffect, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Notice } from '@/components/Notice';
import { useLocalizer } from '@/i18n/context';
import { useStores } from '@/store/context';

import type { EmergenceForm } from './schema';

type Props = { form: EmergenceForm; projectId: string; hasRestoredDraft: boolean };

/** Stores the form at each change, so that unsaved counts survive the app being killed. */
export function DraftSaver({ form, projectId, hasRestoredDraft }: Props): ReactElement | null {
  const { t } = useLocalizer();
  const { drafts } = useStores();
  const values = useWatch({ control: form.control, compute: (current) => current });
  const hasChanges = useFormState({ control: form.control }).isDirty || hasRestoredDraft;
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const write = hasChanges ? drafts.save(projectId, values) : drafts.remove(projectId);
    write.then(
      () => setHasFailed(false),
      () => setHasFailed(hasChanges),
    );
  }, [drafts, projectId, values, hasChanges]);

  if (hasFailed) return <Notice tone="error" message={t('emergence.draftFailed')} />;
  return hasRestoredDraft ? <Notice tone="info" message={t('emergence.draftRestored')} /> : null;
}
