// A model-based test: random operations run against storage that fails or is cut off at random
// writes, and a plain model of ids and names says what must be there after a restart.
import * as fc from 'fast-check';

import type { ProjectDocument } from '@/domain/project';
import { createRestorePlan } from '@/domain/restorePlan';
import type { KeyValueStorage, Services } from '@/services/types';
import { BUNDLED_PAYLOAD, createStores, loadStores, type Stores } from '@/store/stores';

import { createMemoryStorage } from '../../dev/memoryStorage';
import { recordFactoryArbitrary, settingsArbitrary } from '../support/arbitraries';
import { buildCompleteDocument } from '../support/builders';
import { createFakeServices } from '../support/fakeServices';

type Fault = { kind: 'reject' | 'cutOffBefore' | 'cutOffAfter'; writeIndex: number };
type ProjectModel = { name: string; recordIds: string[] };
type Model = { referenceVersion: number; projects: Record<string, ProjectModel | undefined> };
type Outcome = 'confirmed' | 'rejected' | 'cutOff';

const BACKUP = [buildCompleteDocument(), buildCompleteDocument(), buildCompleteDocument()];
const SMALL_PAYLOAD = {
  ...BUNDLED_PAYLOAD,
  regions: BUNDLED_PAYLOAD.regions.filter(({ id }) => ['FR-HDF', 'DE-BY'].includes(id)),
  standards: BUNDLED_PAYLOAD.standards.filter(({ regionId }) =>
    ['FR-HDF', 'DE-BY'].includes(regionId),
  ),
};

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'create',
    'edit',
    'addRecord',
    'addRecord',
    'deleteRecord',
    'deleteProject',
    'refresh',
    'restore',
  ),
  index: fc.nat(),
  settings: settingsArbitrary,
  createRecord: recordFactoryArbitrary,
  fault: fc.option(
    fc.record<Fault>({
      kind: fc.constantFrom('reject', 'cutOffBefore', 'cutOffAfter'),
      writeIndex: fc.nat(2),
    }),
    { freq: 3 },
  ),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function toProjectModel({ project, records }: ProjectDocument): ProjectModel {
  return { name: project.name, recordIds: records.map(({ id }) => id).sort() };
}

function readModel({ projects, reference }: Stores): Model {
  const { documents, unreadableIds } = projects.getState();
  expect(unreadableIds).toEqual([]);
  return {
    referenceVersion: reference.getState().catalog.version,
    projects: Object.fromEntries(
      documents.map((document) => [document.project.id, toProjectModel(document)]),
    ),
  };
}

/** One phone, whose stored values outlive the app's stores. */
class Device {
  private readonly storage = createMemoryStorage();
  private fault: Fault | null = null;
  private onCutOff = (): void => undefined;
  readonly services = createFakeServices();
  nextId = '';
  stores!: Stores;

  private async write(apply: () => Promise<void>): Promise<void> {
    const fault = this.fault;
    if (fault === null || fault.writeIndex > 0) {
      this.fault = fault && { ...fault, writeIndex: fault.writeIndex - 1 };
      return apply();
    }
    if (fault.kind === 'reject') throw new Error('SQLITE_FULL');
    if (fault.kind === 'cutOffAfter') await apply();
    this.onCutOff();
    return new Promise(() => undefined);
  }

  async restart(): Promise<void> {
    const storage: KeyValueStorage = {
      ...this.storage,
      setItem: (key, value) => this.write(() => this.storage.setItem(key, value)),
      removeItem: (key) => this.write(() => this.storage.removeItem(key)),
    };
    const services: Services = { ...this.services, storage, createId: () => this.nextId };
    this.stores = createStores(services);
    await loadStores(this.stores);
  }

  run(action: () => Promise<unknown>, fault: Fault | null): Promise<Outcome> {
    this.fault = fault;
    return new Promise((resolve) => {
      this.onCutOff = () => resolve('cutOff');
      action().then(
        () => resolve('confirmed'),
        () => resolve('rejected'),
      );
    });
  }
}

