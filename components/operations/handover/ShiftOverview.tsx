import Drill from 'lucide-react-native/icons/drill';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import Siren from 'lucide-react-native/icons/siren';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { Card, Divider, ListCard } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figures';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { formatDateTime, formatTime } from '@/lib/display/formatDate';
import { formatQuantity } from '@/lib/display/formatNumber';
import { describeProgress, listIncidentSteps } from '@/lib/features/operations/action-plans/incidents';
import { summarizeThermalState } from '@/lib/features/operations/analyses/thermalAdvice';
import { buildCastTimeline } from '@/lib/features/operations/handover/buildCastTimeline';
import { listQualityFigures } from '@/lib/features/operations/handover/shiftLog';
import { listCastTotals, type ShiftSummary } from '@/lib/features/operations/handover/summarizeShift';
import { summarizeLevel } from '@/lib/features/operations/hearth/hearthFigures';

export function ShiftOverview({ summary }: { summary: ShiftSummary }): ReactElement {
  const qualityFigures = listQualityFigures(summary);
  const { hearth, thermal, tuyeres, tapholes, incidents, records, asOfMs } = summary;
  return (
    <>
      <Card>
        <FigureRow figures={listCastTotals(summary)} />
        <Divider />
        <Chart buildDrawing={(width) => buildCastTimeline(summary, width)} />
        {qualityFigures.length > 0 && (
          <>
            <Divider />
            <FigureRow figures={qualityFigures} />
          </>
        )}
      </Card>
      <Section title={`At ${formatTime(asOfMs)}`}>
        <ListCard>
          <ListRow
            icon={Gauge}
            title="Hearth"
            subtitle={summarizeLevel(hearth)}
            trailing={<StatusChip {...hearth.statusLabel} />}
          />
          <ListRow
            icon={Thermometer}
            title="Thermal state"
            subtitle={summarizeThermalState(thermal) ?? undefined}
            trailing={<StatusChip {...thermal.statusLabel} />}
          />
          <ListRow
            icon={Eye}
            title="Tuyeres"
            subtitle={tuyeres.lastEntryMs === null ? undefined : formatDateTime(tuyeres.lastEntryMs)}
            trailing={<StatusChip {...tuyeres.statusLabel} />}
          />
          {tapholes.map(({ tone, label }, index) => {
            const check = records.latestTapholeLogs[index].at(0);
            return (
              <ListRow
                key={index}
                icon={Drill}
                title={`Taphole ${index + 1}`}
                subtitle={check && formatQuantity(check.lengthM, 2, 'm')}
                trailing={<StatusChip tone={tone} label={label} />}
              />
            );
          })}
          {incidents.map(({ id, title, closedAt, ...progress }) => (
            <ListRow
              key={id}
              icon={Siren}
              title={title}
              subtitle={describeProgress(listIncidentSteps(progress))}
              trailing={
                closedAt ? (
                  <StatusChip tone="neutral" label="Closed" />
                ) : (
                  <StatusChip tone="red" label="Open" />
                )
              }
            />
          ))}
          {incidents.length === 0 && <ListRow icon={Siren} title="Incidents" subtitle="None recorded" />}
        </ListCard>
      </Section>
    </>
  );
}
