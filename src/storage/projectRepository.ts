import { MAX_STORED_VALUE_BYTES } from '@/constants/config';
import { getUtf8ByteLength } from '@/domain/byteLength';
import type { ProjectDocument } from '@/domain/project';
import type { KeyValueStorage } from '@/services/types';

import { PROJECT_KEY_PREFIX } from './keys';
import { projectDocumentSchema } from './projectSchema';
import { parseValue, readByPrefix, serializeValue } from './storedValue';

export class ProjectTooLargeError extends Error {}

export type StoredProjects = { documents: ProjectDocument[]; unreadableIds: string[] };

export async function readProjects(storage: KeyValueStorage): Promise<StoredProjects> {
  const projects: StoredProjects = { documents: [], unreadableIds: [] };
  for (const { id, text } of await readByPrefix(storage, PROJECT_KEY_PREFIX)) {
    const document = parseValue(text, projectDocumentSchema);
    if (document?.project.id === id) projects.documents.push(document);
    else projects.unreadableIds.push(id);
  }
  return projects;
}

export async function writeProject(
  storage: KeyValueStorage,
  document: ProjectDocument,
): Promise<void> {
  const text = serializeValue(document);
  const byteLength = getUtf8ByteLength(text);
  if (byteLength > MAX_STORED_VALUE_BYTES) {
    throw new ProjectTooLargeError(
      `Project id=${document.project.id} has byteLength=${byteLength}, above ${MAX_STORED_VALUE_BYTES}`,
    );
  }
  await storage.setItem(PROJECT_KEY_PREFIX + document.project.id, text);
}

export function removeProject(storage: KeyValueStorage, projectId: string): Promise<void> {
  return storage.removeItem(PROJECT_KEY_PREFIX + projectId);
}
