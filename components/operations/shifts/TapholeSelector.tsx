import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/Choices';
import { listUnitNumbers } from '@/lib/features/operations/shifts/listUnitNumbers';

const MAX_FULL_LABEL_COUNT = 3;

interface TapholeSelectorProps {
  tapholeCount: number;
  value: number;
  onChange: (tapholeNo: number) => void;
}

/** Renders nothing for a single taphole. */
export function TapholeSelector({
  tapholeCount,
  value,
  onChange,
}: TapholeSelectorProps): ReactElement | null {
  if (tapholeCount === 1) return null;
  const prefix = tapholeCount > MAX_FULL_LABEL_COUNT ? 'No.' : 'Taphole';
  const choices = listUnitNumbers(tapholeCount).map((tapholeNo) => ({
    value: tapholeNo,
    label: `${prefix} ${tapholeNo}`,
  }));
  return <SegmentedControl label="Taphole" choices={choices} value={value} onChange={onChange} />;
}
