import { getKeys } from '@/lib/core/records';
import type { TableColumn } from '@/lib/display/figures';
import {
  CBAM_CO2_PER_CARBON,
  WASTE_GAS_EXPORT_CORRECTION,
  WASTE_GAS_TCO2_PER_TJ,
} from '@/lib/engine/plants/carbon/calculateCbamEmissions';
import type { CbamGood } from '@/lib/engine/plants/carbon/calculateCbamGoods';
import { calculateStreamCo2 } from '@/lib/engine/plants/carbon/carbonStreams';
import { INTENSITY_UNIT, SCOPE_DESCRIPTIONS } from '@/lib/features/plants/carbon/carbonPlants';
import {
  CBAM_INPUTS,
  describeLegalSource,
  getShipmentKey,
  LEGAL_INPUTS,
  LEGAL_KEYS_BY_GOOD,
  SHIPMENT_DEFAULT_SOURCES,
  SHIPMENT_DEFAULTS,
} from '@/lib/features/plants/carbon/cbamInputs';
import { buildInputRow, INPUT_COLUMNS } from '@/lib/features/plants/carbon/inputTables';
import { getLegalDefaults, getLegalOverrides } from '@/lib/features/plants/carbon/legalFigures';
import { createNumberCell, type Cell, type NumericTable } from '@/lib/features/plants/carbon/numericTable';
import { RATE_INPUTS } from '@/lib/features/plants/carbon/quantityInputs';
import type { ResolvedCarbonCase } from '@/lib/features/plants/carbon/resolveCarbonCase';
import type { CarbonCase } from '@/lib/storage/tables/plants/carbonCases';
import { CBAM_GOODS } from './evaluateCbam';

export const SEE_DECIMALS = 5;
const NOT_ENTERED = 'Not entered';
const REDUCING_AGENTS: Partial<Record<string, string>> = {
  coke: 'Coke',
  injectedCoal: 'Coal',
  charcoal: 'Charcoal',
  fuelOil: 'Fuel oil',
};

function listNumericColumns(...labels: string[]): TableColumn[] {
  return labels.map((label) => ({ label, isNumeric: true }));
}

/** Returns the reducing agent that brings the most carbon. */
function findReducingAgent({ key, process }: CbamGood): string {
  if (key === 'sinteredOre') return 'Not applicable';
  const [mainStream] = process.streams
    .filter((stream) => stream.key in REDUCING_AGENTS)
    .sort((first, second) => second.massT * second.carbonFraction - first.massT * first.carbonFraction);
  return REDUCING_AGENTS[mainStream?.key] ?? NOT_ENTERED;
}

export function buildInstallationTable({ cbam, year }: CarbonCase, good: CbamGood): NumericTable {
  const formatCoordinate = (degrees: number | null): Cell =>
    degrees === null ? NOT_ENTERED : createNumberCell(degrees);
  return {
    title: 'Installation',
    columns: [{ label: 'Item' }, { label: 'Entry', weight: 2 }],
    rows: [
      ['Operator', cbam.operator.trim() || NOT_ENTERED],
      ['Installation', cbam.installation.trim() || NOT_ENTERED],
      ['Country', cbam.country],
      ['Latitude, °', formatCoordinate(cbam.inputs.latitude)],
      ['Longitude, °', formatCoordinate(cbam.inputs.longitude)],
      ['Reporting year', String(year)],
      ['Good', CBAM_GOODS[good.key].label],
      ['CN code', CBAM_GOODS[good.key].cnCode],
      ['Boundary', CBAM_GOODS[good.key].boundary],
      ['Main reducing agent', findReducingAgent(good)],
    ],
  };
}

export function buildEmissionsTable({ process, emissions }: CbamGood): NumericTable {
  return {
    title: 'Specific embedded emissions (SEE), with precursors',
    columns: [{ label: 'Figure', weight: 3 }, ...listNumericColumns('Value'), { label: 'Unit' }],
    rows: [
      ['Output', createNumberCell(process.outputT, 0), 't'],
      ['Direct SEE', createNumberCell(emissions.directSee, SEE_DECIMALS), INTENSITY_UNIT],
      ['Indirect SEE', createNumberCell(emissions.indirectSee, SEE_DECIMALS), INTENSITY_UNIT],
      ['Total SEE', createNumberCell(emissions.totalSee, SEE_DECIMALS), INTENSITY_UNIT],
      ['Share that rests on CBAM default values', createNumberCell(emissions.defaultValueSharePct, 1), '%'],
    ],
  };
}

export function buildStreamsTable({ process }: CbamGood): NumericTable {
  return {
    title: `Source streams, at ${CBAM_CO2_PER_CARBON} tCO₂ per tonne of carbon (outputs are negative)`,
    columns: [
      { label: 'Plant', weight: 1.2 },
      { label: 'Stream', weight: 1.5 },
      ...listNumericColumns('Dry mass, t', 'Carbon, %', 'Biomass, %', 'CO₂, t'),
    ],
    rows: process.streams.map((stream) => [
      SCOPE_DESCRIPTIONS[stream.plant].title,
      stream.key === 'product' ? 'Hot metal' : RATE_INPUTS[stream.key].label,
      createNumberCell(stream.massT, 1),
      createNumberCell(100 * stream.carbonFraction, 3),
      createNumberCell(100 * stream.biomassFraction, 1),
      createNumberCell(calculateStreamCo2(stream, CBAM_CO2_PER_CARBON), 1),
    ]),
  };
}

