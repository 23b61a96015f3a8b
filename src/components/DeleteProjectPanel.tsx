import type { ReactElement } from 'react';

import type { Project } from '@/domain/project';
import { useLocalizer } from '@/i18n/context';
import { useProjectStore } from '@/store/context';

import { ConfirmPanel } from './ConfirmPanel';

type Props = { project: Project; onDeleted(): void; onCancel(): void };

export function DeleteProjectPanel({ project, onDeleted, onCancel }: Props): ReactElement {
  const { t } = useLocalizer();
  const deleteProject = useProjectStore((state) => state.deleteProject);

  return (
    <ConfirmPanel
      title={t('project.deleteTitle', { name: project.name })}
      message={t('project.deleteMessage')}
      confirmLabel={t('project.delete')}
      onConfirm={() => deleteProject(project.id).then(onDeleted)}
      onCancel={onCancel}
    />
  );
}
