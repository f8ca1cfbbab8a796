import Rows from 'lucide-react-native/icons/rows-3';
import { useState, type ReactElement } from 'react';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/SelectionRows';
import { Sheet } from '@/components/ui/Sheet';
import { LOG_KIND_LABELS, LOG_KINDS, type LogKind } from '@/lib/features/operations/log-import/logFields';

const KIND_SUMMARIES: Record<LogKind, string> = {
  casts: 'Times, weights, and analyses of hot metal and slag',
  days: 'Output, fuels, blast and the day’s means',
};

/** Shows what each row of the file is taken to be, and lets the user change that. */
export function LogKindRow({
  kind,
  onChange,
}: {
  kind: LogKind;
  onChange: (kind: LogKind) => void;
}): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);

  function selectKind(nextKind: LogKind): void {
    setIsChoosing(false);
    onChange(nextKind);
  }

  return (
    <>
      <ListRow
        icon={Rows}
        title="Each row is"
        subtitle={LOG_KIND_LABELS[kind]}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title="Each row is" onClose={() => setIsChoosing(false)}>
          <ListCard>
            {LOG_KINDS.map((choice) => (
              <RadioRow
                key={choice}
                title={LOG_KIND_LABELS[choice]}
                subtitle={KIND_SUMMARIES[choice]}
                isChecked={choice === kind}
                onSelect={() => selectKind(choice)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
