import type { ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { Notice } from '@/components/ui/Notice';
import { buildBarChart } from '@/lib/charts/buildBarChart';
import { FOOTPRINT_METHOD_NOTES } from '@/lib/features/plants/carbon/carbonMethods';
import type { FootprintSummary } from '@/lib/features/plants/carbon/summarizeFootprint';
import { KEY_CARBON_INPUT_IDS, listDefaultSources } from '@/lib/features/plants/carbon/usedInputs';
import { HeadlineFigure } from './HeadlineFigure';
import type { CarbonEditorProps } from './useCarbonEditor';

export function FootprintCard({
  editor,
  summary,
}: CarbonEditorProps & { summary: FootprintSummary }): ReactElement {
  const noteParts = [
    ...(listDefaultSources(editor, summary.scope).length > 0 ? ['Estimate'] : []),
    ...summary.parts.map(({ label, value }) => `${label}\u00A0${value}`),
  ];
  return (
    <>
      <Card>
        <HeadlineFigure {...summary.total} note={noteParts.join(' · ')} />
        {summary.bars.length > 0 && (
          <Deferred>
            <Chart buildDrawing={(width) => buildBarChart(summary.bars, width)} />
          </Deferred>
        )}
        <AppText variant="caption" color="textSecondary">
          {summary.boundary}
        </AppText>
        <ResultFooter
          keyInputIds={KEY_CARBON_INPUT_IDS}
          inputGroups={editor.listInputGroups(summary.scope)}
          methodNotes={FOOTPRINT_METHOD_NOTES}
        />
      </Card>
      {summary.advice.map((advice) => (
        <Notice key={advice.text} {...advice} />
      ))}
    </>
  );
}
