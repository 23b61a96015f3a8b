import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { cardStyles } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { getVarietyName, resolveProjectReference } from '@/domain/catalog';
import { findLatestRecord, type Project, type ProjectDocument } from '@/domain/project';
import { STEPS } from '@/domain/records';
import { getStepStatus, type StepStatus } from '@/domain/staleness';
import { useLocalizer } from '@/i18n/context';
import { useAppNavigation } from '@/navigation/routes';
import { summarizeRecord } from '@/reports/recordSummary';
import { useCatalog } from '@/store/context';

const PROGRESS_COLORS: Record<StepStatus, string> = {
  todo: colors.divider,
  done: colors.brand,
  stale: colors.chartStale,
};

type Props = { document: ProjectDocument; onDelete(project: Project): void };

export const ProjectCard = memo(function ProjectCard({ document, onDelete }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers, translate } = localizer;
  const navigation = useAppNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { project } = document;
  const reference = resolveProjectReference(useCatalog(), project);

  const statuses = STEPS.map((step) => getStepStatus(document, step));
  const lastRecord = STEPS.flatMap((step) => findLatestRecord(document, step) ?? []).at(-1);
  const summary = lastRecord && summarizeRecord(localizer, lastRecord);
  const badge = statuses.includes('stale')
    ? { label: t('status.stale'), tone: 'warning' as const }
    : summary && { label: summary.headline, tone: summary.tone };
  const area = numbers.formatQuantity(project.areaHa, 'hectares');
  const subtitle = `${translate(getVarietyName(reference))} · ${reference.regionName}`;
  const progress = lastRecord
    ? t('home.lastStep', { step: t(`steps.${lastRecord.step}`) })
    : t('home.noStep');

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete(project);
  }

  // Hidden from the screen reader, which uses the card's accessibility action instead.
  function renderDeleteAction(): ReactElement {
    return (
      <Touchable
        aria-hidden
        label={t('common.delete')}
        onPress={requestDeletion}
        style={styles.action}
      >
        <Icon name="trash-outline" color="onBrand" />
        <AppText variant="captionStrong" color="onBrand" align="center">
          {t('common.delete')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      childrenContainerStyle={styles.container}
    >
      <Touchable
        label={[project.name, area, subtitle, progress, badge?.label].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Overview', { projectId: project.id })}
        accessibilityActions={[{ name: 'delete', label: t('project.delete') }]}
        onAccessibilityAction={requestDeletion}
        style={[cardStyles.surface, cardStyles.content]}
      >
        <View>
          <View style={styles.titleRow}>
            <AppText variant="heading" style={styles.name}>
              {project.name}
            </AppText>
            <AppText variant="heading">{area}</AppText>
          </View>
          <AppText variant="caption" color="caption">
            {subtitle}
          </AppText>
        </View>
        <View style={styles.progress}>
          {statuses.map((status, index) => (
            <View
              key={STEPS[index]}
              style={[styles.segment, { backgroundColor: PROGRESS_COLORS[status] }]}
            />
          ))}
        </View>
        <Row>
          <AppText variant="caption" color="caption">
            {progress}
          </AppText>
          {badge && <Badge {...badge} />}
        </Row>
      </Touchable>
    </ReanimatedSwipeable>
  );
});

const CARD_MARGIN = spacing.md / 2;

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.lg,
    paddingVertical: CARD_MARGIN,
    backgroundColor: colors.page,
  },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  progress: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: sizes.progressBar, borderRadius: radii.pill },
  action: {
    width: sizes.swipeActionWidth,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: CARD_MARGIN,
    marginRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
});
