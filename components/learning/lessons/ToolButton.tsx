import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useAddSample } from '@/components/furnace/burden/AddSampleContext';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { usePremium } from '@/components/system/premium/usePremium';
import { Button } from '@/components/ui/Button';
import { FURNACE_ID_SEGMENT, isFurnaceTool, type ToolLink } from '@/lib/features/learning/lessons/toolLink';
import { readFurnaceSelection } from '@/lib/storage/tables/furnace/furnaces';

/** Opens `tool` for the selected furnace. When there is no furnace to open, it adds the sample one. */
export function ToolButton({ tool }: { tool: ToolLink }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const addSample = useAddSample();
  const { isPremium } = usePremium();
  const { data: selection } = useDatabaseQuery(['furnaceSelection'], readFurnaceSelection);
  const buttonProps = { label: `Open ${tool.name}`, icon: ArrowUpRight, variant: 'secondary' } as const;

  function openForFurnace(furnaceId: string): void {
    router.push(tool.route.replace(FURNACE_ID_SEGMENT, furnaceId));
  }

  async function openForNewSample(): Promise<void> {
    let furnaceId = '';
    const isSaved = await writeDatabase(async (connection) => {
      furnaceId = await addSample(connection);
    });
    if (isSaved) openForFurnace(furnaceId);
  }

  // The lock screen of a tab has no Back button.
  if (tool.isPremiumTab && !isPremium)
    return <Button {...buttonProps} onPress={() => router.push('/premium')} />;
  if (!isFurnaceTool(tool)) return <Button {...buttonProps} onPress={() => router.push(tool.route)} />;
  const furnace = selection?.selectedFurnace;
  if (furnace) return <Button {...buttonProps} onPress={() => openForFurnace(furnace.id)} />;
  return (
    <Button
      {...buttonProps}
      label="Try it on a sample furnace"
      isDisabled={!selection}
      onPress={() => void openForNewSample()}
    />
  );
}
