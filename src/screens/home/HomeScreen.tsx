import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DeleteProjectPanel } from '@/components/DeleteProjectPanel';
import { IconButton } from '@/components/IconButton';
import { Overlay } from '@/components/Overlay';
import { ScreenFrame } from '@/components/Screen';
import { EmptySearch, SearchField } from '@/components/SearchField';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { sortDocuments, type Project } from '@/domain/project';
import { filterByQuery } from '@/domain/search';
import { useLocalizer } from '@/i18n/context';
import { useAppNavigation } from '@/navigation/routes';
import { useDeferredDocuments } from '@/store/context';

import { EmptyHome } from './EmptyHome';
import { HomeHero } from './HomeHero';
import { ProjectCard } from './ProjectCard';
import { StorageNotices } from './StorageNotices';

const MIN_PROJECTS_FOR_SEARCH = 10;

export function HomeScreen(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const documents = useDeferredDocuments();
  const [query, setQuery] = useState('');
  const [projectToDelete, setProjectToDelete] = useState<Project | null>(null);
  const matches = useMemo(
    () => filterByQuery(sortDocuments(documents), query, ({ project }) => project.name),
    [documents, query],
  );
  const openProjectForm = (): void => navigation.navigate('ProjectForm');
  const closeDialog = (): void => setProjectToDelete(null);

  if (documents.length === 0) return <EmptyHome onCreate={openProjectForm} />;

  return (
    <ScreenFrame>
      <FlatList
        data={matches}
        keyExtractor={({ project }) => project.id}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <HomeHero documents={documents} />
            <View style={styles.header}>
              <StorageNotices />
              {(documents.length >= MIN_PROJECTS_FOR_SEARCH || query !== '') && (
                <SearchField query={query} onChange={setQuery} />
              )}
            </View>
          </>
        }
        ListEmptyComponent={<EmptySearch query={query} />}
        renderItem={({ item, index }) => (
          <>
            {item.project.harvestYear !== matches[index - 1]?.project.harvestYear && (
              <AppText variant="label" color="caption" role="heading" style={styles.yearHeading}>
                {t('project.harvestOf', { year: item.project.harvestYear })}
              </AppText>
            )}
            <ProjectCard document={item} onDelete={setProjectToDelete} />
          </>
        )}
      />
      <IconButton
        icon="add"
        color="onBrand"
        size={sizes.iconLarge}
        label={t('home.create')}
        onPress={openProjectForm}
        style={styles.addButton}
      />
      {projectToDelete && (
        <Overlay onClose={closeDialog}>
          <DeleteProjectPanel
            project={projectToDelete}
            onDeleted={closeDialog}
            onCancel={closeDialog}
          />
        </Overlay>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: sizes.addButton + spacing.xxl },
  header: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  yearHeading: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  addButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
    boxShadow: shadows.raised,
  },
});
