import type { ReactElement } from 'react';
import { DrawingView } from '@/components/charts/DrawingView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ReadProgress } from '@/lib/import/cells';
import { IMPORT_DRAWING } from '@/lib/import/importDrawing';

interface ProgressStateProps {
  title: string;
  progress: ReadProgress;
  onCancel: () => void;
}

/** A step of an import that takes a while. */
export function ProgressState({ title, progress, onCancel }: ProgressStateProps): ReactElement {
  return (
    <EmptyState
      illustration={<DrawingView drawing={IMPORT_DRAWING} />}
      title={title}
      message={progress.message}
    >
      <ProgressBar label={title} fraction={progress.fraction} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </EmptyState>
  );
}
