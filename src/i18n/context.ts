import { createContext, use } from 'react';

import type { Localizer } from './localizer';

export const LocalizerContext = createContext<Localizer | null>(null);

export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (localizer === null) throw new Error('LocalizerContext has no provider above this component');
  return localizer;
}
