import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/Choices';

export interface ModeSwitchProps {
  /** The `TimelineModeSwitch` that the content starts with. */
  modeSwitch: ReactElement;
}

interface TimelineModeSwitchProps {
  logLabel: string;
  isLogOpen: boolean;
  onChange: (isLogOpen: boolean) => void;
}

/** Switches the timeline step between the plan and what is logged at the furnace. */
export function TimelineModeSwitch({ logLabel, isLogOpen, onChange }: TimelineModeSwitchProps): ReactElement {
  const choices = [
    { value: false, label: 'Plan' },
    { value: true, label: logLabel },
  ];
  return <SegmentedControl label="Timeline view" choices={choices} value={isLogOpen} onChange={onChange} />;
}
