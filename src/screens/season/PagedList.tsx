import { useState, type ReactElement } from 'react';

import { TextButton } from '@/components/TextButton';
import { useLocalizer } from '@/i18n/context';

const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 50;

type Props<Item> = { items: readonly Item[]; renderItem(item: Item): ReactElement };

/** Mounts a long list a page at a time, for lists inside a card, which cannot be virtualised. */
export function PagedList<Item>({ items, renderItem }: Props<Item>): ReactElement {
  const { t } = useLocalizer();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);

  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <TextButton
          icon="chevron-down"
          label={t('season.showMore', { remaining: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
