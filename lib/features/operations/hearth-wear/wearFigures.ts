import { MM_PER_M } from '@/lib/core/constants';
import { convertProse } from '@/lib/display/convertProse';
import type { Figure } from '@/lib/display/figures';
import { formatDate, formatDateTime, formatDayTime } from '@/lib/display/formatDate';
import {
  appendUnit,
  describeValue,
  formatEnteredNumber,
  formatEnteredQuantity,
  formatQuantity,
} from '@/lib/display/formatNumber';
import { floorToCarbonStep } from '@/lib/engine/operations/hearth-wear/classifyHearthWear';
import { abridgeNames } from '@/lib/features/operations/cooling/roundStatus';
import type { WearEvent } from '@/lib/storage/tables/operations/wearRounds';
import type { WearPoint } from '@/lib/storage/tables/operations/wearSetup';
import type { NearbyRisk, WearPointEvaluation, WearSector } from './evaluateWear';
import { describeCarbonRises } from './setupCorrections';
import { MEASURED_CARBON_INPUT } from './wearInputs';
import { DANGER_SIGN_LABELS } from './wearLabels';

export const BETWEEN_SENSORS_TEXT = 'The wall may be thinner between sensors. The low bound is no guarantee.';

const NEARBY_RISK_TEXTS: Record<NearbyRisk, string> = {
  corner: 'it is within 1 m of the corner, where the wall meets the bottom',
  taphole: 'it is within 1 m of a taphole',
  neighbor: 'it differs from the next point by over 25 %',
};

export function formatSectorName({
  angleDeg,
  tapholeNo,
}: Pick<WearSector, 'angleDeg' | 'tapholeNo'>): string {
  return `${appendUnit(formatEnteredNumber(angleDeg), '°')}${tapholeNo ? ` taphole ${tapholeNo}` : ''}`;
}

export function describeCarbon(evaluation: WearPointEvaluation | null): Pick<Figure, 'value' | 'unit'> {
  return describeValue(evaluation?.condition.remaining?.carbonMm ?? null, 0, 'mm');
}

/** Returns the line under a point's carbon. Without its history, an estimate would only show the optimistic side. */
export function describeLining({
  model,
  condition: { remaining, isHistoryComplete },
}: WearPointEvaluation): string {
  const built = `${formatQuantity(model.builtLiningM * MM_PER_M, 0, 'mm')} of lining as built`;
  if (!remaining) return built;
  return isHistoryComplete
    ? `Estimate ${formatQuantity(floorToCarbonStep(remaining.wornFaceM), 0, 'mm')} · ${built}`
    : `May be much thinner · ${built}`;
}

export function describeCarbonSource({
  condition: { remaining },
  history: { thinnest },
}: WearPointEvaluation): string {
  if (!remaining) return 'No usable reading yet.';
  if (remaining.source === 'reading' && thinnest) {
    const temperatures = [thinnest.coldC, thinnest.hotC].flatMap((valueC) =>
      valueC === null ? [] : formatQuantity(valueC, 0, '°C'),
    );
    return `Set by the reading of ${formatDateTime(thinnest.atMs)}: ${temperatures.join(' and ')}. Lower readings never bring carbon back.`;
  }
  return remaining.source === 'built'
    ? 'No reading has shown less than the as-built carbon.'
    : 'Set by a measured thickness.';
}

export function describeNearbyRisks({ nearbyRisks }: WearPointEvaluation): string | null {
  return nearbyRisks.length > 0
    ? convertProse(
        `May be thinner nearby: ${nearbyRisks.map((risk) => NEARBY_RISK_TEXTS[risk]).join(', and ')}.`,
      )
    : null;
}

export function describeHighest({ history: { hottest } }: WearPointEvaluation): string {
  return hottest
    ? `Highest ${formatQuantity(hottest.hotC, 0, '°C')} on ${formatDate(hottest.atMs)}`
    : 'No usable reading yet';
}

