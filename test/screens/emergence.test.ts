import { screen } from '@testing-library/react-native';

import {
  fill,
  getControl,
  getField,
  openStep,
  press,
  queryControl,
  readStoredDocuments,
  readStoredRecords,
  restartApp,
} from '../support/appDriver';
import { buildCheck, buildDocument, buildOrder, buildSowing } from '../support/builders';

test('an empty count is not 0, and blocks saving', async () => {
  await openStep(buildDocument(), 'Emergence');

  await fill({ 'Count 1: Plants': '14' });
  await press('Add a count');

  expect(screen.getByLabelText('– plants/m²')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

test('a typed 0 counts', async () => {
  await openStep(buildDocument(), 'Emergence');

  await fill({ 'Count 1: Plants': '0' });

  expect(screen.getByLabelText('0 plants/m²')).toBeOnTheScreen();
});

test('the plus button adds one plant', async () => {
  await openStep(buildDocument({}, buildCheck()), 'Emergence');

  await press('Count 1: One plant more');

  expect(getField('Count 1: Plants')).toHaveDisplayValue('15');
});

test('deleting a count keeps the others', async () => {
  const counts = [10, 12, 14].map((plants) => ({ plants, rowLengthM: 1 }));
  const services = await openStep(buildDocument({}, buildCheck({ counts })), 'Emergence');

  await press('Count 2: Delete');
  await fill({ 'Count 2: Plants': '15' });
  await press('Save');

  expect((await readStoredRecords(services))[1]).toMatchObject({
    counts: [{ plants: 10 }, { plants: 15 }],
  });
});

test('no count can be added after the twentieth', async () => {
  const counts = Array.from({ length: 19 }, () => ({ plants: 14, rowLengthM: 1 }));
  await openStep(buildDocument({}, buildCheck({ counts })), 'Emergence');

  await press('Add a count');

  expect(queryControl('Add a count')).toBeNull();
});

test('fewer than five counts get a suggestion', async () => {
  await openStep(buildDocument({}, buildCheck()), 'Emergence');

  expect(screen.getByText(/Count at 5 to 10 spots/)).toBeOnTheScreen();
});

test('a low stand shows the advice of the sowing’s band', async () => {
  await openStep(buildDocument({}, buildSowing({ sowingDate: '2026-10-28' })), 'Emergence');

  await fill({ 'Count 1: Plants': '12' });

  expect(screen.getByText(/^Sown late, a thin stand/)).toBeOnTheScreen();
});

test('without a sowing, the band starts as the order’s', async () => {
  await openStep(buildDocument({}, buildOrder({ band: 'early' })), 'Emergence');

  expect(getControl('Early')).toBeChecked();
});

test('another density sown gives a note and the establishment', async () => {
  await openStep(buildDocument({}, buildSowing({ targetSeedsM2: 160 }), buildCheck()), 'Emergence');

  expect(screen.getByText(/You sowed 160 seeds\/m²/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Established: 70%')).toBeOnTheScreen();
});

test('the bar has a text equivalent', async () => {
  await openStep(buildDocument({}, buildCheck()), 'Emergence');

  expect(
    screen.getByRole('img', {
      name: /^112 plants\/m²\. Standard: minimum 90, target 130, maximum 145/,
    }),
  ).toBeOnTheScreen();
});

test('a row spacing entered here is saved to the project', async () => {
  const services = await openStep(buildDocument({ rowSpacingCm: null }), 'Emergence');

  await fill({ 'Row spacing': '15', 'Count 1: Plants': '18' });
  await press('Save');

  expect(await readStoredDocuments(services)).toMatchObject([{ project: { rowSpacingCm: 15 } }]);
  expect(getControl('Emergence, Done, 120 plants/m²')).toBeOnTheScreen();
});

test('a count before the sowing date gets a note and can be saved', async () => {
  await openStep(buildDocument({}, buildSowing()), 'Emergence');

  await fill({ 'Count 1: Plants': '14' });

  expect(screen.getByText('This is before the sowing on 14 Oct 2026.')).toBeOnTheScreen();
  expect(getControl('Save')).toBeEnabled();
});

test('"Start a new check" empties the counts and sets today’s date', async () => {
  await openStep(buildDocument({}, buildCheck()), 'Emergence');

  await press('Start a new check');

  expect(getField('Count 1: Plants')).toHaveDisplayValue('');
  expect(getControl('Count date: 12 Oct 2026')).toBeOnTheScreen();
});

test('typed counts stay editable after viewing an older record', async () => {
  await openStep(buildDocument({}, buildCheck()), 'Emergence');
  await press('Add a count');
  await fill({ 'Count 2: Plants': '18' });

  await press('History', '112 plants/m²', 'Back', 'Back');
  await fill({ 'Count 1: Plants': '12' });

  expect(screen.getByLabelText('120 plants/m²')).toBeOnTheScreen();
});

test('"Start a new check" cannot clear unsaved counts', async () => {
  await openStep(buildDocument({}, buildCheck()), 'Emergence');

  await fill({ 'Count 1: Plants': '12' });

  expect(getControl('Start a new check')).toBeDisabled();
});

describe('unsaved counts', () => {
  async function typeCounts() {
    const services = await openStep(buildDocument(), 'Emergence');
    await press('Add a count');
    await fill({ 'Count 1: Plants': '14', 'Count 2: Plants': '17' });
    return services;
  }

  test('survive the app being killed', async () => {
    const services = await typeCounts();

    await restartApp(services);
    await press('Long Meadow', 'Emergence');

    expect(getField('Count 2: Plants')).toHaveDisplayValue('17');
  });

  test('are still guarded after a restart', async () => {
    await restartApp(await typeCounts());

    await press('Long Meadow', 'Emergence', 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('are still guarded after a visit to the history', async () => {
    await typeCounts();

    await press('History', 'Back', 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test.each([[['Save']], [['Back', 'Discard']]])('leave storage after %j', async (controlNames) => {
    const services = await typeCounts();

    await press(...controlNames);

    expect(await services.storage.getAllKeys()).toEqual([expect.stringContaining('/project/')]);
  });
});
