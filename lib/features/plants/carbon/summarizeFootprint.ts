import type { ChartBar } from '@/lib/charts/buildBarChart';
import { classifyValue } from '@/lib/core/status';
import { convertProse } from '@/lib/display/convertProse';
import type { Advice, Figure, StatusLabel } from '@/lib/display/figures';
import { describeValue, formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { CarbonFootprint, RouteContributor } from '@/lib/engine/plants/carbon/calculateCarbonFootprint';
import type { Footprint } from '@/lib/engine/plants/carbon/calculatePlantFootprint';
import { CARBON_PLANTS, type CarbonSite } from '@/lib/engine/plants/carbon/carbonSite';
import { INTENSITY_UNIT, SCOPE_DESCRIPTIONS } from './carbonPlants';
import { RATE_INPUTS } from './quantityInputs';

type Scope = CarbonSite['scope'];

/** What the screen and the report show for the route or for one plant. */
export interface FootprintSummary {
  scope: Scope;
  total: Figure & { status: StatusLabel };
  /** Direct and electricity, then suppliers and the result after credits where there are any. */
  parts: Figure[];
  bars: ChartBar[];
  boundary: string;
  advice: Advice[];
}

const ROUTE_LABELS: Record<RouteContributor, string> = {
  bf: SCOPE_DESCRIPTIONS.bf.title,
  sinter: SCOPE_DESCRIPTIONS.sinter.title,
  coke: SCOPE_DESCRIPTIONS.coke.title,
  pellet: SCOPE_DESCRIPTIONS.pellet.title,
  sinterBought: 'Bought sinter',
  cokeBought: 'Bought coke',
  pelletBought: 'Bought pellets',
  exportedCokeOvenGas: 'Coke oven gas sent out',
  electricity: 'Electricity',
};

/** A smaller contribution would be displayed as 0.000. */
const MIN_CHARTED_TCO2_PER_T = 0.0005;

function createFigure(label: string, tco2PerT: number): Figure {
  return { label, ...describeValue(tco2PerT, 2, INTENSITY_UNIT) };
}

function checkPlausibility(
  scope: Scope,
  fuelTco2PerT: number,
): Pick<FootprintSummary, 'advice'> & { status: StatusLabel } {
  const {
    title,
    plausibleRange: [greenMin, greenMax],
  } = SCOPE_DESCRIPTIONS[scope];
  const { position } = classifyValue(fuelTco2PerT, 2, { greenMin, greenMax });
  if (position === 'within') return { status: { tone: 'green', label: 'Plausible' }, advice: [] };
  const hint =
    position === 'low'
      ? 'Look for a missing fuel or an output that is too high.'
      : 'Check the units, and that weights are dry.';
  const text = `${title}: ${formatQuantity(fuelTco2PerT, 2, INTENSITY_UNIT)} without electricity is outside the usual ${formatNumber(greenMin, 2)} to ${formatNumber(greenMax, 2)}. ${hint}`;
  return { status: { tone: 'amber', label: `Unusually ${position}` }, advice: [{ tone: 'amber', text }] };
}

function buildSummary<Key extends string>(
  scope: Scope,
  footprint: Footprint<Key>,
  getLabel: (key: Key) => string,
): FootprintSummary {
  const { totalTco2PerT, directTco2PerT, electricityTco2PerT, creditTco2PerT } = footprint;
  const { productName, boundary } = SCOPE_DESCRIPTIONS[scope];
  const { status, advice } = checkPlausibility(scope, totalTco2PerT - electricityTco2PerT);
  const barDecimals = scope === 'sinter' || scope === 'pellet' ? 3 : 2;
  const parts = [createFigure('Direct', directTco2PerT), createFigure('Electricity', electricityTco2PerT)];
  const supplierTco2PerT = totalTco2PerT - directTco2PerT - electricityTco2PerT;
  if (supplierTco2PerT >= MIN_CHARTED_TCO2_PER_T) parts.push(createFigure('Suppliers', supplierTco2PerT));
  if (creditTco2PerT > 0) parts.push(createFigure('After credits', totalTco2PerT - creditTco2PerT));
  return {
    scope,
    total: { ...createFigure(convertProse(`Per tonne of ${productName}`), totalTco2PerT), status },
    parts,
    bars: footprint.contributions
      .filter(({ tco2PerT }) => Math.abs(tco2PerT) >= MIN_CHARTED_TCO2_PER_T)
      .sort((first, second) => second.tco2PerT - first.tco2PerT)
      .map(({ key, tco2PerT }) => ({
        label: getLabel(key),
        value: tco2PerT,
        valueText: formatNumber(tco2PerT, barDecimals),
        color: tco2PerT < 0 ? 'success' : 'primary',
      })),
    boundary,
    advice,
  };
}

/** Returns the summary of `scope`, or null when `footprint` does not cover it. */
export function summarizeFootprint(footprint: CarbonFootprint, scope: Scope): FootprintSummary | null {
  if (scope !== 'route') {
    const plantFootprint = footprint.plants[scope];
    const productLabel = `Carbon in the ${SCOPE_DESCRIPTIONS[scope].productName}`;
    return plantFootprint
      ? buildSummary(scope, plantFootprint, (key) =>
          key === 'product' ? productLabel : RATE_INPUTS[key].label,
        )
      : null;
  }
  if (!footprint.route) return null;
  const summary = buildSummary(scope, footprint.route, (key) => ROUTE_LABELS[key]);
  const { exportedGasTco2PerT } = footprint.route;
  const gasNote =
    exportedGasTco2PerT > 0
      ? ` Exported gas carries ${formatQuantity(exportedGasTco2PerT, 2, INTENSITY_UNIT)} of it.`
      : '';
  const plantAdvice = CARBON_PLANTS.flatMap((plant) => summarizeFootprint(footprint, plant)?.advice ?? []);
  return { ...summary, boundary: summary.boundary + gasNote, advice: [...summary.advice, ...plantAdvice] };
}
