import { DataTexture, LinearFilter, LinearMipmapLinearFilter, RepeatWrapping } from 'three';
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

/** Returns the alpha map of one charge: opaque in the ore layer, clear in the coke layer under it. */
export function createOreMask(oreFractions: readonly number[]): DataTexture {
  const getOreFraction = createCellCurve(oreFractions);
  const pixels = new Uint32Array(MASK_WIDTH * MASK_HEIGHT);
  const opaquePixel = packGray(1);
  for (let column = 0; column < MASK_WIDTH; column += 1) {
    const oreRowCount = MASK_HEIGHT * getOreFraction((column + 0.5) / MASK_WIDTH);
    for (let row = 0; row < oreRowCount; row += 1) {
      pixels[row * MASK_WIDTH + column] = row + 1 <= oreRowCount ? opaquePixel : packGray(oreRowCount - row);
    }
  }
  const texture = createTexture(pixels, MASK_WIDTH);
  texture.channel = 1;
  return texture;
}
