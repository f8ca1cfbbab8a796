import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { DrawingView } from '@/components/charts/DrawingView';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FURNACE_EMBLEM } from '@/lib/charts/furnaceEmblem';
import { useAddSample } from './AddSampleContext';

/** The empty state of Home and the Furnace tab. `children` are further actions. */
export function NoFurnaceState({ children }: PropsWithChildren): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const addSample = useAddSample();
  const [isAddingSample, setIsAddingSample] = useState(false);

  async function openSampleFurnace(): Promise<void> {
    setIsAddingSample(true);
    await writeDatabase(addSample);
    setIsAddingSample(false);
  }

  return (
    <EmptyState
      illustration={<DrawingView drawing={FURNACE_EMBLEM} scale={0.92} />}
      title="Add your first furnace"
      message="A name and a working volume are enough. Typical values fill in the rest."
    >
      <Button label="Create furnace" icon={Plus} onPress={() => router.push('/new-furnace')} />
      <Button
        label="Explore a sample furnace"
        variant="secondary"
        isBusy={isAddingSample}
        onPress={() => void openSampleFurnace()}
      />
      {children}
    </EmptyState>
  );
}