export function buildGasTable({ site }: ResolvedCarbonCase, { process, emissions }: CbamGood): NumericTable {
  const buildRow = (label: string, energyTj: number, tco2PerTj: number, tco2: number): Cell[] => [
    label,
    createNumberCell(energyTj, 3),
    createNumberCell(tco2PerTj, 4),
    createNumberCell(tco2, 1),
  ];
  return {
    title: 'Gas balance and direct emissions',
    columns: [{ label: 'Item', weight: 2 }, ...listNumericColumns('Energy, TJ', 'Factor, t/TJ', 'CO₂, t')],
    rows: [
      ['Source streams', '', '', createNumberCell(emissions.balanceTco2 - process.fuelTco2, 1)],
      buildRow('Natural gas', process.naturalGasTj, site.factors.naturalGasTco2PerTj, process.fuelTco2),
      buildRow('Waste gas imported', process.importedGasTj, WASTE_GAS_TCO2_PER_TJ, emissions.gasImportTco2),
      buildRow(
        'Waste gas exported',
        process.exportedGasTj,
        WASTE_GAS_TCO2_PER_TJ * WASTE_GAS_EXPORT_CORRECTION,
        -emissions.gasExportTco2,
      ),
      ['Direct emissions', '', '', createNumberCell(emissions.directTco2, 1)],
    ],
    hasTotalRow: true,
  };
}

export function buildElectricityTable({ process, emissions }: CbamGood): NumericTable {
  return {
    title: 'Electricity balance',
    columns: listNumericColumns('Consumed, MWh', 'Counted, MWh', 'Factor, t/MWh', 'CO₂, t'),
    rows: [
      [
        createNumberCell(process.electricityMwh, 1),
        createNumberCell(process.countedElectricityMwh, 1),
        createNumberCell(process.gridTco2PerMwh),
        createNumberCell(emissions.electricityTco2, 1),
      ],
    ],
  };
}

export function buildPrecursorsTable({ cbam }: CarbonCase, { process }: CbamGood): NumericTable {
  return {
    title: `Precursors: sinter and pellets, CN ${CBAM_GOODS.sinteredOre.cnCode}`,
    columns: [
      { label: 'Origin', weight: 1.5 },
      { label: 'Data', weight: 1.5 },
      ...listNumericColumns('Mass, t', 't/t', 'Direct SEE', 'Indirect SEE'),
    ],
    rows: process.precursors.map((precursor) => [
      precursor.origin === 'own' ? 'This installation' : `Bought: ${cbam.supplierCountry ?? cbam.country}`,
      precursor.defaultValueSee > 0 ? 'CBAM default value' : 'Producer’s figures',
      createNumberCell(precursor.massT, 1),
      createNumberCell(precursor.massT / process.outputT, 4),
      createNumberCell(precursor.directSee, SEE_DECIMALS),
      createNumberCell(precursor.indirectSee, SEE_DECIMALS),
    ]),
  };
}

/** The cells are those of the first process in version 1.0 (18 December 2026) of the Commission's workbook. */
export function buildWorkbookTable({ process, emissions }: CbamGood): NumericTable {
  return {
    title: 'Commission workbook 1.0: sheet I_Processes&Products, first process',
    columns: [
      { label: 'Cell', weight: 0.6 },
      { label: 'Content', weight: 3 },
      ...listNumericColumns('Value'),
      { label: 'Unit', weight: 0.6 },
    ],
    rows: [
      ['M34', 'Direct emissions before gas corrections', createNumberCell(emissions.balanceTco2, 1), 'tCO₂'],
      ['M41', 'Waste gas imported', createNumberCell(process.importedGasTj, 3), 'TJ'],
      ['N41', 'Waste gas exported', createNumberCell(process.exportedGasTj, 3), 'TJ'],
      ['M45', 'Electricity consumed', createNumberCell(process.electricityMwh, 1), 'MWh'],
    ],
  };
}

export function buildLegalTable(
  { carbonCase: { cbam, year }, site }: ResolvedCarbonCase,
  good: CbamGood,
): NumericTable {
  const overrides = getLegalOverrides(cbam, year);
  const defaults = getLegalDefaults(cbam, year);
  const legalRows = LEGAL_KEYS_BY_GOOD[good.key].map((key) =>
    buildInputRow(LEGAL_INPUTS[key], overrides[key], defaults[key], describeLegalSource(cbam, year, key)),
  );
  const entered = { ...cbam.inputs, shipmentT: cbam.inputs[getShipmentKey(site, good.key)] };
  const shipmentRows = getKeys(SHIPMENT_DEFAULTS).map((key) =>
    buildInputRow(
      CBAM_INPUTS[key],
      entered[key],
      SHIPMENT_DEFAULTS[key],
      entered[key] === null ? SHIPMENT_DEFAULT_SOURCES[key] : 'Entered',
    ),
  );
  return {
    title: `Legal figures and shipment, ${year}`,
    columns: INPUT_COLUMNS,
    rows: [...legalRows, ...shipmentRows],
  };
}
