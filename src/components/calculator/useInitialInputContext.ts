import { useState } from 'react';

import type { InitialInputContext } from '@/domain/initialInputs';
import { useCatalog, useStores, useToday } from '@/store/context';

import type { ProjectProps } from '../withProject';

/** The state at the moment the calculator opened. Later changes do not replace typed values. */
export function useInitialInputContext({ document, reference }: ProjectProps): InitialInputContext {
  const catalog = useCatalog();
  const today = useToday();
  const { preferences } = useStores().preferences.getState();
  const [context] = useState({ document, reference, catalog, preferences, today });
  return context;
}
