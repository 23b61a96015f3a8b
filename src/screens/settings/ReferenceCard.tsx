import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useLocalizer } from '@/i18n/context';
import { useReferenceStore } from '@/store/context';

export function ReferenceCard(): ReactElement {
  const { t, dates } = useLocalizer();
  const { catalog, fetchedAt, refreshStatus, refresh } = useReferenceStore((state) => state);
  const { version } = catalog;
  const isPending = refreshStatus === 'pending';

  return (
    <Card>
      <ListRow
        icon="library-outline"
        title={t('reference.title')}
        caption={
          fetchedAt === null
            ? t('reference.bundled', { version })
            : t('reference.refreshed', { version, date: dates.formatDate(fetchedAt) })
        }
      />
      {refreshStatus === 'failed' && (
        <Notice
          isAnnounced
          tone="warning"
          icon="cloud-offline-outline"
          title={t('reference.failedTitle')}
          message={t('reference.failedMessage', { version })}
        />
      )}
      {(refreshStatus === 'current' || refreshStatus === 'updated') && (
        <Notice isAnnounced tone="success" message={t(`reference.${refreshStatus}`, { version })} />
      )}
      <Button
        variant="outline"
        icon="refresh"
        label={t(isPending ? 'reference.refreshing' : 'reference.refresh')}
        isBusy={isPending}
        onPress={() => void refresh()}
      />
    </Card>
  );
}
