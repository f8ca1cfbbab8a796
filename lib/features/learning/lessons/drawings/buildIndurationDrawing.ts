import type { Drawing, Paint, Shape } from '@/lib/charts/drawing';
import { formatQuantity } from '@/lib/display/formatNumber';
import { buildArrow } from './annotations';

const HEADER_HEIGHT = 24;
const ROW_HEIGHT = 42;
const BAR_LEFT = 46;
const PEAK_TEMPERATURE_C = 1300;

/** The zones in order of travel, with a typical temperature of the gas that enters the bed. */
const ZONES: readonly { name: string; gasTemperatureC: number; isUpdraft: boolean; fill: Paint }[] = [
  { name: 'Updraught drying', gasTemperatureC: 300, isUpdraft: true, fill: 'slag' },
  { name: 'Downdraught drying', gasTemperatureC: 350, isUpdraft: false, fill: 'slag' },
  { name: 'Preheating', gasTemperatureC: 900, isUpdraft: false, fill: 'hotMetalDark' },
  { name: 'Firing', gasTemperatureC: PEAK_TEMPERATURE_C, isUpdraft: false, fill: 'hotMetalGradient' },
  { name: 'After-firing', gasTemperatureC: 950, isUpdraft: false, fill: 'hotMetalDark' },
  { name: 'Cooling', gasTemperatureC: 30, isUpdraft: true, fill: 'primary' },
];

/** The zones of a straight grate, with the direction and temperature of the gas in each. */
export function buildIndurationDrawing(width: number): Drawing {
  const trackWidth = width - BAR_LEFT;
  const rows = ZONES.flatMap(({ name, gasTemperatureC, isUpdraft, fill }, index): Shape[] => {
    const top = HEADER_HEIGHT + index * ROW_HEIGHT;
    const upperPoint = { x: 17, y: top + 8 };
    const lowerPoint = { x: 17, y: top + 26 };
    const bar = { kind: 'rect', x: BAR_LEFT, y: top + 20, height: 12, radius: 3 } as const;
    return [
      { kind: 'rect', x: 0, y: top, width: 34, height: 34, radius: 8, fill: 'primarySurface' },
      isUpdraft
        ? buildArrow(lowerPoint, upperPoint, 'primary')
        : buildArrow(upperPoint, lowerPoint, 'primary'),
      { kind: 'text', x: BAR_LEFT, y: top + 13, text: `${index + 1}. ${name}`, color: 'text', isBold: true },
      { kind: 'text', x: width, y: top + 13, text: formatQuantity(gasTemperatureC, 0, '°C'), anchor: 'end' },
      { ...bar, width: trackWidth, fill: 'surfaceMuted' },
      { ...bar, width: (trackWidth * gasTemperatureC) / PEAK_TEMPERATURE_C, fill },
    ];
  });
  return {
    width,
    height: HEADER_HEIGHT + ZONES.length * ROW_HEIGHT - 6,
    description: `Zones of a straight grate: ${ZONES.map((zone) => `${zone.name} with gas at ${zone.gasTemperatureC} °C`).join(', ')}.`,
    shapes: [
      { kind: 'text', x: 0, y: 12, text: 'Gas flow' },
      { kind: 'text', x: width, y: 12, text: 'Gas entering the bed', anchor: 'end' },
      ...rows,
    ],
  };
}
