import { createRestorePlan, type RestorePlan } from '@/domain/restorePlan';
import type { PickedFile } from '@/services/types';
import { readBackup, type BackupError } from '@/storage/backupFile';
import type { StoredProjects } from '@/storage/projectRepository';

export { serializeBackup } from '@/storage/backupFile';

export type RestorePreview = { createdAt: string; plan: RestorePlan } | { error: BackupError };

/** Validates the whole of `file` and reports what restoring it would add. It writes nothing. */
export async function previewRestore(
  file: PickedFile,
  { documents, unreadableIds }: StoredProjects,
): Promise<RestorePreview> {
  const backup = await readBackup(file);
  if ('error' in backup) return backup;
  return {
    createdAt: backup.createdAt,
    plan: createRestorePlan(backup.documents, documents, unreadableIds),
  };
}
