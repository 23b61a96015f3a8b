import { act, fireEvent, screen } from '@testing-library/react-native';

import { createLargeFarm } from '../../dev/sampleProjects';
import {
  fill,
  getControl,
  getField,
  launchApp,
  press,
  queryControl,
  readStoredDocuments,
  restartApp,
} from '../support/appDriver';
import {
  buildCompleteDocument,
  buildDocument,
  buildOrder,
  buildWithdrawnDocument,
} from '../support/builders';

async function fillNewProject() {
  await press('Create a project');
  await fill({ Name: '  Mill Field ', Area: '35,2' });
  await press('Choose a region', 'Hauts-de-France', 'Choose a variety', 'SU Hyreal');
}

describe('the project form', () => {
  test('saves the trimmed name, the parsed area and the running harvest year', async () => {
    const services = await launchApp();

    await fillNewProject();
    await press('Save');

    expect(await readStoredDocuments(services)).toMatchObject([
      {
        project: {
          name: 'Mill Field',
          areaHa: 35.2,
          rowSpacingCm: null,
          harvestYear: 2027,
          regionSource: 'manual',
        },
      },
    ]);
  });

  test('opens the overview after saving', async () => {
    await launchApp();

    await fillNewProject();
    await press('Save');

    expect(getControl('Order, To do')).toBeOnTheScreen();
  });

  test('creates one project on a double tap', async () => {
    const services = await launchApp();
    await fillNewProject();
    const saveButton = getControl('Save');

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await readStoredDocuments(services)).toHaveLength(1);
  });

  test('shows no error before a field is edited', async () => {
    await launchApp();

    await press('Create a project');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each(['   ', 'x'.repeat(61)])('rejects the name "%s"', async (name) => {
    await launchApp();
    await fillNewProject();

    await fill({ Name: name });

    expect(screen.getByText('Enter a name of 1 to 60 characters')).toBeOnTheScreen();
  });

  test('shows both readings of an ambiguous area', async () => {
    await launchApp();
    await press('Create a project');

    await fill({ Area: '1,250' });

    expect(screen.getByText(/Do you mean 1\.25 or 1250\?/)).toBeOnTheScreen();
  });

  test('finds a region regardless of case and accents', async () => {
    await launchApp();
    await press('Create a project', 'Choose a region');

    await fill({ Search: 'ILE DE' });

    expect(getControl('Île-de-France')).toBeOnTheScreen();
    expect(queryControl('Hauts-de-France')).toBeNull();
  });

  test('lists only the hybrids of the region', async () => {
    await launchApp();

    await press('Create a project', 'Choose a region', 'Bayern', 'Choose a variety');

    expect(getControl('SU Hyvega')).toBeOnTheScreen();
    expect(queryControl('SU Hyreal')).toBeNull();
    expect(queryControl('Informer')).toBeNull();
  });

  test('clears a variety that the new region excludes, and says why', async () => {
    await launchApp(buildDocument());

    await press('Long Meadow', 'Edit project', 'Region', 'Bayern');

    expect(screen.getByText(/SU Hyreal is not listed for Bayern/)).toBeOnTheScreen();
    expect(getControl('Save')).toBeDisabled();
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await launchApp();
    await fillNewProject();

    await press('Back', 'Keep editing');

    expect(getField('Area')).toHaveDisplayValue('35,2');
  });

  test('leaves without saving when the user discards', async () => {
    await launchApp();
    await fillNewProject();

    await press('Back', 'Discard');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('shows name, area, variety, region and last step after a restart', async () => {
    const services = await launchApp(buildDocument());
    await press('Long Meadow', 'Order', 'Save');

    await restartApp(services);

    expect(
      getControl('Long Meadow, 10 ha, SU Hyreal · Hauts-de-France, Last step: Order, 26 units'),
    ).toBeOnTheScreen();
  });

  test('groups projects by harvest year, newest first', async () => {
    await launchApp(buildDocument({ harvestYear: 2026 }), buildDocument({ harvestYear: 2028 }));

    const headings = screen.getAllByRole('heading', { name: /Harvest/ });

    expect(headings[0]).toHaveTextContent('Harvest 2028');
    expect(headings[1]).toHaveTextContent('Harvest 2026');
  });

  test('deletes through the accessibility action, after a confirmation with the name', async () => {
    await launchApp(buildDocument());

    fireEvent(getControl('Long Meadow'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(screen.getByText('Delete “Long Meadow”?')).toBeOnTheScreen();
    await press('Delete project');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  test('mounts only the first rows of 500 projects', async () => {
    await launchApp(...createLargeFarm(500, 1));

    expect(screen.getAllByLabelText(/^Plot \d+,/).length).toBeLessThanOrEqual(10);
  });

  test('finds a project by name', async () => {
    await launchApp(...createLargeFarm(50, 0));

    await fill({ Search: 'plot 47' });

    expect(screen.getAllByLabelText(/^Plot \d+,/)).toEqual([getControl('Plot 47')]);
  });
});

describe('duplication', () => {
  test('for the next season copies the settings and no record', async () => {
    const services = await launchApp(buildCompleteDocument({ areaHa: 24.5 }));

    await press('Long Meadow', 'More actions', 'Duplicate for next season', 'Save');

    expect((await readStoredDocuments(services))[1]).toMatchObject({
      project: { name: 'Long Meadow', areaHa: 24.5, varietyId: 'su-hyreal', harvestYear: 2028 },
      records: [],
    });
  });

  test('as another plot opens the overview of the copy', async () => {
    await launchApp(buildDocument({}, buildOrder()));

    await press('Long Meadow', 'More actions', 'Duplicate as another plot');
    await fill({ Name: 'Mill Field' });
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Mill Field' })).toBeOnTheScreen();
    expect(getControl('Order, To do')).toBeOnTheScreen();
  });
});

describe('a withdrawn variety', () => {
  test('is named on the overview', async () => {
    await launchApp(buildWithdrawnDocument());

    await press('Long Meadow');

    expect(screen.getByText('Hystar is no longer listed')).toBeOnTheScreen();
  });

  test('can still be ordered on its last standards', async () => {
    await launchApp(buildWithdrawnDocument());

    await press('Long Meadow', 'Order', 'Save');

    expect(getControl('Order, Done, 26 units')).toBeOnTheScreen();
  });

  test('does not block renaming its project', async () => {
    const services = await launchApp(buildWithdrawnDocument());

    await press('Long Meadow', 'Edit project');
    await fill({ Name: 'Old Orchard' });
    await press('Save');

    expect(await readStoredDocuments(services)).toMatchObject([
      { project: { name: 'Old Orchard', varietyId: 'hystar' } },
    ]);
  });
});
