import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import OctagonPause from 'lucide-react-native/icons/octagon-pause';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Wind from 'lucide-react-native/icons/wind';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';

export const CORRECTION_ICONS: Record<CorrectionKind, LucideIcon> = {
  coldFurnace: ThermometerSnowflake,
  hotFurnace: ThermometerSun,
  wetMaterial: Droplets,
  injectionLoss: Flame,
  oxygenLoss: Wind,
  shortStop: OctagonPause,
};
