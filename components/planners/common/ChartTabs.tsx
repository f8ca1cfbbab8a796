import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { SegmentedControl } from '@/components/ui/Choices';
import type { PlanChart } from '@/lib/features/planners/common/planCharts';

/** Shows one chart at a time. `listCharts` runs in this component's render, which a parent can defer. */
export function ChartTabs({ listCharts }: { listCharts: () => readonly PlanChart[] }): ReactElement {
  const charts = listCharts();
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
