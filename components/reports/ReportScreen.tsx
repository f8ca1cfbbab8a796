import { useMutation, useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/components/ui/ServicesContext';
import { useToast } from '@/components/ui/ToastProvider';
import { renderReportHtml } from '@/lib/reports/renderReportHtml';
import { createFileName } from '@/lib/reports/report';
import type { LocalFile } from '@/lib/services/deviceServices';
import { useReportPreview, type OpenedReport } from './ReportProvider';

const TITLE = 'Report';

function ReportActions({ pdf }: { pdf: LocalFile }): ReactElement {
  const { files, print } = useServices();
  const showToast = useToast();
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: (file: LocalFile) => Promise<void>) => action(pdf),
    onError: () => showToast({ text: 'That did not work. Try again, or choose another destination.' }),
  });

  async function savePdf(file: LocalFile): Promise<void> {
    if (await files.saveFile(file)) showToast({ text: 'Report saved' });
  }

  const commonProps = { shouldFill: true, isDisabled: isPending };
  return (
    <>
      <Button
        {...commonProps}
        label="Save"
        icon={Download}
        variant="secondary"
        onPress={() => runAction(savePdf)}
      />
      <Button
        {...commonProps}
        label="Print"
        icon={Printer}
        variant="secondary"
        onPress={() => runAction(print.printPdf)}
      />
      <Button {...commonProps} label="Share" icon={Share} onPress={() => runAction(files.shareFile)} />
    </>
  );
}

function PdfPreview({ pdf }: { pdf: LocalFile }): ReactElement {
  const { PdfView } = useServices().print;
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed)
    return (
      <EmptyState
        icon={FileText}
        title="No preview on this phone"
        message="The PDF is ready. You can still share, save or print it."
      />
    );
  return <PdfView file={pdf} onError={() => setHasFailed(true)} />;
}

function OpenedReportScreen({ report, createdAt }: OpenedReport): ReactElement {
  const { print } = useServices();
  const fileName = createFileName(`${report.title} ${report.subject}`, createdAt, 'pdf');
  const {
    data: pdf,
    isError,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['reportPdf', fileName, createdAt],
    queryFn: () => print.createPdf(fileName, renderReportHtml(report, createdAt)),
  });

  return (
    <Screen
      title={TITLE}
      subtitle={report.title}
      isScrollable={isError}
      footer={pdf && <ReportActions pdf={pdf} />}
    >
      {isPending && <LoadingState message="Preparing the PDF" />}
      {isError && (
        <EmptyState
          icon={FileX}
          tone="red"
          title="The PDF could not be made"
          message="Free some storage on this phone, then try again."
        >
          <Button label="Try again" onPress={() => void refetch()} />
        </EmptyState>
      )}
      {pdf && <PdfPreview pdf={pdf} />}
    </Screen>
  );
}

/** Previews, shares, saves and prints one PDF of the opened report. */
export function ReportScreen(): ReactElement {
  const { openedReport } = useReportPreview();
  if (openedReport) return <OpenedReportScreen {...openedReport} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={FileText}
        title="No report is open"
        message="Open a tool and tap the share icon at the top to make its report."
      />
    </Screen>
  );
}
