import { convertProse } from '@/lib/display/convertProse';
import type { TableData } from '@/lib/display/figures';
import { formatHeading, formatSignedValue, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { calculateHeatBalance } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import { getFuelLabel } from '@/lib/features/furnace/burden/burdenFigures';
import { INJECTANT_LABELS } from '@/lib/features/furnace/burden/injectantInputs';
import type { BlastSettings, PeriodConditionKey } from '@/lib/storage/tables/furnace/blastSettings';
import { INJECTANT_RATE_KEYS } from '@/lib/storage/tables/furnace/burdenKeys';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { summarizeOperation, type BlastEvaluation } from './evaluateBlast';
import { createBlastResolver } from './resolveBlastInputs';

const INPUT_STEPS: { label: string; key: PeriodConditionKey; step: number }[] = [
  { label: 'Coal +10\u00A0kg/t', key: 'coalKgPerThm', step: 10 },
  { label: 'Blast +50\u00A0°C', key: 'blastTemperatureC', step: 50 },
  { label: 'Oxygen +1\u00A0%', key: 'oxygenEnrichmentPct', step: 1 },
  { label: 'Humidity +5\u00A0g/Nm³', key: 'blastHumidityGPerNm3', step: 5 },
  { label: 'Silicon +0.1\u00A0%', key: 'hotMetalSiPct', step: 0.1 },
  { label: 'Hot metal +10\u00A0°C', key: 'hotMetalTemperatureC', step: 10 },
];

/** Returns the change in coke, flame and top gas temperature for a step in each input, with the others held. */
export function buildResponseTable(
  furnaceBurden: FurnaceBurden,
  settings: BlastSettings,
  evaluation: BlastEvaluation,
): TableData {
  const operation = summarizeOperation(evaluation);
  const resolveWithChanges = createBlastResolver(furnaceBurden, settings);
  const injectantSteps = evaluation.inputs.burden.injectants.map(({ kind }) => {
    const step = kind === 'hydrogen' ? 1 : 10;
    return { label: `${INJECTANT_LABELS[kind]} +${step}\u00A0kg/t`, key: INJECTANT_RATE_KEYS[kind], step };
  });
  const { flameMethod } = evaluation.result;
  return {
    columns: [
      { label: 'One change', weight: 2.3 },
      { label: formatHeading(getFuelLabel(evaluation.inputs.burden), 'kg/t'), isNumeric: true },
      { label: formatHeading(evaluation.checks.flame.label, '°C'), isNumeric: true },
      { label: formatHeading('Top gas', '°C'), isNumeric: true },
    ],
    rows: [...injectantSteps, ...INPUT_STEPS].map(({ label, key, step }) => {
      const stepped = calculateHeatBalance({
        ...resolveWithChanges({ [key]: operation[key] + step }),
        flameMethod,
      });
      const formatResponse = (
        resultKey: 'cokeKgPerThm' | 'flameTemperatureC' | 'topGasTemperatureC',
        decimals: number,
      ): string =>
        stepped.isOk
          ? formatSignedValue(
              stepped.value[resultKey] - operation[resultKey],
              decimals,
              resultKey === 'cokeKgPerThm' ? 'kg/t' : '°C difference',
            )
          : MISSING_VALUE_TEXT;
      return [
        convertProse(label),
        formatResponse('cokeKgPerThm', 1),
        formatResponse('flameTemperatureC', 0),
        formatResponse('topGasTemperatureC', 0),
      ];
    }),
  };
}
