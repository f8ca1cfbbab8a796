import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { calculateVolumeBelow } from '@/lib/engine/furnace/setup/furnaceGeometry';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { findProfileConflict } from '@/lib/features/furnace/setup/findProfileConflict';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import {
  describeFurnace,
  getFurnaceDefaults,
  resolveFurnaceProfile,
} from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { validateInputValue } from '@/lib/inputs/validateInput';

const volumeArbitrary = fc.integer({ min: 100, max: 7000 });
const resolveProfile = (fields) => resolveFurnaceProfile(createFurnace(fields));

it('derives the inner volume from the working volume', () => {
  expect(resolveProfile({ workingVolumeM3: 3400 }).innerVolumeM3).toBe(4000);
});

it('estimates a 13.38 m hearth at 4,000 m³', () => {
  expect(resolveProfile({ innerVolumeM3: 4000 }).hearthDiameterM).toBe(13.38);
});

it('preserves the inner volume when a dimension is entered', () => {
  expect(
    calculateVolumeBelow(resolveProfile({ innerVolumeM3: 2200, hearthDiameterM: 11.5 }), Infinity),
  ).toBeCloseTo(2200, 6);
});

it('returns a consistent default profile for every allowed volume', () => {
  fc.assert(
    fc.property(volumeArbitrary, (innerVolumeM3) => {
      expect(findProfileConflict(resolveProfile({ innerVolumeM3 }))).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([100, 2200, 7000])('returns defaults inside their input ranges at %d m³', (innerVolumeM3) => {
  const defaults = Object.entries(getFurnaceDefaults(createFurnace({ innerVolumeM3 })));

  expect(defaults.filter(([key, value]) => !validateInputValue(FURNACE_INPUTS[key], value).isOk)).toEqual([]);
});

it.each([
  [{ innerVolumeM3: 450, hearthDiameterM: 14 }, /no room for the stack/],
  [{ innerVolumeM3: 2000, workingVolumeM3: 2200 }, /smaller than the inner volume/],
  [{ hearthHeightM: 3, tapholeToTuyereM: 4 }, /cannot exceed the hearth height/],
  [{ hearthDiameterM: 11, bellyDiameterM: 10 }, /at least as wide/],
])('reports the conflict in %j', (fields, expectedMessage) => {
  expect(findProfileConflict(resolveProfile(fields))).toMatch(expectedMessage);
});

it('rejects a working volume of 180 m³ in an inner volume of 1,750', () => {
  expect(
    findProfileConflict(resolveFurnaceProfile(createFurnace({ workingVolumeM3: 180, innerVolumeM3: 1750 }))),
  ).toMatch(/about 85/);
});

it('marks the volume of a furnace that has none as assumed', () => {
  expect(describeFurnace(createFurnace())).toMatch(/^2,200\sm³ assumed/);
});