/** Returns the action for `operation`, and the model that holds once the app has confirmed it. */
function planOperation(
  device: Device,
  model: Model,
  operation: Operation,
): [() => Promise<unknown>, Model] {
  const { projects, reference } = device.stores;
  const store = projects.getState();
  const { settings, index } = operation;
  const projectIds = Object.keys(model.projects).filter((id) => model.projects[id]);
  const projectId = projectIds[index % projectIds.length] ?? '';
  const project = model.projects[projectId];
  const setProjects = (changes: Model['projects']): Model => ({
    ...model,
    projects: { ...model.projects, ...changes },
  });

  if (operation.kind === 'refresh') {
    const version = model.referenceVersion + 1;
    device.services.api.fetchReference.mockResolvedValue({
      status: 'received',
      payload: { ...SMALL_PAYLOAD, version },
    });
    const refreshReference = async (): Promise<void> => {
      await reference.getState().refresh();
      if (reference.getState().refreshStatus === 'failed') throw new Error('refreshStatus=failed');
    };
    return [refreshReference, { ...model, referenceVersion: version }];
  }
  if (operation.kind === 'restore') {
    const entries = BACKUP.map((document) => {
      const backup = toProjectModel(document);
      const stored = model.projects[document.project.id] ?? backup;
      return [
        document.project.id,
        { ...stored, recordIds: [...new Set([...stored.recordIds, ...backup.recordIds])].sort() },
      ];
    });
    return [
      () => store.restore(createRestorePlan(BACKUP, store.documents, [])),
      setProjects(Object.fromEntries(entries)),
    ];
  }
  if (operation.kind === 'create' || project === undefined) {
    return [
      () => store.createProject(settings),
      setProjects({ [device.nextId]: { name: settings.name, recordIds: [] } }),
    ];
  }

  const setRecordIds = (recordIds: string[]): Model =>
    setProjects({ [projectId]: { ...project, recordIds: recordIds.sort() } });
  const recordId = project.recordIds[index % project.recordIds.length] ?? '';
  switch (operation.kind) {
    case 'edit':
      return [
        () => store.updateProject(projectId, settings),
        setProjects({ [projectId]: { ...project, name: settings.name } }),
      ];
    case 'addRecord':
      return [
        () => store.addRecord(projectId, operation.createRecord),
        setRecordIds([...project.recordIds, device.nextId]),
      ];
    case 'deleteRecord':
      return [
        () => store.deleteRecord(projectId, recordId),
        setRecordIds(project.recordIds.filter((id) => id !== recordId)),
      ];
    case 'deleteProject':
      return [() => store.deleteProject(projectId), setProjects({ [projectId]: undefined })];
  }
}

function expectEachValueWhole(actual: Model, before: Model, after: Model): void {
  expect([before.referenceVersion, after.referenceVersion]).toContain(actual.referenceVersion);
  for (const id of Object.keys({ ...actual.projects, ...after.projects })) {
    expect([before.projects[id], after.projects[id]]).toContainEqual(actual.projects[id]);
  }
}

test('every confirmed change survives a restart, and an interrupted one is wholly present or absent', async () => {
  const outcomes = new Set<Outcome>();

  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 10, maxLength: 30 }),
      async (operations) => {
        const device = new Device();
        await device.restart();
        let model = readModel(device.stores);

        for (const [operationIndex, operation] of operations.entries()) {
          device.nextId = `id-${operationIndex}`;
          const [action, confirmedModel] = planOperation(device, model, operation);
          const outcome = await device.run(action, operation.fault);
          outcomes.add(outcome);
          if (outcome === 'cutOff') await device.restart();

          const actualModel = readModel(device.stores);
          if (outcome === 'confirmed' || operation.fault === null)
            expect(actualModel).toEqual(confirmedModel);
          else expectEachValueWhole(actualModel, model, confirmedModel);
          model = actualModel;
        }

        const shownDocuments = device.stores.projects.getState().documents;
        await device.restart();
        expect(readModel(device.stores)).toEqual(model);
        expect(device.stores.projects.getState().documents).toEqual(shownDocuments);
      },
    ),
    { seed: 1, numRuns: 150 },
  );

  expect([...outcomes].sort()).toEqual(['confirmed', 'cutOff', 'rejected']);
});
