import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChips } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { FIGURE_GROUPS, getLogFigure, type FigureKey } from '@/lib/features/operations/trends/logFigures';

interface FigureSheetProps {
  title: string;
  keys: readonly FigureKey[];
  value: FigureKey | null;
  onSelect: (key: FigureKey) => void;
  onClose: () => void;
}

/** Chooses one of the recorded figures. */
export function FigureSheet({ title, keys, value, onSelect, onClose }: FigureSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {FIGURE_GROUPS.map((group) => {
        const choices = keys
          .filter((key) => getLogFigure(key).group === group)
          .map((key) => ({ value: key, label: getLogFigure(key).label }));
        return (
          choices.length > 0 && (
            <Column key={group} gap="sm">
              <AppText variant="captionStrong" color="textSecondary">
                {group}
              </AppText>
              <ChoiceChips
                label={group}
                choices={choices}
                value={value}
                onChange={(key) => {
                  onClose();
                  onSelect(key);
                }}
              />
            </Column>
          )
        );
      })}
    </Sheet>
  );
}
