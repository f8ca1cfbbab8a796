import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Droplet from 'lucide-react-native/icons/droplet';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { TuyereObservation } from '@/lib/engine/operations/tuyeres/classifyTuyeres';

/** The icon of each observation. They match the marks of the plan view. */
export const OBSERVATION_ICONS: Record<TuyereObservation, LucideIcon> = {
  bright: Check,
  dark: CircleDot,
  blocked: X,
  flooded: EqualApproximately,
  leaking: Droplet,
  plugged: Minus,
};
