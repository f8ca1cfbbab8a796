import { useState } from 'react';
import type { LoadState } from './useDatabaseQuery';

/** Returns `state`, with the data of its previous query while a new one loads, so that the screen does not blank. */
export function useLastLoaded<Value>({ data, isError, refetch }: LoadState<Value>): LoadState<Value> {
  const [lastData, setLastData] = useState(data);
  if (data !== undefined && data !== lastData) setLastData(data);
  return { data: data === undefined ? lastData : data, isError, refetch };
}
