// Mounts the whole app and acts as a user, through roles and accessible names.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import type { ProjectDocument } from '@/domain/project';
import type { Services } from '@/services/types';
import { readProjects } from '@/storage/projectRepository';

import { createFakeServices } from './fakeServices';
import { createStoredValues } from '../../dev/sampleProjects';

const CONTROL_ROLES = /^(button|radio|link|tab)$/;

function createPrefixPattern(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|[,:.])`);
}

export function createServices(...documents: ProjectDocument[]) {
  return createFakeServices(createStoredValues(documents));
}

export async function mountApp(services: Services): Promise<void> {
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  await act(async () => undefined);
}

export async function launchApp(...documents: ProjectDocument[]) {
  const services = createServices(...documents);
  await mountApp(services);
  return services;
}

export async function restartApp(services: Services): Promise<void> {
  screen.unmount();
  await mountApp(services);
}

export async function returnToForeground(): Promise<void> {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active' as AppStateStatus)));
}

export function queryControl(name: string) {
  const pattern = createPrefixPattern(name);
  return (
    screen
      .queryAllByLabelText(pattern)
      .filter((element) =>
        CONTROL_ROLES.test(element.props.role ?? element.props.accessibilityRole),
      )
      .at(-1) ?? null
  );
}

export function getControl(name: string) {
  const control = queryControl(name);
  if (control === null) throw new Error(`No control on screen has name=${name}`);
  return control;
}

export async function press(...names: string[]): Promise<void> {
  for (const name of names) await act(async () => fireEvent.press(getControl(name)));
}

export function getField(label: string) {
  return screen.getByLabelText(label, { exact: true });
}

export async function fill(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    await act(async () => fireEvent.changeText(getField(label), text));
  }
}

/** Launches the app with `document` and opens one of its step cards. */
export async function openStep(
  document: ProjectDocument,
  stepName: string,
  services = createServices(document),
) {
  await mountApp(services);
  await press(document.project.name, stepName);
  return services;
}

export async function readStoredDocuments(services: Services): Promise<ProjectDocument[]> {
  return (await readProjects(services.storage)).documents;
}

export async function readStoredRecords(services: Services) {
  return (await readStoredDocuments(services)).flatMap((document) => document.records);
}
