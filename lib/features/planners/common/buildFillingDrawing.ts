import type { Drawing, Shape } from '@/lib/charts/drawing';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import type { Filling } from '@/lib/engine/planners/common/calculateFilling';
import type { FillingLayer } from '@/lib/engine/planners/common/fillingLayers';
import type { FurnaceOutline } from '@/lib/features/furnace/setup/furnaceOutline';
import { buildAnnotatedSection, type Callout } from './buildAnnotatedSection';
import { buildStripedBand } from './buildStripedBand';
import { LAYER_LABELS, listFilledLayers } from './describeFilling';

function describeLayer({ id, volumeM3, cokeT, oreT, recipe }: FillingLayer): string {
  if (id === 'wood') return formatQuantity(volumeM3, 0, 'm³');
  return oreT > 0
    ? `Ore/coke ${formatNumber(recipe.oreRatio, 2)}`
    : `${formatQuantity(cokeT, 0, 't')} of coke`;
}

function createCallout(layer: FillingLayer): Callout {
  return {
    elevationM: (layer.bottomElevationM + layer.topElevationM) / 2,
    title: LAYER_LABELS[layer.id],
    detail: describeLayer(layer),
  };
}

function buildLayerShapes(outline: FurnaceOutline, layer: FillingLayer): Shape[] {
  const { oreRatio, fluxRatio } = layer.recipe;
  if (layer.id === 'wood') return buildStripedBand(outline, { ...layer, baseColor: 'wood' });
  if (oreRatio > 0)
    return buildStripedBand(outline, { ...layer, stripe: { color: 'ore', massRatio: oreRatio } });
  if (fluxRatio > 0)
    return buildStripedBand(outline, { ...layer, stripe: { color: 'flux', massRatio: fluxRatio } });
  return buildStripedBand(outline, layer);
}

/** Returns the layers of `filling` on a scale section. A sump that is not part of it holds iron. */
export function buildFillingDrawing(filling: Filling, profile: FurnaceProfile, width: number): Drawing {
  const layers = listFilledLayers(filling);
  const callouts = layers.map(createCallout);
  return buildAnnotatedSection(
    {
      profile,
      callouts,
      description: `Filling from the bottom up: ${callouts.map(({ title, detail }) => `${title}, ${detail}`).join('; ')}`,
      buildContent: (outline) => [
        {
          kind: 'path',
          d: outline.buildBandPath(-profile.sumpDepthM, layers[0].bottomElevationM),
          fill: 'hotMetalGradient',
        },
        ...layers.flatMap((layer) => buildLayerShapes(outline, layer)),
      ],
    },
    width,
  );
}
