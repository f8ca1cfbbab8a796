import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { NumberField } from '@/components/forms/NumberField';
import { AppText } from '@/components/ui/AppText';
import { IconButton, TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ChoiceChips, SegmentedControl } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { sumBy } from '@/lib/core/arithmetic';
import { getKeys } from '@/lib/core/records';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import { BATCH_MATERIALS } from '@/lib/engine/furnace/charging/chargeMixes';
import { MAX_BATCH_COUNT, type FurnaceTop } from '@/lib/engine/furnace/charging/ringLandings';
import { getBatchName } from '@/lib/features/furnace/charging/describeCharging';
import { bindBatchInputs, type UpdateMatrix } from '@/lib/features/furnace/charging/editMatrix';
import {
  addBatch,
  getNewBatchIndex,
  isMaterialSplit,
  moveBatch,
  NEW_BATCHES,
  removeBatch,
  type NewBatchId,
} from '@/lib/features/furnace/charging/editSequence';
import type { MatrixSettings } from '@/lib/storage/tables/furnace/chargingMatrices';

export interface BatchEditorProps<Top extends FurnaceTop = FurnaceTop> {
  settings: MatrixSettings;
  top: Top;
  /** The selected batch. */
  batchIndex: number;
  onChange: UpdateMatrix;
  /** Shows `text` with an action that restores the batches as they are now. */
  offerUndo: (text: string) => void;
}

interface SequenceEditorProps extends BatchEditorProps {
  onSelectBatch: (batchIndex: number) => void;
}

function describeBatch(top: FurnaceTop, batchIndex: number): string {
  const name = getBatchName(top.batches, batchIndex);
  if (top.batches.length > BATCH_MATERIALS.length || top.topType === 'bell')
    return `${name} · ${formatQuantity(100 * top.batches[batchIndex].share, 0, '%')}`;
  return `${name} · ${formatCount(
    sumBy(top.rings, (ring) => (ring.batchIndex === batchIndex ? ring.turns : 0)),
    'turn',
  )}`;
}

/** The share and the position of the selected batch. */
function BatchControls({
  settings,
  top,
  batchIndex,
  onChange,
  offerUndo,
  onSelectBatch,
}: SequenceEditorProps): ReactElement {
  const name = getBatchName(top.batches, batchIndex);
  const isSplit = isMaterialSplit(settings, batchIndex);

  function moveTo(index: number): void {
    onChange((current) => moveBatch(current, batchIndex, index));
    onSelectBatch(index);
  }

  function deleteBatch(): void {
    // A second tap finds the batches changed, and removes nothing.
    onChange((current) =>
      current.batches.length === settings.batches.length ? removeBatch(current, batchIndex) : current,
    );
    onSelectBatch(0);
    offerUndo(`${name} removed`);
  }

  return (
    <Row gap="sm" align="flex-end">
      <Column shouldFill>
        {isSplit ? (
          <NumberField key={name} {...bindBatchInputs(settings, top, batchIndex, onChange).sharePct} />
        ) : (
          <AppText color="textSecondary">
            This batch holds all the {top.batches[batchIndex].material}.
          </AppText>
        )}
      </Column>
      <IconButton
        label={`Charge ${name} earlier`}
        icon={ArrowLeft}
        isDisabled={batchIndex === 0}
        onPress={() => moveTo(batchIndex - 1)}
      />
      <IconButton
        label={`Charge ${name} later`}
        icon={ArrowRight}
        isDisabled={batchIndex === top.batches.length - 1}
        onPress={() => moveTo(batchIndex + 1)}
      />
      <IconButton
        label={`Remove ${name}`}
        icon={Trash}
        color="danger"
        isDisabled={!isSplit}
        onPress={deleteBatch}
      />
    </Row>
  );
}

/** The batches in charging order. With one coke and one ore batch, it is only the switch between them. */
export function SequenceEditor(props: SequenceEditorProps): ReactElement {
  const { settings, top, batchIndex, onChange, onSelectBatch } = props;
  const [isAdding, setIsAdding] = useState(false);
  const isSimple = top.batches.length === BATCH_MATERIALS.length;
  const choiceProps = {
    label: 'Batch',
    choices: top.batches.map((_, value) => ({ value, label: describeBatch(top, value) })),
    value: batchIndex,
    onChange: onSelectBatch,
  };

  function insertBatch(newBatchId: NewBatchId): void {
    setIsAdding(false);
    onChange((current) =>
      current.batches.length === settings.batches.length ? addBatch(current, top, newBatchId) : current,
    );
    onSelectBatch(getNewBatchIndex(settings, NEW_BATCHES[newBatchId].material));
  }

  return (
    <Section
      title="Charging sequence"
      trailing={
        top.batches.length < MAX_BATCH_COUNT && (
          <TextButton label="Add a batch" onPress={() => setIsAdding(true)} />
        )
      }
    >
      {isSimple ? (
        top.topType === 'bellless' && <SegmentedControl {...choiceProps} />
      ) : (
        <ChoiceChips {...choiceProps} />
      )}
      {!isSimple && <BatchControls {...props} />}
      {isAdding && (
        <Sheet title="Add a batch" onClose={() => setIsAdding(false)}>
          <AppText color="textSecondary">
            The order of the batches changes the layers. The order of the rings in a batch does not.
          </AppText>
          <ListCard>
            {getKeys(NEW_BATCHES)
              .filter((id) => top.topType === 'bellless' || id !== 'centerCoke')
              .map((id) => (
                <ListRow
                  key={id}
                  title={NEW_BATCHES[id].title}
                  subtitle={NEW_BATCHES[id].subtitle}
                  onPress={() => insertBatch(id)}
                />
              ))}
          </ListCard>
        </Sheet>
      )}
    </Section>
  );
}
