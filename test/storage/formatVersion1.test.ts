// The fixtures are what version 1 wrote. Every later release must open them, so never edit them.
import { parseBackup } from '@/storage/backupFile';
import { readProjects } from '@/storage/projectRepository';

import { createMemoryStorage } from '../../dev/memoryStorage';
import backup from '../fixtures/backup-v1.json';
import storedProject from '../fixtures/project-v1.json';

test('a stored project of format version 1 opens whole', async () => {
  const { project, records } = storedProject;
  const storage = createMemoryStorage(
    new Map([[`tillera/project/${project.id}`, JSON.stringify(storedProject)]]),
  );

  expect(await readProjects(storage)).toMatchObject({
    documents: [{ project, records }],
    unreadableIds: [],
  });
});

test('a backup of format version 1 opens whole', () => {
  expect(parseBackup(JSON.stringify(backup))).toMatchObject({ documents: backup.projects });
});
