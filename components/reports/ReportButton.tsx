import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useInvalidFieldLabels } from '@/components/forms/FormScope';
import { IconButton } from '@/components/ui/Button';
import type { Report } from '@/lib/reports/report';
import { useReportPreview } from './ReportProvider';

/** The header button that opens a report. `buildReport` is null while the screen has no result. */
export function ReportButton({ buildReport }: { buildReport: (() => Report) | null }): ReactElement {
  const { openReport } = useReportPreview();
  const hasInvalidField = useInvalidFieldLabels().length > 0;
  return (
    <IconButton
      label="Report"
      icon={Share}
      isDisabled={!buildReport || hasInvalidField}
      onPress={() => buildReport && openReport(buildReport())}
    />
  );
}
