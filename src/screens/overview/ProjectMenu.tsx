import { useState, type ReactElement } from 'react';

import { DeleteProjectPanel } from '@/components/DeleteProjectPanel';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { Overlay } from '@/components/Overlay';
import { SheetPanel } from '@/components/Sheet';
import type { DuplicateTarget } from '@/domain/duplication';
import type { Project } from '@/domain/project';
import { useLocalizer } from '@/i18n/context';
import { useAppNavigation } from '@/navigation/routes';

type Props = { project: Project; onClose(): void };

export function ProjectMenu({ project, onClose }: Props): ReactElement {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDuplicate(duplicateTarget: DuplicateTarget): void {
    onClose();
    navigation.navigate('ProjectForm', { projectId: project.id, duplicateTarget });
  }

  return (
    <Overlay onClose={onClose}>
      {isConfirming ? (
        <DeleteProjectPanel
          project={project}
          onDeleted={() => navigation.popToTop()}
          onCancel={onClose}
        />
      ) : (
        <SheetPanel title={project.name} onClose={onClose}>
          <ListRow
            icon="copy-outline"
            title={t('overview.duplicatePlot')}
            caption={t('overview.duplicatePlotCaption')}
            onPress={() => openDuplicate('sameSeason')}
          />
          <ListRow
            icon="calendar-outline"
            title={t('overview.duplicateSeason')}
            caption={t('project.harvestOf', { year: project.harvestYear + 1 })}
            onPress={() => openDuplicate('nextSeason')}
          />
          <Divider />
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('project.delete')}
            caption={t('overview.deleteCaption')}
            onPress={() => setIsConfirming(true)}
          />
        </SheetPanel>
      )}
    </Overlay>
  );
}
