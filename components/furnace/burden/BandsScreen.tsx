import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ResultGate } from '@/components/forms/ResultGate';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { buildRecord } from '@/lib/core/records';
import { findBandConflict, resolveSlagBands } from '@/lib/features/furnace/burden/bandInputs';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import {
  findMinorBandConflict,
  getMinorBandDefaults,
  MINOR_BAND_INPUTS,
  resolveMinorBands,
} from '@/lib/features/furnace/burden/minorBandInputs';
import {
  listMinorFigures,
  listViewFigures,
  RESULT_VIEW_CHOICES,
  type ResultView,
} from '@/lib/features/furnace/burden/resultViews';
import { bindInputs } from '@/lib/inputs/inputEntries';
import {
  DEPENDENT_BAND_KEYS,
  MINOR_BAND_KEYS,
  SLAG_BAND_KEYS,
  type Burden,
} from '@/lib/storage/tables/furnace/burdens';
import { LoadBandFields, MetalBandFields, SlagBandFields } from './BandFields';
import { SlagSummaryCard } from './SlagSummaryCard';
import { useBurdenEditor } from './useBurdenEditor';

const TITLES: Record<ResultView, string> = {
  slag: 'Slag bands',
  metal: 'Hot metal specification',
  loads: 'Load limits',
};

const BAND_KEYS_BY_VIEW: Record<ResultView, readonly (keyof Burden['bands'])[]> = {
  slag: [...SLAG_BAND_KEYS, ...DEPENDENT_BAND_KEYS],
  metal: MINOR_BAND_KEYS.filter((key) => MINOR_BAND_INPUTS[key].unit === '%'),
  loads: MINOR_BAND_KEYS.filter((key) => MINOR_BAND_INPUTS[key].unit !== '%'),
};

interface BandsScreenProps extends FurnaceProps {
  /** The button that takes the slag bands from the furnace log. */
  rangeButton: ReactNode;
}

export function BandsScreen({ furnaceBurden, rangeButton }: BandsScreenProps): ReactElement {
  const editor = useBurdenEditor(furnaceBurden);
  const parameters = useLocalSearchParams<{ view?: string }>();
  const [view, setView] = useState<ResultView>(parameters.view === 'metal' ? 'metal' : 'slag');
  const { bands } = furnaceBurden.burden;
  const minorFields = bindInputs(MINOR_BAND_INPUTS, bands, getMinorBandDefaults(furnaceBurden), (patch) =>
    editor.patchSection('bands', patch),
  );
  const conflict =
    view === 'slag'
      ? findBandConflict(resolveSlagBands(furnaceBurden))
      : findMinorBandConflict(resolveMinorBands(furnaceBurden));
  const outcome = evaluateBurden(furnaceBurden);
  const viewKeys = BAND_KEYS_BY_VIEW[view];

  return (
    <Screen
      title={TITLES[view]}
      subtitle={furnaceBurden.furnace.name}
      toolbar={
        <SegmentedControl label="Bands" choices={RESULT_VIEW_CHOICES} value={view} onChange={setView} />
      }
      contentKey={view}
      summary={outcome.isOk ? listViewFigures(outcome.value, view) : undefined}
    >
      <ResultPane>
        {view !== 'slag' && outcome.isOk ? (
          <ResultGate>
            <Card>
              <AppText variant="button">{view === 'metal' ? 'Current hot metal' : 'Current loads'}</AppText>
              <FigureRow figures={listMinorFigures(outcome.value, view)} columnCount={2} />
            </Card>
          </ResultGate>
        ) : (
          <SlagSummaryCard title="Current slag" outcome={outcome} />
        )}
        {conflict && <Notice tone="amber" text={conflict} />}
      </ResultPane>
      {view === 'slag' && rangeButton}
      {view === 'slag' && (
        <SlagBandFields
          editor={editor}
          al2o3Pct={outcome.isOk ? outcome.value.slag.compositionPct.al2o3 : 0}
        />
      )}
      {view === 'metal' && <MetalBandFields fields={minorFields} />}
      {view === 'loads' && <LoadBandFields fields={minorFields} />}
      {viewKeys.some((key) => bands[key] !== null) && (
        <Button
          label="Use the typical bands"
          variant="secondary"
          onPress={() =>
            editor.patchSection(
              'bands',
              buildRecord(viewKeys, () => null),
            )
          }
        />
      )}
    </Screen>
  );
}
