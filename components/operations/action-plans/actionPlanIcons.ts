import type { LucideIcon } from 'lucide-react-native';
import AirVent from 'lucide-react-native/icons/air-vent';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Bomb from 'lucide-react-native/icons/bomb';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Cog from 'lucide-react-native/icons/cog';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Drill from 'lucide-react-native/icons/drill';
import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Fuel from 'lucide-react-native/icons/fuel';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import Heater from 'lucide-react-native/icons/heater';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Power from 'lucide-react-native/icons/power';
import Radar from 'lucide-react-native/icons/radar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Siren from 'lucide-react-native/icons/siren';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import TrainTrack from 'lucide-react-native/icons/train-track';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ActionPlanId } from '@/lib/features/operations/action-plans/actionPlan';

const ACTION_PLAN_ICONS: Record<ActionPlanId, LucideIcon> = {
  'emergency-blast-off': Power,
  'gas-leak': Wind,
  'power-failure': ZapOff,
  'blower-trip': Fan,
  'tuyere-water-leak': Droplet,
  'tuyere-burn-through': Flame,
  'cooling-water-failure': DropletOff,
  'stave-leak': Droplets,
  'hearth-breakout': Siren,
  'hearth-hot-spot': ThermometerSun,
  'taphole-will-not-open': Lock,
  'taphole-will-not-close': LockOpen,
  'cooling-furnace': ThermometerSnowflake,
  'chilled-hearth': Snowflake,
  hanging: CirclePause,
  slip: ArrowDownToLine,
  channelling: ChevronsUp,
  scaffold: BrickWall,
  'high-top-temperature': Thermometer,
  'stockline-probe-failure': Radar,
  'top-gear-failure': Cog,
  'stockhouse-stoppage': Warehouse,
  'ladle-shortage': TrainTrack,
  'cast-house-flooding': CloudRain,
  'water-in-ladle': Bomb,
  'blocked-tuyere': CircleSlash,
  'poor-coke': CloudDrizzle,
  'planned-stop': CircleStop,
  restart: RotateCw,
  'coal-injection-loss': Fuel,
  'oxygen-loss': CircleGauge,
  'hot-furnace': FlameKindling,
  'high-sulphur': FlaskConical,
  'gas-cleaning-trip': FunnelX,
  'bleeder-open': ArrowUpFromLine,
  'stove-valve-failure': CircleDotDashed,
  'stove-overheating': Heater,
  'instrument-air-loss': AirVent,
  'nitrogen-loss': Cylinder,
  'control-system-failure': MonitorX,
  'gun-or-drill-failure': Drill,
  'granulation-failure': ShowerHead,
  'shell-hot-spot': ScanEye,
  'tuyere-change': Wrench,
};

/** Returns the icon of a built-in plan, or the one for the plant's own plans. */
export function getActionPlanIcon(planId: string): LucideIcon {
  const icons: Partial<Record<string, LucideIcon>> = ACTION_PLAN_ICONS;
  return icons[planId] ?? NotebookPen;
}
