import type { ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { OutcomeGate } from '@/components/forms/OutcomeGate';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { SlagSummaryCard } from '@/components/furnace/burden/SlagSummaryCard';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { Card, Divider } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { Deferred } from '@/components/ui/Deferred';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { createSuccess, type Result } from '@/lib/core/result';
import { buildResultChangeTable } from '@/lib/features/furnace/burden/burdenFigures';
import { buildMinorChangeTable } from '@/lib/features/furnace/burden/resultViews';
import { buildWeightChangeTable } from '@/lib/features/furnace/burden/weightChanges';
import { buildShareChart } from '@/lib/features/furnace/burden-cost/buildShareChart';
import { listCostAdvice } from '@/lib/features/furnace/burden-cost/costAdvice';
import { listCostFigures, listSavingFigures } from '@/lib/features/furnace/burden-cost/costFigures';
import { COST_METHOD_NOTES } from '@/lib/features/furnace/burden-cost/costMethod';
import { buildBindingLimitTable } from '@/lib/features/furnace/burden-cost/describeLimits';
import type { CostProposal } from '@/lib/features/furnace/burden-cost/proposeLeastCost';
import { listKeyShareIds } from '@/lib/features/furnace/burden-cost/resolveCostProblem';
import type { InputGroup } from '@/lib/inputs/inputEntries';

interface CostSummaryProps extends FurnaceProps {
  outcome: Result<CostProposal, string>;
  inputGroups: InputGroup[];
}

export function CostSummary({ furnaceBurden, outcome, inputGroups }: CostSummaryProps): ReactElement {
  return (
    <OutcomeGate outcome={outcome}>
      {(proposal) => (
        <>
          <Card>
            <FigureRow figures={listSavingFigures(proposal)} />
            <FigureRow figures={listCostFigures(proposal)} size="title" />
            <Divider />
            <Deferred>
              <Chart buildDrawing={(width) => buildShareChart(proposal, width)} />
            </Deferred>
            <ResultFooter
              inputGroups={inputGroups}
              keyInputIds={['slagMaxKgPerThm', ...listKeyShareIds(proposal.problem)]}
              methodNotes={COST_METHOD_NOTES}
            />
          </Card>
          {listCostAdvice(furnaceBurden, proposal).map((advice, index) => (
            <Notice key={index} {...advice} />
          ))}
        </>
      )}
    </OutcomeGate>
  );
}

export function CostDetails({ proposal }: { proposal: CostProposal }): ReactElement {
  const limitTable = buildBindingLimitTable(proposal.bindingLimits, proposal.problem.candidates);
  return (
    <>
      {limitTable.rows.length > 0 && (
        <Section title="Limits that stop a larger saving">
          <DataTable {...limitTable} />
        </Section>
      )}
      {!proposal.isAlreadyCheapest && (
        <Section title="The cheapest charge">
          <DataTable {...buildWeightChangeTable(proposal.weightChanges)} />
          <SlagSummaryCard title="New slag" outcome={createSuccess(proposal.proposed)} />
          <DataTable {...buildResultChangeTable(proposal.current.result, proposal.proposed.result)} />
          <DataTable {...buildMinorChangeTable(proposal.current, proposal.proposed)} />
        </Section>
      )}
    </>
  );
}
