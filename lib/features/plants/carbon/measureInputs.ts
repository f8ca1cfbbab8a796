import { buildRecord } from '@/lib/core/records';
import { MEASURE_KEYS, type MeasureAmounts, type MeasureKey } from '@/lib/engine/plants/carbon/applyMeasures';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';

interface MeasureDefinition extends InputDefinition {
  /** The action, as the ranking names it. */
  title: string;
  defaultValue: number;
}

const FROM_HEAT_BALANCE = 'The heat balance gives the coke that it saves.';

export const MEASURE_INPUTS: Record<MeasureKey, MeasureDefinition> = {
  blastTemperatureRiseC: {
    title: 'Raise the hot blast',
    label: 'Blast temperature rise',
    unit: '°C difference',
    min: 0,
    max: 250,
    decimals: 0,
    defaultValue: 50,
    help: {
      meaning: 'How much hotter the blast could be.',
      source: 'The stoves’ design temperature less today’s.',
      effect: FROM_HEAT_BALANCE,
    },
  },
  extraCoalKgPerThm: {
    title: 'Inject more coal',
    label: 'Extra injected coal',
    unit: 'kg/t product',
    min: 0,
    max: 100,
    decimals: 0,
    defaultValue: 20,
    help: {
      meaning: 'Coal injected on top of today’s rate, per tonne of hot metal.',
      source: 'The spare capacity of the grinding and injection plant.',
      effect:
        'It brings nearly as much carbon as the coke that it replaces. The saving is at the coke ovens, so CBAM barely moves.',
    },
  },
  humidityCutGPerNm3: {
    title: 'Dry the blast',
    label: 'Blast humidity cut',
    unit: 'g/Nm³',
    min: 0,
    max: 40,
    decimals: 0,
    defaultValue: 5,
    help: {
      meaning: 'Water taken out of the blast, down to fully dry.',
      source: 'Steam that could be shut off, or a dehumidifier’s rating.',
      effect: FROM_HEAT_BALANCE,
    },
  },
  siliconCutPct: {
    title: 'Lower hot metal silicon',
    label: 'Silicon cut',
    unit: '%',
    min: 0,
    max: 0.6,
    decimals: 2,
    defaultValue: 0.1,
    help: {
      meaning: 'The fall in mean hot metal silicon, in percentage points.',
      source: 'Today’s mean less that of your steadiest month.',
      effect: FROM_HEAT_BALANCE,
    },
  },
  scrapKgPerThm: {
    title: 'Charge scrap or HBI',
    label: 'Extra scrap or HBI',
    unit: 'kg/t product',
    min: 0,
    max: 250,
    decimals: 0,
    defaultValue: 30,
    help: {
      meaning: 'Metallic iron added per tonne of hot metal. The CO₂ of making HBI is outside this boundary.',
      source: 'What the charging system and the market allow.',
      effect: '100 kg/t saves about 30 kg/t of coke, and a tenth of the sinter and pellets.',
    },
  },
  hydrogenKgPerThm: {
    title: 'Inject green hydrogen',
    label: 'Hydrogen injection',
    unit: 'kg/t product',
    min: 0,
    max: 20,
    decimals: 0,
    defaultValue: 5,
    help: {
      meaning: 'Hydrogen at the tuyeres per tonne of hot metal. It is taken as made without CO₂.',
      source: 'The supply that you could contract.',
      effect: 'The heat balance gives the coke that it saves: about 2.4 times its weight, ±30 %.',
    },
  },
  turbineKwhPerThm: {
    title: 'Add a top-gas turbine',
    label: 'Turbine power',
    unit: 'kWh/t',
    min: 0,
    max: 60,
    decimals: 0,
    defaultValue: 30,
    help: {
      meaning: 'Power recovered from top pressure, usually 15 to 40 kWh per tonne of hot metal.',
      source: 'A supplier’s estimate for your top pressure.',
      effect: 'It cuts bought electricity. CBAM does not count the furnace’s electricity.',
    },
  },
  dryQuenchingPct: {
    title: 'Quench coke dry',
    label: 'Share of coke',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 0,
    defaultValue: 100,
    help: {
      meaning: 'The share of your own coke that would move from wet to dry quenching.',
      source: 'The batteries that still quench with water.',
      effect: 'Its steam avoids about 0.125 tonnes of CO₂ per tonne of coke. Coke ovens are outside CBAM.',
    },
  },
  coolerRecoveryPct: {
    title: 'Recover sinter cooler heat',
    label: 'Share of sinter',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 0,
    defaultValue: 100,
    help: {
      meaning: 'The share of your own sinter whose cooler would get a waste heat boiler.',
      source: 'The coolers that have none today.',
      effect:
        'It recovers 0.25 GJ/t and avoids 24 kg of CO₂ per tonne of sinter. The CBAM figure here takes no deduction for exported heat.',
    },
  },
  breezeCutKgPerT: {
    title: 'Cut sinter fuel',
    label: 'Breeze cut',
    unit: 'kg/t product',
    min: 0,
    max: 25,
    decimals: 0,
    defaultValue: 3,
    help: {
      meaning: 'Breeze saved per tonne of sinter, by a deeper bed or fewer air leaks.',
      source: 'Today’s rate less that of your best month.',
      effect: 'It cuts the CO₂ of sinter, in the footprint and under CBAM.',
    },
  },
  burnerFuelCutPct: {
    title: 'Cut pellet burner fuel',
    label: 'Burner fuel cut',
    unit: '%',
    min: 0,
    max: 50,
    decimals: 0,
    defaultValue: 10,
    help: {
      meaning: 'The share of natural gas and oil saved by better heat recovery and sealing.',
      source: 'An energy audit of the indurating machine.',
      effect: 'It cuts the CO₂ of pellets, in the footprint and under CBAM.',
    },
  },
  cleanPowerPct: {
    title: 'Buy renewable power',
    label: 'Share of power',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 0,
    defaultValue: 20,
    help: {
      meaning: 'The share of bought electricity that would come from a source without CO₂.',
      source: 'A power purchase agreement or a direct line.',
      effect: 'It cuts the electricity part. CBAM counts only that of sinter and pellets.',
    },
  },
};

export const MEASURE_DEFAULTS: MeasureAmounts = buildRecord(
  MEASURE_KEYS,
  (key) => MEASURE_INPUTS[key].defaultValue,
);
