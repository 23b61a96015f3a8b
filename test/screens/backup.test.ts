import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/storage/backupFile';

import { launchApp, press, queryControl, readStoredDocuments } from '../support/appDriver';
import { buildCompleteDocument } from '../support/builders';
import { createPickedFile } from '../support/fakeServices';

const DOCUMENT = buildCompleteDocument();
const BACKUP_TEXT = serializeBackup([DOCUMENT], '2026-10-01T10:00:00.000Z');

async function pickBackup(text: string) {
  const services = await launchApp();
  services.files.pickFile.mockResolvedValue(createPickedFile(text));
  await press('Settings', 'Back up and restore', 'Choose a backup file');
  return services;
}

test('a saved backup restores the same project on another phone', async () => {
  const firstPhone = await launchApp(DOCUMENT);
  await press('Settings', 'Back up and restore', 'Save the backup');
  screen.unmount();

  const secondPhone = await pickBackup(firstPhone.files.createTextFile.mock.calls[0]![0]);
  await press('Add to this phone');

  expect(await readStoredDocuments(secondPhone)).toEqual([DOCUMENT]);
});

test('the backup can be shared', async () => {
  const services = await launchApp(DOCUMENT);

  await press('Settings', 'Back up and restore', 'Share the backup');

  expect(services.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Tillera backup 2026-10-12.json' }),
  );
});

test('the preview says what it will add before anything is written', async () => {
  const services = await pickBackup(BACKUP_TEXT);

  expect(screen.getByText('It will add 1 project and 4 results.')).toBeOnTheScreen();
  expect(services.storage.setItem).not.toHaveBeenCalled();
});

test('a second restore has nothing to add', async () => {
  await pickBackup(BACKUP_TEXT);

  await press('Add to this phone', 'Choose a backup file');

  expect(screen.getByText('Everything in it is already on this phone.')).toBeOnTheScreen();
});

test('a truncated file names the cause and offers no restore', async () => {
  await pickBackup(BACKUP_TEXT.slice(0, 900));

  expect(screen.getByText(/cut short or damaged/)).toBeOnTheScreen();
  expect(queryControl('Add to this phone')).toBeNull();
});

test('a failed write says that the restore is incomplete', async () => {
  const services = await pickBackup(BACKUP_TEXT);
  services.storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));

  await press('Add to this phone');

  expect(screen.getByText(/Not everything could be added/)).toBeOnTheScreen();
});
