import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useLocalizer } from '@/i18n/context';
import { useProjectStore, useReferenceStore } from '@/store/context';

export function StorageNotices(): ReactElement {
  const { t } = useLocalizer();
  const unreadableCount = useProjectStore((state) => state.unreadableIds.length);
  const isCacheCorrupt = useReferenceStore((state) => state.isCacheCorrupt);

  return (
    <>
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={t('home.unreadableTitle', { count: unreadableCount })}
          message={t('home.unreadableMessage')}
        />
      )}
      {isCacheCorrupt && (
        <Notice
          tone="warning"
          title={t('home.corruptCacheTitle')}
          message={t('home.corruptCacheMessage')}
        />
      )}
    </>
  );
}
