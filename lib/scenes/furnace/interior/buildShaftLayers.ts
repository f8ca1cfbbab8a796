import { interpolateLinear } from '@/lib/core/interpolation';
import {
  buildBand,
  buildLayeredBand,
  BURDEN_COLORS,
  createLayerCounter,
  getDescentState,
  LUMP_FRACTIONS,
} from '@/lib/scenes/furnace/charging/buildBurdenSection';
import type { SectionParticles, SectionShape, ShapeState } from '@/lib/scenes/furnace/charging/sectionLayers';
import type { RadialCurve } from '@/lib/scenes/furnace/charging/vesselLayout';
import { createColorRamp } from '@/lib/scenes/grids';
import { mergeIndexedGeometries } from '@/lib/scenes/mergeGeometries';
import type { InteriorLayout } from './interiorLayout';
import { getSectionPoint } from './scenarioLayout';

/** The animation time in which the burden descends by one charge. */
const CHARGE_DURATION_S = 4;

const LUMPY_COKE_RAMP = createColorRamp([0, BURDEN_COLORS.coke], [0.55, '#47434A'], [1, '#5C2B1D']);
const LUMPY_ORE_RAMP = createColorRamp([0, BURDEN_COLORS.ore], [0.5, '#E26C30'], [1, '#FF7D24']);
const COKE_SLIT_RAMP = createColorRamp([0, '#5C2B1D'], [0.7, '#7A2610'], [1, '#A9300B']);
const COHESIVE_ORE_RAMP = createColorRamp([0, '#FFB444'], [0.25, '#FFD05A'], [1, '#FFE9A0']);
const DRIPPING_RAMP = createColorRamp([0, '#A9300B'], [0.3, '#E2490C'], [0.75, '#FF8420'], [1, '#F2660F']);
const HEAT_GLOW_RAMP = createColorRamp(
  [0, '#D8400A', 0],
  [0.25, '#F0580C', 0.45],
  [0.75, '#FFA030', 0.72],
  [1, '#FF7A18', 0.5],
);

/** Returns the lumpy zone below `getTopY`, the cohesive zone with its coke slits, and the dripping zone. */
export function buildShaftLayers(layout: InteriorLayout, getTopY: RadialCurve): SectionShape[] {
  const { distribution, getSofteningY, getMeltingY } = layout;
  const getState = (timeS: number): ShapeState => getDescentState(distribution, timeS / CHARGE_DURATION_S);
  const cohesiveBand = { getTopY: getSofteningY, getBottomY: getMeltingY };
  const drippingBand = { getTopY: getMeltingY, getBottomY: () => layout.slagY };
  return [
    ...buildLayeredBand(layout, distribution, {
      id: 'lumpy',
      getTopY,
      getBottomY: getSofteningY,
      cokeRamp: LUMPY_COKE_RAMP,
      oreRamp: LUMPY_ORE_RAMP,
      getState,
    }),
    {
      id: 'hot-coke',
      geometry: mergeIndexedGeometries([
        buildBand(layout, cohesiveBand, COKE_SLIT_RAMP),
        buildBand(layout, drippingBand, DRIPPING_RAMP),
      ]),
      lumpSizeM: LUMP_FRACTIONS.coke * layout.throatRadiusM,
      getState,
    },
    { id: 'heat-glow', geometry: buildBand(layout, drippingBand, HEAT_GLOW_RAMP) },
    {
      id: 'cohesive-ore',
      geometry: buildBand(layout, cohesiveBand, COHESIVE_ORE_RAMP, createLayerCounter(layout, distribution)),
      oreLayers: distribution,
      getState,
    },
  ];
}

/** Returns gas that rises from the raceway to `getCeilingY`. More of it passes where the cohesive zone is high. */
export function createRisingGas(layout: InteriorLayout, getCeilingY: RadialCurve): SectionParticles {
  const { tuyereY, racewayDepthM, hearthRadiusM, getMeltingY } = layout;
  const racewayFraction = 1 - (0.7 * racewayDepthM) / hearthRadiusM;
  return {
    id: 'gas',
    color: '#FFF1D6',
    opacity: 0.6,
    count: 44,
    lifetimeS: 5,
    getParticle(age, [firstFraction, secondFraction, sizeSeed]) {
      const exitFraction =
        0.92 *
        (getMeltingY(firstFraction) > getMeltingY(secondFraction) + sizeSeed
          ? firstFraction
          : secondFraction);
      const fraction = interpolateLinear(exitFraction, racewayFraction, (1 - age) ** 5);
      return {
        ...getSectionPoint(layout, fraction, interpolateLinear(tuyereY, getCeilingY(exitFraction), age)),
        size: hearthRadiusM * (0.012 + 0.008 * sizeSeed) * Math.sin(Math.PI * age) ** 0.4,
        stretch: 5,
      };
    },
  };
}

/** Returns drops of iron and slag that fall from the cohesive zone into the hearth. */
export function createDrips(layout: InteriorLayout): SectionParticles {
  return {
    id: 'drips',
    color: '#FFE9A8',
    count: 34,
    lifetimeS: 3.2,
    getParticle: (age, [fraction, , sizeSeed]) => ({
      ...getSectionPoint(
        layout,
        0.05 + 0.75 * fraction,
        interpolateLinear(layout.getMeltingY(0.05 + 0.75 * fraction), layout.slagY, age ** 1.5),
      ),
      size: layout.hearthRadiusM * (0.014 + 0.012 * sizeSeed),
      stretch: 1.7,
    }),
  };
}