export function listPointFigures({ model, condition }: WearPointEvaluation): Figure[] {
  const { latest, remaining, skullM, isHistoryComplete } = condition;
  const wearMm =
    remaining && isHistoryComplete
      ? model.builtLiningM * MM_PER_M - floorToCarbonStep(remaining.wornFaceM)
      : null;
  return [
    { label: 'Hot sensor', ...describeValue(latest?.reading.hotC ?? null, 0, '°C') },
    ...(model.coldDepthM === null
      ? []
      : [{ label: 'Cold sensor', ...describeValue(latest?.reading.coldC ?? null, 0, '°C') }]),
    { label: 'Flux', ...describeValue(latest?.fluxKwPerM2 ?? null, 1, 'kW/m²') },
    { label: 'Cold face', ...describeValue(latest?.coldFaceC ?? null, 0, '°C') },
    { label: 'Wear', ...describeValue(wearMm, 0, 'mm') },
    { label: 'Skull', ...describeValue(skullM && floorToCarbonStep(skullM), 0, 'mm') },
  ];
}

export function describeSkull({ condition: { skullM } }: WearPointEvaluation): string | null {
  if (skullM === null)
    return 'Skull is shown only on a current, steady and faultless reading with its history, and not within two days of a stop.';
  return floorToCarbonStep(skullM) > 0
    ? 'Skull can melt away in hours, and brittle carbon looks exactly like it. Suspect a lasting fall that output, cooling and titanium do not explain: only core drilling can tell.'
    : null;
}

/** Returns the title and the details of `event` for a log or a report. */
export function describeWearEvent(
  event: WearEvent,
  points: readonly WearPoint[],
): { title: string; details: string } {
  const listNames = (keys: readonly string[]): string =>
    abridgeNames(points.filter(({ key }) => keys.includes(key)).map(({ name }) => name));
  const describeEntry = (title: string, ...details: string[]): { title: string; details: string } => ({
    title,
    details: [...details, event.note].filter(Boolean).join('. '),
  });
  switch (event.kind) {
    case 'blowIn':
      return describeEntry('Blow-in of this lining');
    case 'measurement':
      return describeEntry(
        `Measured ${formatEnteredQuantity(event.carbonMm, MEASURED_CARBON_INPUT)}`,
        listNames(event.pointKeys),
      );
    case 'repair':
      return describeEntry(
        event.carbonMm === null
          ? 'Rebuilt'
          : `Repaired to ${formatEnteredQuantity(event.carbonMm, MEASURED_CARBON_INPUT)}`,
        listNames(event.pointKeys),
      );
    case 'exclusion':
      return describeEntry(
        `${{ all: 'Readings', hot: 'Hot sensor', cold: 'Cold sensor' }[event.sensors]} excluded`,
        `Until ${formatDateTime(event.until)}`,
        listNames(event.pointKeys),
      );
    case 'setupCorrection':
      return describeEntry('Lining or sensor corrected', describeCarbonRises(event.rises, points));
    case 'correction': {
      const formatReplaced = (point: WearPoint): string[] => {
        const values = event.replacedReadings[point.key];
        return values
          ? [
              `${point.name} was ${values
                .slice(0, 2)
                .map((valueC) => formatQuantity(valueC, 0, '°C'))
                .join(' / ')}`,
            ]
          : [];
      };
      return describeEntry(
        `Round of ${formatDayTime(event.roundAt)} corrected`,
        abridgeNames(points.flatMap(formatReplaced)),
      );
    }
    case 'signs':
      return describeEntry(
        event.signs.map((sign) => DANGER_SIGN_LABELS[sign]).join(', ') || 'Danger signs cleared',
      );
  }
}

export function describePointRow({
  condition: { latest },
  history: { hottest },
  statusLabel: { label },
}: WearPointEvaluation): { subtitle: string; figure: Pick<Figure, 'value' | 'unit'> } {
  return {
    subtitle: hottest ? `${label}\nHighest ${formatQuantity(hottest.hotC, 0, '°C')}` : label,
    figure: describeValue(latest?.reading.hotC ?? null, 0, '°C'),
  };
}
