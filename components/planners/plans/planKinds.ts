import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

export const PLAN_KINDS = {
  blowIn: {
    icon: TrendingUp,
    title: 'Blow-in planner',
    summary: 'Filling, timeline and first cast',
    createLabel: 'New blow-in plan',
    emptyTitle: 'Plan a blow-in',
    emptyMessage:
      'Eight steps turn this furnace and its materials into a filling, an hour-by-hour timeline and a forecast of the first cast.',
  },
  blowDown: {
    icon: TrendingDown,
    title: 'Blow-down planner',
    summary: 'Relines, repairs, stops and banking',
    createLabel: 'New blow-down plan',
    emptyTitle: 'Plan a blow-down or stop',
    emptyMessage:
      'Five steps give the burden, the hour-by-hour timeline and the last casts, for anything from a tuyere change to a reline.',
  },
};
