import { roundToDecimals } from '@/lib/core/arithmetic';
import type { TableData } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { Unit } from '@/lib/display/unitTable';
import type { LimitRelaxation } from '@/lib/engine/furnace/burden-cost/optimizeBurdenCost';
import type { BurdenLimit, SlagQuantity } from '@/lib/engine/furnace/burden-cost/ratioConstraints';
import { MINOR_QUANTITIES } from '@/lib/features/furnace/burden/minorQuantities';
import { getPrice, type CostSettings } from '@/lib/storage/tables/furnace/costSettings';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { isCandidate, type NamedCandidate } from './resolveCostProblem';

interface LimitFormat {
  label: string;
  unit: Unit;
  decimals: number;
}

const SLAG_FORMATS: Record<SlagQuantity, LimitFormat> = {
  b2: { label: 'Basicity B2', unit: '', decimals: 2 },
  al2o3: { label: 'Slag Al₂O₃', unit: '%', decimals: 1 },
  mgo: { label: 'Slag MgO', unit: '%', decimals: 1 },
  slagRate: { label: 'Slag rate', unit: 'kg/t', decimals: 0 },
};

/** A share whose limits are at most this far apart is fixed, so it is always at one of them. */
const MAX_FIXED_SHARE_RANGE_PCT = 0.1;

function findCandidate(
  limit: BurdenLimit,
  candidates: readonly NamedCandidate[],
): NamedCandidate | undefined {
  return limit.quantity === 'share' ? candidates.find(({ id }) => id === limit.materialId) : undefined;
}

function getLimitFormat(limit: BurdenLimit, candidates: readonly NamedCandidate[]): LimitFormat {
  if (limit.quantity !== 'share') return { ...SLAG_FORMATS, ...MINOR_QUANTITIES }[limit.quantity];
  return { label: `${findCandidate(limit, candidates)?.name} share`, unit: '%', decimals: 1 };
}

function isShareFixed({ minSharePct, maxSharePct }: NamedCandidate): boolean {
  return roundToDecimals(maxSharePct - minSharePct, 2) <= MAX_FIXED_SHARE_RANGE_PCT;
}

export function buildBindingLimitTable(
  limits: readonly BurdenLimit[],
  candidates: readonly NamedCandidate[],
): TableData {
  return {
    columns: [{ label: 'Limit' }, { label: 'Held at', isNumeric: true, weight: 1.15 }],
    rows: limits.flatMap((limit) => {
      const candidate = findCandidate(limit, candidates);
      if (candidate && isShareFixed(candidate)) return [];
      const { label, unit, decimals } = getLimitFormat(limit, candidates);
      return [
        [
          label,
          `${limit.side === 'min' ? 'Minimum' : 'Maximum'} ${formatQuantity(limit.bound, decimals, unit)}`,
        ],
      ];
    }),
  };
}

/** Rounds the required bound outward, so that the displayed value is enough. */
function describeRelaxation(
  { limit, requiredBound }: LimitRelaxation,
  candidates: readonly NamedCandidate[],
): string {
  const { label, unit, decimals } = getLimitFormat(limit, candidates);
  const stepCount = roundToDecimals(requiredBound * 10 ** decimals, 4);
  const bound = (limit.side === 'max' ? Math.ceil(stepCount) : Math.floor(stepCount)) / 10 ** decimals;
  const action = limit.side === 'max' ? 'raise the maximum' : 'lower the minimum';
  return `${label}: ${action} from ${formatQuantity(limit.bound, decimals, unit)} to ${formatQuantity(bound, decimals, unit)}.`;
}

export function describeRelaxations(
  relaxations: readonly LimitRelaxation[],
  candidates: readonly NamedCandidate[],
): string {
  if (relaxations.length === 0)
    return 'No charge balances, whatever the limits. Check the material analyses and the coke corrections.';
  const opening = `No charge meets every limit. ${relaxations.length === 1 ? 'This change is' : 'These changes together are'} enough:\n`;
  return [opening, ...relaxations.map((relaxation) => describeRelaxation(relaxation, candidates))].join('\n');
}

/** Names the materials that the optimizer may not charge, or returns null when there are none. */
export function describeExclusions(materials: readonly Material[], settings: CostSettings): string | null {
  const exclusions = materials.flatMap((material) => {
    const reason = getPrice(settings, material) === null ? 'no price' : 'out of stock';
    return isCandidate(material, settings) ? [] : [`${material.name} (${reason})`];
  });
  return exclusions.length > 0 ? `Not considered: ${exclusions.join(', ')}.` : null;
}
