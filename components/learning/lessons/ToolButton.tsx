import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState, type ReactElement } from 'react';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { Button } from '@/components/ui/Button';
import { addFurnace, createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { FURNACE_ID_SEGMENT, isFurnaceTool, type ToolLink } from '@/lib/features/learning/lessons/toolLink';
import { saveFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { readFurnaceSelection } from '@/lib/storage/tables/furnace/furnaces';

interface ToolButtonProps {
  tool: ToolLink;
  /** Opens a furnace tool on the sample furnace even when the user has selected another. */
  shouldUseSample?: boolean;
}

/** Opens `tool` for the selected furnace. When there is no furnace to open, it adds the sample one. */
export function ToolButton({ tool, shouldUseSample = false }: ToolButtonProps): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const { data: selection } = useDatabaseQuery(['furnaceSelection'], readFurnaceSelection);
  const [isAddingSample, setIsAddingSample] = useState(false);
  const buttonProps = { label: `Open ${tool.name}`, icon: ArrowUpRight, variant: 'secondary' } as const;

  function openForFurnace(furnaceId: string): void {
    router.push(tool.route.replace(FURNACE_ID_SEGMENT, furnaceId));
  }

  async function openForNewSample(): Promise<void> {
    const sample = createSampleFurnace();
    // The user's own furnace stays the selected one.
    const saveSample = selection?.selectedFurnace ? saveFurnaceBurden : addFurnace;
    setIsAddingSample(true);
    const isSaved = await writeDatabase((connection) => saveSample(connection, sample));
    setIsAddingSample(false);
    if (isSaved) openForFurnace(sample.furnace.id);
  }

  if (!isFurnaceTool(tool)) return <Button {...buttonProps} onPress={() => router.push(tool.route)} />;
  const furnace = shouldUseSample
    ? selection?.records.find(({ isSample }) => isSample)
    : selection?.selectedFurnace;
  if (furnace) return <Button {...buttonProps} onPress={() => openForFurnace(furnace.id)} />;
  return (
    <Button
      {...buttonProps}
      label={shouldUseSample ? buttonProps.label : 'Try it on a sample furnace'}
      isBusy={isAddingSample}
      isDisabled={!selection}
      onPress={() => void openForNewSample()}
    />
  );
}
