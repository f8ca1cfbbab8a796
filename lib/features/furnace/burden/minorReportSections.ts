import { parseISO } from 'date-fns';
import { buildRecord, getKeys } from '@/lib/core/records';
import type { Figure } from '@/lib/display/figures';
import { formatDate } from '@/lib/display/formatDate';
import { formatHeading, formatNumber, formatValue, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import { PROXIMATE_KEYS, type ProximateKey } from '@/lib/engine/furnace/burden/fuelAnalysis';
import { isCokeType, MINOR_KEYS, type MinorKey } from '@/lib/engine/furnace/burden/materials';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { ReportSection } from '@/lib/reports/report';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { listFactorFigures } from './calibrateMinorElements';
import type { BurdenEvaluation } from './evaluateBurden';
import { FULL_MATERIAL_INPUTS, MINOR_INPUTS } from './minorInputs';
import { LOAD_CHECK_KEYS, METAL_CHECK_KEYS, MINOR_QUANTITIES, type MinorCheckKey } from './minorQuantities';
import { listMinorSources } from './minorSources';
import { getProximateDefaults, resolveMaterial } from './resolveMaterial';

/** Zinc and alkalis are left out: how much of them stays in the furnace is not predicted. */
const BALANCED_KEYS = ['s', 'p', 'mn', 'tio2', 'v'] as const;

const FLOW_LABELS = { load: 'In', metal: 'Hot metal', slag: 'Slag', gas: 'Gas', dust: 'Dust' };

/** Returns a table of `keys` for the charged materials that `isIncluded` selects. */
function buildAnalysisSection(
  { furnace, materials }: FurnaceBurden,
  title: string,
  keys: readonly (MinorKey | ProximateKey)[],
  isIncluded: (material: Material) => boolean,
): ReportSection[] {
  const rows = materials
    .filter((material) => material.isCharged && isIncluded(material))
    .map((material) => {
      const values = {
        ...resolveInputs(material, getProximateDefaults(material.type)),
        ...resolveMaterial(material, furnace),
      };
      return [
        material.name,
        ...keys.map(
          (key) =>
            (material[key] === null ? '*' : '') +
            formatNumber(values[key], FULL_MATERIAL_INPUTS[key].decimals),
        ),
      ];
    });
  const columns = [
    { label: 'Material', weight: 1.7 },
    ...keys.map((key) => ({ label: FULL_MATERIAL_INPUTS[key].label, isNumeric: true })),
  ];
  return rows.length > 0 ? [{ kind: 'table', title, columns, rows }] : [];
}

export function listAnalysisSections(furnaceBurden: FurnaceBurden): ReportSection[] {
  const datedRows = furnaceBurden.materials.flatMap(({ name, isCharged, analyzedOn }) =>
    isCharged && analyzedOn ? [[name, formatDate(parseISO(analyzedOn))]] : [],
  );
  return [
    ...buildAnalysisSection(
      furnaceBurden,
      'Minor elements in % (* typical, or from the ash)',
      MINOR_KEYS,
      () => true,
    ),
    ...buildAnalysisSection(
      furnaceBurden,
      'Fuel reports in % (* typical value)',
      ['ash', 'volatileMatter', 'ashSio2', 'ashAl2o3', 'ashFe2o3', 'ashCao', 'ashMgo'],
      (material) => isCokeType(material.type) && PROXIMATE_KEYS.some((key) => material[key] !== null),
    ),
    ...(datedRows.length > 0
      ? [
          {
            kind: 'table',
            title: 'Dates of the analyses',
            columns: [{ label: 'Material' }, { label: 'Analysed' }],
            rows: datedRows,
          } as const,
        ]
      : []),
  ];
}

export function listMinorCheckSections({ minorChecks }: BurdenEvaluation): ReportSection[] {
  const listFigures = (keys: readonly MinorCheckKey[]): Figure[] =>
    keys.map((key) => {
      const check = minorChecks[key];
      return check
        ? describeRangeCheck(check)
        : { label: MINOR_QUANTITIES[key].label, value: MISSING_VALUE_TEXT, note: 'Out of range' };
    });
  return [
    { kind: 'figures', title: 'Hot metal', figures: listFigures(METAL_CHECK_KEYS) },
    { kind: 'figures', title: 'Loads', figures: listFigures(LOAD_CHECK_KEYS) },
  ];
}

export function listMinorBalanceSections(
  furnaceBurden: FurnaceBurden,
  evaluation: BurdenEvaluation,
): ReportSection[] {
  const { calibration } = furnaceBurden.burden;
  const { flows, sulfurValidity } = evaluation.minor;
  const sourceKeys = ['p', 'mn', ...LOAD_CHECK_KEYS] as const;
  const sourcesByKey = buildRecord(sourceKeys, (key) => listMinorSources(furnaceBurden, evaluation, key));
  const namesById = new Map(
    Object.values(sourcesByKey)
      .flat()
      .map(({ id, name }) => [id, name]),
  );
  return [
    {
      kind: 'table',
      title: formatHeading('What brings each element', 'kg/t'),
      columns: [
        { label: 'Source', weight: 1.7 },
        ...sourceKeys.map((key) => ({ label: MINOR_QUANTITIES[key].shortLabel, isNumeric: true })),
      ],
      rows: [...namesById].map(([id, name]) => [
        name,
        ...sourceKeys.map((key) =>
          formatValue(sourcesByKey[key].find((source) => source.id === id)?.kgPerThm ?? 0, 3, 'kg/t'),
        ),
      ]),
    },
    {
      kind: 'table',
      title: formatHeading('Where it goes', 'kg/t'),
      columns: [
        { label: 'Element' },
        ...Object.values(FLOW_LABELS).map((label) => ({ label, isNumeric: true })),
      ],
      rows: BALANCED_KEYS.filter(
        (key) => flows[key].load > 0 && (key !== 's' || sulfurValidity === 'estimate'),
      ).map((key) => [
        MINOR_INPUTS[key].label,
        ...getKeys(FLOW_LABELS).map((flow) => formatValue(flows[key][flow], 3, 'kg/t')),
      ]),
    },
    ...(calibration
      ? [
          {
            kind: 'figures',
            title: `Hot metal calibration of ${formatDate(calibration.createdAt)}`,
            figures: listFactorFigures(calibration.factors),
          } as const,
        ]
      : []),
  ];
}
