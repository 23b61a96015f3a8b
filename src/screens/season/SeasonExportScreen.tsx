import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FileActions } from '@/components/FileActions';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { PdfActions } from '@/components/PdfActions';
import { Screen } from '@/components/Screen';
import { ValueRow } from '@/components/ValueRow';
import { listSeasonDocuments, summarizeSeasonOrder } from '@/domain/seasonSummary';
import { useLocalizer } from '@/i18n/context';
import type { ScreenProps } from '@/navigation/routes';
import { createFileName } from '@/reports/fileName';
import { describeUnits } from '@/reports/resultText';
import { renderSeasonCsv } from '@/reports/seasonCsv';
import { renderSeasonReport } from '@/reports/seasonReport';
import type { LocalFile } from '@/services/types';
import { useCatalog, useProjectStore, useServices, useToday } from '@/store/context';

export function SeasonExportScreen({ route }: ScreenProps<'SeasonExport'>): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const { files } = useServices();
  const today = useToday();
  const referenceVersion = useCatalog().version;
  const { harvestYear } = route.params;
  const documents = listSeasonDocuments(
    useProjectStore((state) => state.documents),
    harvestYear,
  );
  const order = summarizeSeasonOrder(documents);
  const units = describeUnits(localizer, order.unitsToOrder);

  function createCsvFile(): Promise<LocalFile> {
    const fileName = createFileName(t('season.csvName', { year: harvestYear }), 'csv');
    return files.createTextFile(renderSeasonCsv(localizer, documents), fileName, 'text/csv');
  }

  return (
    <Screen
      header={
        <Header
          title={t('export.title')}
          subtitle={t('project.harvestOf', { year: harvestYear })}
        />
      }
    >
      <Card icon="document-text-outline" title={t('season.pdfTitle')}>
        {order.groups.length === 0 ? (
          <AppText color="caption">{t('season.noOrders')}</AppText>
        ) : (
          <>
            <ValueRow label={t('order.toOrder')} value={units} />
            <ValueRow label={t('order.totalCost')} value={numbers.formatEuros(order.totalCost)} />
            {order.excludedProjects.length > 0 && (
              <Notice
                tone="warning"
                message={t('season.excludedCount', { count: order.excludedProjects.length })}
              />
            )}
            <PdfActions
              title={t('season.subject', { year: harvestYear })}
              mailBody={t('season.mailBody', { year: harvestYear, units })}
              renderHtml={() =>
                renderSeasonReport(localizer, order, { harvestYear, today, referenceVersion })
              }
            />
          </>
        )}
      </Card>
      <Card icon="grid-outline" title={t('season.csvTitle')}>
        <AppText color="caption">{t('season.csvDescription')}</AppText>
        <FileActions
          createFile={createCsvFile}
          sendLabel={t('season.shareCsv')}
          saveLabel={t('season.saveCsv')}
          failureTitle={t('files.failedTitle')}
        />
      </Card>
      <Footnote icon="lock-closed-outline" text={t('export.privacyNote')} />
    </Screen>
  );
}
