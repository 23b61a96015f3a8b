import * as z from 'zod';

import { MAX_BACKUP_BYTES } from '@/constants/config';
import { hasDuplicates } from '@/domain/collections';
import type { ProjectDocument } from '@/domain/project';
import type { PickedFile } from '@/services/types';

import { projectDocumentSchema } from './projectSchema';
import { parseJson, SCHEMA_VERSION, serializeValue, versionedSchema } from './storedValue';

const BACKUP_FORMAT = 'tillera-backup';
const HEADER_LENGTH = 200;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), schemaVersion: z.int() });

const backupSchema = versionedSchema.extend({
  createdAt: z.iso.datetime(),
  projects: z
    .array(projectDocumentSchema)
    .refine((documents) => !hasDuplicates(documents.map(({ project }) => project.id))),
});

export type BackupError =
  'tooLarge' | 'unreadable' | 'notABackup' | 'truncated' | 'newerFormat' | 'invalidContent';

export type BackupReadResult =
  { createdAt: string; documents: ProjectDocument[] } | { error: BackupError };

export function serializeBackup(documents: readonly ProjectDocument[], createdAt: string): string {
  return serializeValue({ format: BACKUP_FORMAT, createdAt, projects: documents });
}

export function parseBackup(text: string): BackupReadResult {
  // trim() also removes the byte-order mark that a Windows editor adds.
  const json = parseJson(text.trim());
  if (json === undefined) {
    const hasHeader = text.slice(0, HEADER_LENGTH).includes(`"${BACKUP_FORMAT}"`);
    return { error: hasHeader ? 'truncated' : 'notABackup' };
  }

  const header = headerSchema.safeParse(json).data;
  if (header === undefined) return { error: 'notABackup' };
  if (header.schemaVersion > SCHEMA_VERSION) return { error: 'newerFormat' };

  const backup = backupSchema.safeParse(json).data;
  if (backup === undefined) return { error: 'invalidContent' };
  return { createdAt: backup.createdAt, documents: backup.projects };
}

export async function readBackup(file: PickedFile): Promise<BackupReadResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { error: 'tooLarge' };
  return file.readText().then(parseBackup, () => ({ error: 'unreadable' }));
}
