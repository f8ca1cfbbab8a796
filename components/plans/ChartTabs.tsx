import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { SegmentedControl } from '@/components/ui/Choices';
import type { PlanChart } from '@/lib/features/plans/planCharts';

/** Shows one of `charts` at a time. */
export function ChartTabs({ charts }: { charts: readonly PlanChart[] }): ReactElement {
  const [selectedLabel, setSelectedLabel] = useState(charts[0].label);
  const chart = charts.find(({ label }) => label === selectedLabel) ?? charts[0];
  return (
    <>
      {charts.length > 1 && (
        <SegmentedControl
          label="Chart"
          choices={charts.map(({ label }) => ({ label, value: label }))}
          value={chart.label}
          onChange={setSelectedLabel}
        />
      )}
      <Chart buildDrawing={chart.buildDrawing} />
    </>
  );
}
