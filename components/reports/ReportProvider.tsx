import { router } from 'expo-router';
import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useRequiredContext } from '@/components/ui/useRequiredContext';
import type { Report } from '@/lib/reports/report';

export interface OpenedReport {
  report: Report;
  createdAt: Date;
}

interface ReportPreview {
  openedReport: OpenedReport | null;
  /** Opens the preview route on `report`, which is a snapshot of what the calling screen shows. */
  openReport: (report: Report) => void;
}

const ReportContext = createContext<ReportPreview | null>(null);

export function useReportPreview(): ReportPreview {
  return useRequiredContext(ReportContext, 'ReportProvider');
}

export function ReportProvider({ children }: PropsWithChildren): ReactElement {
  const [openedReport, setOpenedReport] = useState<OpenedReport | null>(null);

  function openReport(report: Report): void {
    setOpenedReport({ report, createdAt: new Date() });
    router.push('/report');
  }

  return <ReportContext value={{ openedReport, openReport }}>{children}</ReportContext>;
}
