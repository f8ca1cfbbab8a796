import { describeRangeCheck } from '@/lib/display/rangeCheck';
import { buildRingsSection } from '@/lib/features/furnace/charging/buildChargingReport';
import type { InputEntry } from '@/lib/inputs/inputEntries';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report } from '@/lib/reports/report';
import { buildGasFlowDrawing } from './buildGasFlowDrawing';
import type { PermeabilityEvaluation } from './evaluatePermeability';
import { listPermeabilityAdvice } from './permeabilityAdvice';
import { listPermeabilityNotes } from './permeabilityMethod';
import { buildZoneTable } from './permeabilityTables';

export function buildPermeabilityReport(
  furnaceName: string,
  evaluation: PermeabilityEvaluation,
  inputGroups: readonly { title: string; bindings: readonly InputEntry[] }[],
): Report {
  const { charging, checks, permeability } = evaluation;
  return {
    title: 'Permeability',
    subject: furnaceName,
    sections: [
      {
        kind: 'figures',
        title: 'Permeability index',
        figures: Object.values(checks).map(describeRangeCheck),
      },
      {
        kind: 'advice',
        title: 'Advice',
        items: listPermeabilityAdvice(evaluation),
      },
      {
        kind: 'chart',
        title: 'Layers and gas flow',
        buildDrawing: (width) => buildGasFlowDrawing(evaluation, width),
      },
      { kind: 'table', title: 'Zones of equal area', ...buildZoneTable(permeability) },
      buildRingsSection(charging),
      ...inputGroups.map(({ title, bindings }) => buildInputsSection(title, bindings)),
      buildMethodSection(listPermeabilityNotes(charging.top.topType)),
    ],
  };
}
