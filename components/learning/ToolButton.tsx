import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState, type ReactElement } from 'react';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { Button } from '@/components/ui/Button';
import { addFurnace, createSampleFurnace } from '@/lib/features/furnace/createFurnace';
import { FURNACE_ID_SEGMENT, type ToolLink } from '@/lib/features/learning/toolLink';
import { readFurnaceSelection } from '@/lib/storage/tables/furnaces';

/** Opens `tool` for the selected furnace. With no furnace, it offers to add the sample one. */
export function ToolButton({ tool }: { tool: ToolLink }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const { data: selection } = useDatabaseQuery(['furnaceSelection'], readFurnaceSelection);
  const [isAddingSample, setIsAddingSample] = useState(false);
  const buttonProps = { label: `Open ${tool.name}`, icon: ArrowUpRight, variant: 'secondary' } as const;

  function openForFurnace(furnaceId: string): void {
    router.push(tool.route.replace(FURNACE_ID_SEGMENT, furnaceId));
  }

  async function openForSample(): Promise<void> {
    const sample = createSampleFurnace();
    setIsAddingSample(true);
    const isSaved = await writeDatabase((connection) => addFurnace(connection, sample));
    setIsAddingSample(false);
    if (isSaved) openForFurnace(sample.furnace.id);
  }

  if (!tool.route.includes(FURNACE_ID_SEGMENT))
    return <Button {...buttonProps} onPress={() => router.push(tool.route)} />;
  const furnace = selection?.selectedFurnace;
  if (furnace) return <Button {...buttonProps} onPress={() => openForFurnace(furnace.id)} />;
  return (
    <Button
      {...buttonProps}
      label="Try it on a sample furnace"
      isBusy={isAddingSample}
      isDisabled={!selection}
      onPress={() => void openForSample()}
    />
  );
}
