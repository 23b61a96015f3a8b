import { useState, type ReactElement } from 'react';

import { SaveBar } from '@/components/form/SaveBar';
import { useParsedValues, useValidatedForm } from '@/components/form/useValidatedForm';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { duplicateSettings } from '@/domain/duplication';
import type { Project, ProjectSettings } from '@/domain/project';
import { getHarvestYear } from '@/domain/season';
import { useLocalizer } from '@/i18n/context';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { useCatalog, useStores, useToday } from '@/store/context';
import { findDocument } from '@/store/projectStore';

import { PlotCard } from './PlotCard';
import { RegionVarietyCards } from './RegionVarietyCards';
import { createProjectSchema, type ProjectForm } from './schema';

type FooterProps = { form: ProjectForm; editedProject: Project | undefined };

function ProjectFooter({ form, editedProject }: FooterProps): ReactElement {
  const navigation = useAppNavigation();
  const { createProject, updateProject } = useStores().projects.getState();
  const { isValid } = useParsedValues(form);

  async function saveProject(settings: ProjectSettings): Promise<string> {
    if (editedProject === undefined) return createProject(settings);
    await updateProject(editedProject.id, settings);
    return editedProject.id;
  }

  return (
    <SaveBar
      form={form}
      isValid={isValid}
      onSave={saveProject}
      onSaved={(projectId) => navigation.popTo('Overview', { projectId })}
    />
  );
}

export function ProjectFormScreen({ route: { params } }: ScreenProps<'ProjectForm'>): ReactElement {
  const { t, numbers } = useLocalizer();
  const { projects } = useStores();
  const catalog = useCatalog();
  const today = useToday();
  const [source] = useState(() => params && findDocument(projects.getState(), params.projectId));
  const duplicateTarget = params?.duplicateTarget;
  const editedProject = duplicateTarget ? undefined : source?.project;
  const settings =
    source && duplicateTarget
      ? duplicateSettings(catalog, source.project, duplicateTarget)
      : editedProject;

  const form = useValidatedForm(createProjectSchema, {
    name: settings?.name ?? '',
    areaHa: numbers.formatInput(settings?.areaHa),
    rowSpacingCm: numbers.formatInput(settings?.rowSpacingCm),
    harvestYear: settings?.harvestYear ?? getHarvestYear(today),
    regionId: settings?.regionId ?? '',
    regionSource: settings?.regionSource ?? 'manual',
    varietyId: settings?.varietyId ?? '',
  });

  return (
    <Screen
      header={<Header title={t(editedProject ? 'project.edit' : 'project.new')} />}
      footer={<ProjectFooter form={form} editedProject={editedProject} />}
    >
      {source && duplicateTarget && (
        <Notice tone="info" message={t('project.duplicateNote', { name: source.project.name })} />
      )}
      <PlotCard form={form} />
      <RegionVarietyCards form={form} editedProject={editedProject} />
    </Screen>
  );
}
