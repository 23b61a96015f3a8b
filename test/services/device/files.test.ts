// expo-file-system runs on the in-memory file system that it ships for Jest.
import { Directory, File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { fileService } from '@/services/files';
import { mailService } from '@/services/mail';
import { pdfService } from '@/services/pdf';

jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-mail-composer');

const ATTACHMENT = {
  uri: 'file:///cache/Order.pdf',
  name: 'Order.pdf',
  mimeType: 'application/pdf',
};

describe('createPdf', () => {
  beforeEach(() => {
    jest.mocked(Print.printToFileAsync).mockImplementation(async (options) => {
      const { uri } = await fileService.createTextFile(
        options?.html ?? '',
        'uuid.pdf',
        'application/pdf',
      );
      return { uri, numberOfPages: 1 };
    });
  });

  test('prints on A4 with margins', async () => {
    await pdfService.createPdf('<p>', 'Order.pdf');

    expect(Print.printToFileAsync).toHaveBeenCalledWith({
      html: '<p>',
      width: 595,
      height: 842,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
    });
  });

  test('renames the file, and replaces an earlier export of that name', async () => {
    await pdfService.createPdf('first', 'Order.pdf');

    const { uri } = await pdfService.createPdf('second', 'Order.pdf');

    expect(uri).toMatch(/\/Order\.pdf$/);
    expect(await new File(uri).text()).toBe('second');
  });
});

describe('saveFile', () => {
  test('copies into the picked directory without overwriting', async () => {
    const directory = new Directory(Paths.document, 'picked');
    directory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

    await fileService.saveFile(await fileService.createTextFile('first', 'Season.csv', 'text/csv'));
    await fileService.saveFile(
      await fileService.createTextFile('second', 'Season.csv', 'text/csv'),
    );

    expect(await new File(directory, 'Season.csv').text()).toBe('first');
    expect(await new File(directory, 'Season (2).csv').text()).toBe('second');
  });

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'treats %s as a cancellation',
    async (code) => {
      jest
        .spyOn(Directory, 'pickDirectoryAsync')
        .mockRejectedValue(Object.assign(new Error(code), { code }));

      expect(await fileService.saveFile(ATTACHMENT)).toBe('cancelled');
    },
  );

  test('rejects on any other error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('EACCES'));

    await expect(fileService.saveFile(ATTACHMENT)).rejects.toThrow('EACCES');
  });
});

test('pickFile returns the size and the text of the picked file', async () => {
  const { uri } = await fileService.createTextFile('{}', 'backup.json', 'application/json');
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValue({ result: new File(uri), canceled: false } as never);

  const file = await fileService.pickFile();

  expect([file?.sizeBytes, await file?.readText()]).toEqual([2, '{}']);
});

test('shareFile passes the MIME type', async () => {
  await fileService.shareFile(ATTACHMENT);

  expect(Sharing.shareAsync).toHaveBeenCalledWith(ATTACHMENT.uri, {
    mimeType: 'application/pdf',
    dialogTitle: 'Order.pdf',
  });
});

test('compose attaches the file and sets no recipient', async () => {
  await mailService.compose({ subject: 'Subject', body: 'Body', attachment: ATTACHMENT });

  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    subject: 'Subject',
    body: 'Body',
    attachments: [ATTACHMENT.uri],
  });
});
