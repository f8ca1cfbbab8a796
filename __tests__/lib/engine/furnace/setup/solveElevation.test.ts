import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { estimateFurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { calculateVolumeBelow, solveElevation } from '@/lib/engine/furnace/setup/furnaceGeometry';

const PROFILE = estimateFurnaceProfile(2200);

it('inverts calculateVolumeBelow', () => {
  fc.assert(
    fc.property(fc.nat(2200), (volumeM3) => {
      expect(calculateVolumeBelow(PROFILE, solveElevation(PROFILE, volumeM3))).toBeCloseTo(volumeM3, 6);
    }),
    PROPERTY_OPTIONS,
  );
});

it('places a negative volume in the sump', () => {
  expect(solveElevation({ ...PROFILE, hearthDiameterM: 10 }, -78.54)).toBeCloseTo(-1, 4);
});
