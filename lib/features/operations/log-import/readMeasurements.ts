import { roundToDecimals } from '@/lib/core/arithmetic';
import { SAMPLE_KEYS } from '@/lib/storage/tables/operations/castSamples';
import type { CastEntry, RowFindings } from './logEntries';
import type { RowValues } from './readLogValues';

const WEIGHT_DECIMALS = 3;
/** Blast furnace slag has more CaO and more SiO₂ than this, and sinter, pellets and ore have less. */
const MIN_SLAG_OXIDE_PCT = 15;
/** Slag has more sulphur than this, and hot metal has less. */
const MIN_SLAG_SULPHUR_PCT = 0.3;

/**
 * Returns the weights and the analysis of the row `rowNumber`, and adds what it leaves out to `findings`.
 * No analysis and no weight is 0, so a zero is a value that was not measured.
 */
export function readMeasurements(
  values: RowValues,
  rowNumber: number,
  findings: RowFindings,
): Pick<CastEntry, 'ironT' | 'slagT' | 'values'> {
  const {
    ironT,
    grossT = 0,
    tareT = 0,
    estimatedIronT,
    slagT,
    slagCaoPct,
    slagSio2Pct,
    siPct,
    sPct,
  } = values;
  const netT = tareT > 0 && grossT > tareT ? roundToDecimals(grossT - tareT, WEIGHT_DECIMALS) : null;
  const isOtherMaterial = [slagCaoPct, slagSio2Pct].some((pct) => pct && pct < MIN_SLAG_OXIDE_PCT);
  const isSlagSulphur = sPct && (slagCaoPct || slagSio2Pct) && (!siPct || sPct >= MIN_SLAG_SULPHUR_PCT);
  const sample: CastEntry['values'] = {};
  for (const key of SAMPLE_KEYS) {
    if (values[key] && !(isOtherMaterial && key.startsWith('slag'))) sample[key] = values[key];
  }
  if (isOtherMaterial)
    findings.add('CaO or SiO₂ is too low for a slag, so the oxides are left out.', rowNumber);
  if (isSlagSulphur) {
    delete sample.sPct;
    findings.add(
      'The sulphur is that of the slag, which the log does not hold, so it is left out.',
      rowNumber,
    );
  }
  return { ironT: ironT || netT || estimatedIronT || null, slagT: slagT || null, values: sample };
}
