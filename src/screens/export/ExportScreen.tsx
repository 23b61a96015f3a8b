import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/Header';
import { PdfActions } from '@/components/PdfActions';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ValueRow } from '@/components/ValueRow';
import { withProject, type ProjectProps } from '@/components/withProject';
import { getProfitOutcome } from '@/domain/profit';
import type { StepRecord } from '@/domain/records';
import { isStale } from '@/domain/staleness';
import { useLocalizer } from '@/i18n/context';
import type { Localizer } from '@/i18n/localizer';
import type { ScreenProps } from '@/navigation/routes';
import { describeProject, listReportEntries, renderProjectReport } from '@/reports/projectReport';
import { summarizeRecord } from '@/reports/recordSummary';
import { useToday } from '@/store/context';

function listKeyRows(localizer: Localizer, record: StepRecord): ComponentProps<typeof ValueRow>[] {
  const { t, numbers, dates } = localizer;
  const { headline } = summarizeRecord(localizer, record);

  switch (record.step) {
    case 'order':
      return [
        { label: t('order.toOrder'), value: headline },
        { label: t('order.totalCost'), value: numbers.formatEuros(record.totalCost) },
      ];
    case 'sowing':
      return [
        { label: t('fields.sowingDate'), value: dates.formatDate(record.sowingDate) },
        { label: t('sowing.seedRate'), value: headline },
      ];
    case 'emergence':
      return [
        {
          label: t('emergence.stand'),
          value: `${headline} · ${t(`emergence.verdicts.${record.verdict}`)}`,
        },
      ];
    case 'profit': {
      const outcome = getProfitOutcome(record.diffHa);
      return [
        {
          label: t(`profit.outcomes.${outcome}`),
          value: headline,
          valueColor: outcome === 'loss' ? 'error' : 'text',
        },
      ];
    }
  }
}

function Export({ document, reference }: ProjectProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const { project } = document;
  const description = describeProject(localizer, project, reference);

  return (
    <Screen
      header={<Header title={t('export.title')} subtitle={project.name} />}
      footer={
        <PdfActions
          title={t('export.projectSubject', { name: project.name, year: project.harvestYear })}
          mailBody={t('export.projectBody', { name: project.name, description })}
          renderHtml={() => renderProjectReport(localizer, document, reference, today)}
        />
      }
    >
      <Card>
        <View>
          <AppText variant="title" role="heading">
            {project.name}
          </AppText>
          <AppText variant="caption" color="caption">
            {description}
          </AppText>
        </View>
        {listReportEntries(localizer, document).map(({ title, record }) => (
          <Fragment key={title}>
            <Divider />
            <Row>
              <AppText variant="label" color="brand" role="heading">
                {title}
              </AppText>
              {!record && <Badge label={t('export.notDone')} tone="neutral" />}
              {record && isStale(document, record) && (
                <Badge label={t('status.stale')} tone="warning" />
              )}
            </Row>
            {record &&
              listKeyRows(localizer, record).map((row) => <ValueRow key={row.label} {...row} />)}
          </Fragment>
        ))}
      </Card>
      <Footnote icon="lock-closed-outline" text={t('export.privacyNote')} />
    </Screen>
  );
}

export const ExportScreen = withProject<ScreenProps<'Export'>>(Export);
