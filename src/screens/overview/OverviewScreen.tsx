import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { BackButton } from '@/components/Header';
import { Hero } from '@/components/Hero';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { WithdrawnNotice } from '@/components/WithdrawnNotice';
import { withProject, type ProjectProps } from '@/components/withProject';
import { getVarietyName } from '@/domain/catalog';
import { STEPS } from '@/domain/records';
import { getStandardByBand } from '@/domain/sowingBand';
import { useLocalizer } from '@/i18n/context';
import type { ScreenProps } from '@/navigation/routes';

import { ProjectMenu } from './ProjectMenu';
import { StepCard } from './StepCard';

type Props = ScreenProps<'Overview'> & ProjectProps;

function Overview({ navigation, document, reference }: Props): ReactElement {
  const { t, numbers, dates, translate } = useLocalizer();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { project } = document;
  const projectId = project.id;

  const hero = (
    <Hero
      title={project.name}
      subtitle={`${translate(getVarietyName(reference))} · ${reference.regionName}`}
      toolbar={
        <>
          <BackButton />
          <IconButton
            icon="create-outline"
            color="onBrand"
            label={t('project.edit')}
            onPress={() => navigation.navigate('ProjectForm', { projectId })}
            style={styles.editButton}
          />
          <IconButton
            icon="ellipsis-horizontal"
            color="onBrand"
            label={t('overview.menu')}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
      stats={[
        { value: numbers.formatQuantity(project.areaHa, 'hectares'), label: t('overview.area') },
        {
          value: dates.formatWindow(getStandardByBand('optimal', reference.standards)),
          label: t('overview.bestSowing'),
        },
        { value: String(project.harvestYear), label: t('overview.harvest') },
      ]}
    />
  );

  return (
    <Screen
      hero={hero}
      footer={
        <Button
          variant="outline"
          icon="share-outline"
          label={t('export.title')}
          onPress={() => navigation.navigate('Export', { projectId })}
        />
      }
    >
      <WithdrawnNotice reference={reference} />
      {STEPS.map((step) => (
        <StepCard key={step} document={document} step={step} />
      ))}
      {isMenuOpen && <ProjectMenu project={project} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

export const OverviewScreen = withProject<ScreenProps<'Overview'>>(Overview);

const styles = StyleSheet.create({
  editButton: { marginLeft: 'auto' },
});
