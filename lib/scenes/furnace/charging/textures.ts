import { DataTexture, LinearFilter, LinearMipmapLinearFilter, RepeatWrapping } from 'three';
import {
  listOreBands,
  type BurdenDistribution,
} from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import { getNoise } from '@/lib/scenes/getNoise';
import { createCellCurve } from './vesselLayout';

const LUMP_TEXTURE_SIZE = 128;
const LUMPS_PER_TILE = 10;
const LUMP_SPACING = LUMP_TEXTURE_SIZE / LUMPS_PER_TILE;
const GAP_BRIGHTNESS = 0.62;
const MASK_WIDTH = 256;
const MASK_HEIGHT = 64;

/** Returns an opaque gray RGBA pixel, packed little-endian. */
function packGray(brightness: number): number {
  return 0xff000000 + 0x010101 * Math.round(255 * brightness);
}

function createTexture(pixels: Uint32Array, width: number): DataTexture {
  const texture = new DataTexture(new Uint8Array(pixels.buffer), width, pixels.length / width);
  texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}

/** Paints one rounded, rotated lump, lit from above, into the tiling `pixels`. */
function paintLump(pixels: Uint32Array, index: number): void {
  const centerX =
    Math.round(((index % LUMPS_PER_TILE) + 0.7 * getNoise(index, 0)) * LUMP_SPACING) + LUMP_TEXTURE_SIZE;
  const centerY =
    Math.round((Math.floor(index / LUMPS_PER_TILE) + 0.7 * getNoise(index, 1)) * LUMP_SPACING) +
    LUMP_TEXTURE_SIZE;
  const radius = (0.5 + 0.22 * getNoise(index, 2)) * LUMP_SPACING;
  const cosine = Math.cos(Math.PI * getNoise(index, 3)) / radius;
  const sine = Math.sin(Math.PI * getNoise(index, 3)) / radius;
  const brightness = 0.8 + 0.15 * getNoise(index, 4);
  const extent = Math.ceil(radius);
  for (let y = -extent; y <= extent; y += 1) {
    for (let x = -extent; x <= extent; x += 1) {
      const distance = Math.abs(x * cosine + y * sine) ** 3 + Math.abs(1.2 * (y * cosine - x * sine)) ** 3;
      if (distance > 1) continue;
      const offset =
        ((centerY + y) % LUMP_TEXTURE_SIZE) * LUMP_TEXTURE_SIZE + ((centerX + x) % LUMP_TEXTURE_SIZE);
      pixels[offset] = packGray(Math.min(1, brightness + (0.17 * y) / radius - 0.1 * distance));
    }
  }
}

function paintLumps(): Uint32Array {
  const pixels = new Uint32Array(LUMP_TEXTURE_SIZE ** 2).fill(packGray(GAP_BRIGHTNESS));
  for (let index = 0; index < LUMPS_PER_TILE ** 2; index += 1) paintLump(pixels, index);
  return pixels;
}

const LUMP_PIXELS = paintLumps();

/** Returns a tiling gray texture of lumps of `lumpSizeM`, for texture coordinates in metres. */
export function createLumpTexture(lumpSizeM: number): DataTexture {
  const texture = createTexture(LUMP_PIXELS, LUMP_TEXTURE_SIZE);
  texture.wrapS = RepeatWrapping;
  texture.repeat.setScalar(1 / (LUMPS_PER_TILE * lumpSizeM));
  return texture;
}

/** Returns the alpha map of one charge from its top down: opaque in the ore layers, clear in the coke layers. */
export function createOreMask(distribution: BurdenDistribution): DataTexture {
  const rowsPerM = MASK_HEIGHT / distribution.chargeThicknessM;
  const coverage = new Float32Array(MASK_WIDTH * MASK_HEIGHT);
  for (const { depthM, thicknessM } of listOreBands(distribution)) {
    const [getDepthM, getThicknessM] = [createCellCurve(depthM), createCellCurve(thicknessM)];
    for (let column = 0; column < MASK_WIDTH; column += 1) {
      const fraction = (column + 0.5) / MASK_WIDTH;
      const topRow = rowsPerM * getDepthM(fraction);
      const bottomRow = Math.min(MASK_HEIGHT, topRow + rowsPerM * getThicknessM(fraction));
      for (let row = Math.floor(topRow); row < bottomRow; row += 1)
        coverage[row * MASK_WIDTH + column] += Math.min(row + 1, bottomRow) - Math.max(row, topRow);
    }
  }
  const pixels = Uint32Array.from(coverage, (value) => packGray(Math.min(1, value)));
  const texture = createTexture(pixels, MASK_WIDTH);
  texture.channel = 1;
  return texture;
}
