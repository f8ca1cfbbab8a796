import { DEFAULT_REGION, setDisplaySettings } from '@/lib/display/displaySettings';
import { createPresetSystems } from '@/lib/display/units';

export function createUnits(system, scfTemperatureF = 60) {
  return { systems: createPresetSystems(system), scfTemperatureF };
}

/** Makes the formatter use the preset `system` until the current test ends. */
export function selectUnits(system, region = {}) {
  setDisplaySettings({ ...createUnits(system), ...DEFAULT_REGION, ...region });
}

afterEach(() => selectUnits('si'));
