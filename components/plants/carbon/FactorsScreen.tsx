import type { ReactElement } from 'react';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { FormImportButton } from '@/components/import/FormImportButton';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { CollapsibleCard, Section } from '@/components/ui/Section';
import { GAS_KEYS } from '@/lib/engine/plants/carbon/carbonSite';
import { FOOTPRINT_METHOD_NOTES } from '@/lib/features/plants/carbon/carbonMethods';
import { evaluateFootprint } from '@/lib/features/plants/carbon/evaluateFootprint';
import { summarizeFootprint } from '@/lib/features/plants/carbon/summarizeFootprint';
import { KEY_CARBON_INPUT_IDS } from '@/lib/features/plants/carbon/usedInputs';
import type { CarbonCaseProps } from './CarbonCaseRoute';
import { FactorGrid } from './FactorGrid';
import { HeadlineFigure } from './HeadlineFigure';
import { useCarbonEditor } from './useCarbonEditor';

const TITLE = 'Emission factors';
const GAS_FACTOR_KEYS = GAS_KEYS.flatMap((gas) => [`${gas}Tco2PerTj`, `${gas}MjPerNm3`] as const);

export function FactorsScreen(props: CarbonCaseProps): ReactElement {
  const editor = useCarbonEditor(props.carbonCase);
  const outcome = evaluateFootprint(editor.site);
  const summary = outcome.isOk ? summarizeFootprint(outcome.value, editor.site.scope) : null;
  return (
    <Screen
      title={TITLE}
      subtitle={editor.carbonCase.name}
      summary={summary ? [{ ...summary.total, label: 'Footprint' }, ...summary.parts.slice(0, 2)] : undefined}
    >
      <ResultPane>
        {!outcome.isOk && <Notice tone="red" title="No result" text={outcome.error} />}
        {summary && (
          <ResultGate>
            <Card>
              <HeadlineFigure {...summary.total} note={summary.boundary} />
              <ResultFooter
                keyInputIds={KEY_CARBON_INPUT_IDS}
                inputGroups={editor.listInputGroups(editor.site.scope)}
                methodNotes={FOOTPRINT_METHOD_NOTES}
              />
            </Card>
          </ResultGate>
        )}
      </ResultPane>
      <Section title="Electricity">
        <FactorGrid editor={editor} factorKeys={['gridTco2PerMwh', 'ownPowerPct']} />
      </Section>
      <Section title="Coke, coal and iron">
        <FactorGrid
          editor={editor}
          factorKeys={['cokeCarbonPct', 'cokingCoalCarbonPct', 'injectedCoalCarbonPct', 'hotMetalCarbonPct']}
        />
      </Section>
      <CollapsibleCard title="Gases" summary="Natural, coke oven and furnace gas">
        <FactorGrid editor={editor} factorKeys={GAS_FACTOR_KEYS} />
      </CollapsibleCard>
      <CollapsibleCard title="Other fuels" summary="Anthracite, oil and charcoal">
        <FactorGrid
          editor={editor}
          factorKeys={['anthraciteCarbonPct', 'fuelOilCarbonPct', 'charcoalCarbonPct', 'charcoalBiomassPct']}
        />
      </CollapsibleCard>
      <CollapsibleCard
        title="Fluxes and by-products"
        summary="Limestone, dolomite, scrap, dust, tar and benzol"
      >
        <FactorGrid
          editor={editor}
          factorKeys={[
            'limestoneCarbonPct',
            'dolomiteCarbonPct',
            'scrapCarbonPct',
            'dustCarbonPct',
            'tarCarbonPct',
            'benzolCarbonPct',
          ]}
        />
      </CollapsibleCard>
      <CollapsibleCard title="Suppliers and credits" summary="Bought coke, sinter and pellets, and slag">
        <FactorGrid
          editor={editor}
          factorKeys={[
            'cokeBoughtTco2PerT',
            'sinterBoughtTco2PerT',
            'pelletBoughtTco2PerT',
            'slagCreditTco2PerT',
          ]}
        />
      </CollapsibleCard>
      <FormImportButton
        title={TITLE}
        variant="row"
        groups={[
          {
            id: `${editor.carbonCase.id}/factors`,
            title: TITLE,
            bindings: Object.values(editor.factorFields),
          },
        ]}
      />
    </Screen>
  );
}
