import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { CurrentLeakNotice } from '@/components/operations/days/LeakNotice';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
export function RecordTools({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const openTool = (toolPath: string): void => router.push(`/furnace/${furnace.id}/${toolPath}`);
  return (
    <Section title="Records">
      <CurrentLeakNotice furnace={furnace} />
      <ListCard>
        <ListRow
          icon={NotebookPen}
          title="Day record"
          subtitle="Output, fuel, blast and top gas"
          onPress={() => openTool('day')}
        />
        <ListRow
          icon={FileText}
          title="Daily report"
          subtitle="The day and the month, as PDF or text"
          onPress={() => openTool('daily-report')}
        />
        <ListRow
          icon={ChartLine}
          title="Trends"
          subtitle="Any figure over time, or against another"
          onPress={() => openTool('trends')}
        />
        <ListRow
          icon={Target}
          title="Days and targets"
          subtitle="Each day of the month, and its plan"
          onPress={() => openTool('days')}
        />
      </ListCard>
    </Section>
  );
}
