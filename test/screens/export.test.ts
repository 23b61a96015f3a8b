import { screen } from '@testing-library/react-native';

import { launchApp, press } from '../support/appDriver';
import { buildDocument, buildOrder } from '../support/builders';

async function openExport() {
  const services = await launchApp(buildDocument({}, buildOrder()));
  await press('Long Meadow', 'Export');
  return services;
}

test('the summary shows saved results and marks missing steps', async () => {
  await openExport();

  expect(screen.getByLabelText('Total cost: €1,560')).toBeOnTheScreen();
  expect(screen.getAllByText('Not done yet')).toHaveLength(4);
});

test('"Save PDF" confirms the file name', async () => {
  await openExport();

  await press('Save PDF');

  expect(screen.getByText(/Saved as “Tillera 2027 - Long Meadow\.pdf”/)).toBeOnTheScreen();
});

test('cancelling the directory picker confirms nothing', async () => {
  const services = await openExport();
  services.files.saveFile.mockResolvedValue('cancelled');

  await press('Save PDF');

  expect(screen.queryByText(/Saved as|could not/)).toBeNull();
});

test('without a mail app, the share sheet is offered', async () => {
  const services = await openExport();
  services.mail.isAvailable.mockResolvedValue(false);

  await press('Send by e-mail', 'Share with another app');

  expect(services.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('a failed PDF shows an error', async () => {
  const services = await openExport();
  services.pdf.createPdf.mockRejectedValue(new Error('ENOSPC'));

  await press('Send by e-mail');

  expect(screen.getByText('The PDF could not be exported')).toBeOnTheScreen();
});
