import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/components/ui/ServicesContext';
import { useToast } from '@/components/ui/ToastProvider';
import {
  SPREADSHEET_MIME_TYPE,
  writeSpreadsheet,
  type SpreadsheetSheet,
} from '@/lib/import/writeSpreadsheet';
import { createFileName } from '@/lib/reports/report';

interface Spreadsheet {
  /** The start of the file name. */
  title: string;
  sheets: readonly SpreadsheetSheet[];
}

interface SpreadsheetSharing {
  shareSpreadsheet: (spreadsheet: Spreadsheet) => void;
  isSharing: boolean;
}

/** Writes an xlsx file and opens the share sheet on it. A failure shows a toast. */
export function useShareSpreadsheet(): SpreadsheetSharing {
  const { files } = useServices();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    async mutationFn({ title, sheets }: Spreadsheet) {
      const fileName = createFileName(title, new Date(), 'xlsx');
      const bytes = await writeSpreadsheet(sheets);
      await files.shareFile(await files.createFile(fileName, SPREADSHEET_MIME_TYPE, bytes));
    },
    onError: () => showToast({ text: 'The spreadsheet could not be shared. Try again.' }),
  });
  return { shareSpreadsheet: mutate, isSharing: isPending };
}
