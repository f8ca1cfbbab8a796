import type { ReactElement } from 'react';
import { InputHelp } from '@/components/forms/InputHelp';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { convertProse } from '@/lib/display/convertProse';
import { describeDestination, findInputDestination } from '@/lib/features/dashboard/search/searchApp';
import type { GlossaryEntry } from '@/lib/features/learning/glossary/glossary';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { openDestination } from './DestinationRow';

interface InputSheetProps {
  entry: GlossaryEntry;
  furnace: Furnace | null;
  onClose: () => void;
}

/** The glossary entry of an input, with a button to the tool that holds it. */
export function InputSheet({ entry, furnace, onClose }: InputSheetProps): ReactElement {
  const destination = findInputDestination(entry);
  return (
    <Sheet
      title={convertProse(entry.label)}
      onClose={onClose}
      footer={
        destination && (
          <Button
            label={`Open ${describeDestination(destination).title}`}
            onPress={() => {
              onClose();
              openDestination(destination, furnace);
            }}
          />
        )
      }
    >
      {entry.definition && <InputHelp definition={entry.definition} />}
    </Sheet>
  );
}
