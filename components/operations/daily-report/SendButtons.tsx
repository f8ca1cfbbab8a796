import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useReportPreview } from '@/components/reports/ReportProvider';
import { useShareText } from '@/components/reports/useShareText';
import { Button } from '@/components/ui/Button';
import type { Report } from '@/lib/reports/report';

interface SendButtonsProps {
  renderText: () => string;
  buildReport: () => Report;
}

/** The footer of a report that is sent as a message or as a PDF. */
export function SendButtons({ renderText, buildReport }: SendButtonsProps): ReactElement {
  const { openReport } = useReportPreview();
  const shareText = useShareText();
  return (
    <>
      <Button
        label="Send text"
        icon={MessageSquareText}
        variant="secondary"
        shouldFill
        onPress={() => shareText(renderText())}
      />
      <Button label="Open PDF" icon={FileText} shouldFill onPress={() => openReport(buildReport())} />
    </>
  );
}
