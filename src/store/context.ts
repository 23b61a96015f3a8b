import { createContext, use, useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import type { Catalog } from '@/domain/catalog';
import type { ProjectDocument } from '@/domain/project';
import type { Services } from '@/services/types';

import type { PreferencesState } from './preferencesStore';
import type { ProjectState } from './projectStore';
import type { ReferenceState } from './referenceStore';
import type { Stores } from './stores';

type AppContextValue = { services: Services; stores: Stores };

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) throw new Error('AppContext has no provider above this component');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

export function useProjectStore<Slice>(selector: (state: ProjectState) => Slice): Slice {
  return useStore(useStores().projects, selector);
}

export function useReferenceStore<Slice>(selector: (state: ReferenceState) => Slice): Slice {
  return useStore(useStores().reference, selector);
}

export function usePreferencesStore<Slice>(selector: (state: PreferencesState) => Slice): Slice {
  return useStore(useStores().preferences, selector);
}

/** Lags behind a save, so that the tabs, which total every project, render after the screen on top. */
export function useDeferredDocuments(): ProjectDocument[] {
  return useDeferredValue(useProjectStore((state) => state.documents));
}

export function useCatalog(): Catalog {
  return useReferenceStore((state) => state.catalog);
}

export function useToday(): CalendarDate {
  return toCalendarDate(useServices().getNow());
}
