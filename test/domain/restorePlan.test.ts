import { createRestorePlan, mergeDocuments } from '@/domain/restorePlan';

import { buildCompleteDocument, editProject } from '../support/builders';

const BACKUP = buildCompleteDocument();

test('the plan counts only what is missing', () => {
  const stored = { ...BACKUP, records: BACKUP.records.slice(1) };

  expect(createRestorePlan([BACKUP, buildCompleteDocument()], [stored], [])).toMatchObject({
    projectCount: 1,
    recordCount: 5,
  });
});

test('a merge keeps the stored settings', () => {
  const stored = editProject(BACKUP, { name: 'Renamed', areaHa: 14 });

  expect(mergeDocuments(stored, BACKUP).project).toEqual(stored.project);
});

test('a merge inserts a missing record by its date', () => {
  const stored = { ...BACKUP, records: BACKUP.records.filter(({ step }) => step !== 'sowing') };

  expect(mergeDocuments(stored, BACKUP).records).toEqual(BACKUP.records);
});

test('the backup of an unreadable project is added under another id, once', () => {
  const unreadableIds = [BACKUP.project.id];

  const { documents } = createRestorePlan([BACKUP], [], unreadableIds);

  expect(documents[0]?.project.id).not.toBe(BACKUP.project.id);
  expect(createRestorePlan([BACKUP], documents, unreadableIds).documents).toEqual([]);
});
