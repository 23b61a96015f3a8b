import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  fill,
  getControl,
  getField,
  launchApp,
  openStep,
  press,
  readStoredRecords,
  restartApp,
} from '../support/appDriver';
import { buildDocument, buildOrder, editProject } from '../support/builders';

test('the result names the unit size and the cost per hectare', async () => {
  await openStep(buildDocument({ areaHa: 24.5 }), 'Order');

  await fill({ 'Safety margin': '3' });

  expect(screen.getByLabelText('To order: 66 units of 500,000 seeds')).toBeOnTheScreen();
  expect(screen.getByLabelText('Per hectare: €161.63')).toBeOnTheScreen();
});

test('the screen gives the units of a late sowing', async () => {
  await openStep(buildDocument(), 'Order');

  expect(screen.getByText('Sown late at 150 seeds/m², you would need 30 units.')).toBeOnTheScreen();
});

test('choosing a band resets the density to its standard', async () => {
  await openStep(buildDocument(), 'Order');
  await fill({ Density: '200' });

  await press('Early');

  expect(getField('Density')).toHaveDisplayValue('115');
});

test('an invalid price turns only the costs into a dash', async () => {
  await openStep(buildDocument(), 'Order');

  await fill({ 'Unit price': 'abc' });

  expect(screen.getByLabelText('Total cost: –')).toBeOnTheScreen();
  expect(screen.getByLabelText('Seeds needed: 13,000,000')).toBeOnTheScreen();
});

test('a field error is announced', async () => {
  await openStep(buildDocument(), 'Order');

  await fill({ 'Safety margin': '21' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter 0 to 20\u00A0%',
  );
});

test('Save includes a change that has not rendered yet', async () => {
  const services = await openStep(buildDocument(), 'Order');

  await act(async () => {
    fireEvent.changeText(getField('Density'), '140');
    fireEvent.press(getControl('Save'));
  });

  expect(await readStoredRecords(services)).toMatchObject([{ targetSeedsM2: 140 }]);
});

test('a double tap on Save adds one record', async () => {
  const services = await openStep(buildDocument(), 'Order');
  const saveButton = getControl('Save');

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await readStoredRecords(services)).toHaveLength(1);
});

test('a save plays a haptic', async () => {
  const services = await openStep(buildDocument(), 'Order');

  await press('Save');

  expect(services.playSuccessHaptic).toHaveBeenCalledTimes(1);
});

test('the adjustment sheet shows its arithmetic', async () => {
  await openStep(buildDocument(), 'Order');

  await press('Adjust for the field', 'Average');
  await fill({ Germination: '85' });

  expect(
    screen.getByText('130 (standard) × 1.1 (seedbed) × 95 ÷ 85 (germination)'),
  ).toBeOnTheScreen();
});

test('the adjustment starts from the standard and fills the density', async () => {
  await openStep(buildDocument(), 'Order');
  await fill({ Density: '200' });

  await press('Adjust for the field', 'Average');
  await fill({ Germination: '85' });
  await press('Use this density');

  expect(getField('Density')).toHaveDisplayValue('160');
});

test('the next order of a variety starts with its last unit size and price', async () => {
  const services = await launchApp(buildDocument(), buildDocument({ name: 'Mill Field' }));
  await press('Long Meadow', 'Order');
  await fill({ 'Unit size': '700 000', 'Unit price': '82,5' });
  await press('Save');

  await restartApp(services);
  await press('Mill Field', 'Order');

  expect(getField('Unit size')).toHaveDisplayValue('700,000');
  expect(getField('Unit price')).toHaveDisplayValue('82.50');
});

test('recalculating a stale order keeps its inputs and uses the new area', async () => {
  await openStep(
    editProject(buildDocument({}, buildOrder({ marginPct: 5 })), { areaHa: 14 }),
    'Order, Out of date',
  );

  await press('Save');

  expect(getControl('Order, Done, 39 units')).toBeOnTheScreen();
});

test('the "Indicative standard" line opens the sources', async () => {
  await openStep(buildDocument(), 'Order');

  await press('Indicative standard');

  expect(screen.getByText(/FranceAgriMer/)).toBeOnTheScreen();
});

describe('the history', () => {
  const document = buildDocument({}, buildOrder(), buildOrder({ marginPct: 10 }));

  test('is empty before the first save', async () => {
    await openStep(buildDocument(), 'Order');

    await press('History');

    expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
  });

  test('shows the inputs of an older record', async () => {
    await openStep(document, 'Order');

    await press('History', '26 units');

    expect(screen.getByLabelText('Safety margin: 0%')).toBeOnTheScreen();
  });

  test('shows the record before the latest once that is deleted', async () => {
    await openStep(document, 'Order');

    await press('History', '29 units, Latest', 'Delete this result', 'Delete', 'Back', 'Back');

    expect(getControl('Order, Done, 26 units')).toBeOnTheScreen();
  });
});
