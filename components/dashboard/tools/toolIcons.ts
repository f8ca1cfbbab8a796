import type { LucideIcon } from 'lucide-react-native';
import BookMarked from 'lucide-react-native/icons/book-marked';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Coins from 'lucide-react-native/icons/coins';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Drill from 'lucide-react-native/icons/drill';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import FileInput from 'lucide-react-native/icons/file-input';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Layers from 'lucide-react-native/icons/layers';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Radar from 'lucide-react-native/icons/radar';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import Target from 'lucide-react-native/icons/target';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wind from 'lucide-react-native/icons/wind';
import type { ToolId } from '@/lib/features/dashboard/tools/toolCatalog';

export const TOOL_ICONS: Record<ToolId, LucideIcon> = {
  hearth: Gauge,
  casts: Timer,
  thermal: Thermometer,
  corrections: Scale,
  delays: CirclePause,
  tuyeres: Eye,
  tapholes: Drill,
  cooling: Droplets,
  wear: BrickWall,
  handover: Send,
  day: NotebookPen,
  dailyReport: FileText,
  trends: ChartLine,
  days: Target,
  comparison: GitCompareArrows,
  logImport: FileInput,
  burden: Layers,
  blast: Flame,
  flux: FlaskConical,
  leastCost: Coins,
  charging: Radar,
  permeability: Wind,
  interior: Cylinder,
  stock: PackageOpen,
  blowIn: TrendingUp,
  blowDown: TrendingDown,
  recipes: BookMarked,
};
