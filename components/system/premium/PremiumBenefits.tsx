import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import FileInput from 'lucide-react-native/icons/file-input';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

const BENEFITS = [
  {
    icon: TrendingUp,
    title: 'Blow-in and blow-down plans',
    subtitle: 'Burden, hourly timeline and checklists',
  },
  { icon: ChartGantt, title: 'Projects and repairs', subtitle: 'Capacity, land, budget and schedule' },
  { icon: FileInput, title: 'Import', subtitle: 'Analyses from Excel, PDF and Word' },
  { icon: MegaphoneOff, title: 'No ads', subtitle: 'Home shows only your work' },
];

export function PremiumBenefits(): ReactElement {
  return (
    <ListCard>
      {BENEFITS.map((benefit) => (
        <ListRow key={benefit.title} iconTone="info" {...benefit} />
      ))}
    </ListCard>
  );
}
