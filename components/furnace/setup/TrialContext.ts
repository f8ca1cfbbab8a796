import { createContext, useContext, type ReactNode } from 'react';
import {
  selectFurnaceSources,
  type FurnaceSources,
  type FurnaceState,
} from '@/lib/storage/tables/furnace/furnaceState';
import { useReportedSource } from './BurdenListenerContext';

/** What `TrialScope` gives the screens inside it. Other screens always show the furnace itself. */
export interface TrialView {
  /** The furnace without the trial. Null while no trial is open. */
  current: FurnaceState | null;
  sources: FurnaceSources | null;
  /** "Try a change", while no trial is open. */
  startButton?: ReactNode;
  /** The `Screen` toolbar of an open trial. */
  toolbar?: ReactNode;
  footer?: ReactNode;
}

export const TrialContext = createContext<TrialView>({ current: null, sources: null });

export function useTrial(): TrialView {
  return useContext(TrialContext);
}

/** Returns the sources of the open trial, or else those of the furnace. */
export function useFurnaceSources(furnaceId: string): FurnaceSources {
  const sources = selectFurnaceSources(furnaceId);
  const furnaceBurden = useReportedSource(sources.furnaceBurden);
  return useTrial().sources ?? { ...sources, furnaceBurden };
}
