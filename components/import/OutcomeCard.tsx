import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import type { BlendMaterial, BlendTarget } from '@/lib/import/importTarget';
import { formatNameList } from '@/lib/import/preview';

interface OutcomeCardProps {
  target: BlendTarget;
  changes: readonly BlendMaterial[];
}

/** The results that `changes` give beside the earlier ones, and what they leave alone. */
export function OutcomeCard({ target, changes }: OutcomeCardProps): ReactElement | null {
  const oldFigures = target.listOutcomeFigures([]);
  const figures = target.listOutcomeFigures(changes).map((figure, index) => {
    const oldValue = oldFigures.at(index)?.value;
    return { ...figure, note: oldValue && (oldValue === figure.value ? 'no change' : `was ${oldValue}`) };
  });
  const keptNames = target.materials
    .filter(({ id }) => !changes.some((change) => change.id === id))
    .map(({ name }) => name);
  const hasWeights = changes.some(({ values }) => target.weightKey in values);
  const notes = [
    !hasWeights && `${target.definitions[target.weightKey].label} is not in the file, so yours is kept.`,
    keptNames.length > 0 && `Not changed: ${formatNameList(keptNames)}.`,
  ].filter(Boolean);
  if (figures.length === 0 && notes.length === 0) return null;
  return (
    <Card>
      <AppText variant="button">With this import</AppText>
      {figures.length > 0 && <FigureRow figures={figures} />}
      {figures.length > 0 && notes.length > 0 && <Divider />}
      {notes.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {notes.join(' ')}
        </AppText>
      )}
    </Card>
  );
}
