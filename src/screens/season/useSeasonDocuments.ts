import { useMemo } from 'react';

import { sortDocuments, type ProjectDocument } from '@/domain/project';
import { filterByHarvestYear } from '@/domain/seasonSummary';
import { useProjectStore } from '@/store/context';

export function useSeasonDocuments(harvestYear: number): ProjectDocument[] {
  const documents = useProjectStore((state) => state.documents);
  return useMemo(
    () => sortDocuments(filterByHarvestYear(documents, harvestYear)),
    [documents, harvestYear],
  );
}
