import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import type { BlendMaterial, BlendTarget } from '@/lib/import/importTarget';
import { identifyChange } from '@/lib/import/materials/rowSelection';
import { formatNameList } from '@/lib/import/preview';

interface OutcomeCardProps {
  target: BlendTarget;
  changes: readonly BlendMaterial[];
}

/** The results that `changes` give beside the earlier ones, and what they leave alone. */
export function OutcomeCard({ target, changes }: OutcomeCardProps): ReactElement {
  const { materials, weightKey, definitions } = target;
  const oldFigures = target.evaluateChanges([]).figures;
  const outcome = target.evaluateChanges(
    changes.map((change, index) => identifyChange(change, `new ${index}`)),
  );
  const figures = outcome.figures.map((figure, index) => {
    const oldValue = oldFigures.at(index)?.value;
    return { ...figure, note: oldValue && (oldValue === figure.value ? 'no change' : `was ${oldValue}`) };
  });
  const keptNames = materials
    .filter(
      ({ id, values }) =>
        weightKey in values && values[weightKey] !== 0 && !changes.some((change) => change.id === id),
    )
    .map(({ name }) => name);
  const hasWeights = changes.some(({ values }) => weightKey in values);
  const notes = [
    !hasWeights && `${definitions[weightKey].label} is not in the file, so yours is kept.`,
    keptNames.length > 0 && `Not changed: ${formatNameList(keptNames)}.`,
  ].filter(Boolean);
  return (
    <Card>
      <AppText variant="button">With this import</AppText>
      {figures.length > 0 && <FigureRow figures={figures} />}
      {outcome.advice.map((advice) => (
        <Notice key={advice.text} {...advice} />
      ))}
      {figures.length > 0 && notes.length > 0 && <Divider />}
      {notes.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {notes.join(' ')}
        </AppText>
      )}
    </Card>
  );
}
