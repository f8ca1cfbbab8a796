import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { ChargingView } from '@/components/furnace/charging/ChargingView';
import { InteriorView } from '@/components/furnace/interior/InteriorView';
import { FacilityView } from '@/components/projects/studies/FacilityView';
import { Card } from '@/components/ui/Card';
import { createSampleInterior } from '@/lib/features/furnace/interior/evaluateInterior';
import type { LessonIllustration } from '@/lib/features/learning/lessons/lesson';
import { evaluateSampleCharging } from '@/lib/features/learning/lessons/samples/sampleFurnace';
import type { ScenarioId } from '@/lib/scenes/furnace/interior/scenarioLayout';

const INTERIOR_HEIGHT = 400;

function SampleInteriorView({ scenarioId }: { scenarioId: ScenarioId | null }): ReactElement {
  const [interior] = useState(createSampleInterior);
  return <InteriorView interior={interior} scenarioId={scenarioId} height={INTERIOR_HEIGHT} />;
}

function SampleChargingView(): ReactElement {
  const [charging] = useState(evaluateSampleCharging);
  return <ChargingView charging={charging} />;
}

export function IllustrationView({ illustration }: { illustration: LessonIllustration }): ReactElement {
  switch (illustration.kind) {
    case 'drawing':
      return (
        <Card>
          <Chart buildDrawing={illustration.buildDrawing} />
        </Card>
      );
    case 'interior':
      return <SampleInteriorView scenarioId={illustration.scenarioId} />;
    case 'charging':
      return <SampleChargingView />;
    case 'facility':
      return <FacilityView {...illustration.facility} />;
  }
}
