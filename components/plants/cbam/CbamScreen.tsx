import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { SubmitButton } from '@/components/forms/FormScope';
import { ResultGate } from '@/components/forms/ResultGate';
import { useShareSpreadsheet } from '@/components/import/useShareSpreadsheet';
import type { CarbonCaseProps } from '@/components/plants/carbon/CarbonCaseRoute';
import { LinkedUpdateNotice } from '@/components/plants/carbon/LinkedUpdateNotice';
import { useCarbonEditor } from '@/components/plants/carbon/useCarbonEditor';
import { useReportPreview } from '@/components/reports/ReportProvider';
import { SegmentedControl } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { getKeys } from '@/lib/core/records';
import { formatInSi } from '@/lib/display/displaySettings';
import { PLANTS_BY_GOOD, type CbamGoodKey } from '@/lib/engine/plants/carbon/calculateCbamGoods';
import {
  buildWorkingPaperReport,
  buildWorkingPaperSpreadsheet,
} from '@/lib/features/plants/cbam/buildWorkingPaper';
import { listCbamFigures, WORKING_PAPER_NOTE } from '@/lib/features/plants/cbam/cbamTables';
import { CBAM_GOODS, evaluateCbam } from '@/lib/features/plants/cbam/evaluateCbam';
import { CbamFields } from './CbamFields';
import { CbamCard, CbamDetails } from './CbamResults';

export function CbamScreen(props: CarbonCaseProps): ReactElement {
  const editor = useCarbonEditor(props.carbonCase);
  const { openReport } = useReportPreview();
  const { shareSpreadsheet, isSharing } = useShareSpreadsheet();
  const { plants } = editor.site;
  const [goodKey, setGoodKey] = useState<CbamGoodKey>(plants.bf ? 'pigIron' : 'sinteredOre');
  const headerProps = { title: 'EU CBAM', subtitle: `${editor.carbonCase.name} · ${editor.carbonCase.year}` };

  const outcome = evaluateCbam(editor, goodKey);
  if (!outcome.isOk) {
    return (
      <Screen {...headerProps}>
        <Notice tone="red" title="No result" text={outcome.error} />
      </Screen>
    );
  }

  const evaluation = outcome.value;
  const goodChoices = getKeys(CBAM_GOODS)
    .filter((key) => PLANTS_BY_GOOD[key].some((plant) => plants[plant]))
    .map((key) => ({ value: key, label: CBAM_GOODS[key].label }));
  return (
    <Screen
      {...headerProps}
      contentKey={goodKey}
      summary={listCbamFigures(evaluation)}
      toolbar={
        goodChoices.length > 1 && (
          <SegmentedControl label="Good" choices={goodChoices} value={goodKey} onChange={setGoodKey} />
        )
      }
      footer={
        <>
          <SubmitButton
            label="Spreadsheet"
            accessibilityLabel="Working paper spreadsheet"
            icon={FileSpreadsheet}
            variant="secondary"
            shouldFill
            isBusy={isSharing}
            onPress={() =>
              shareSpreadsheet(formatInSi(() => buildWorkingPaperSpreadsheet(editor, evaluation)))
            }
          />
          <SubmitButton
            label="PDF"
            accessibilityLabel="Working paper PDF"
            icon={FileText}
            shouldFill
            onPress={() => openReport(formatInSi(() => buildWorkingPaperReport(editor, evaluation)))}
          />
        </>
      }
    >
      <ResultPane>
        <LinkedUpdateNotice editor={editor} />
        <ResultGate>
          <CbamCard editor={editor} evaluation={evaluation} />
          {evaluation.advice.map((advice) => (
            <Notice key={advice.text} {...advice} />
          ))}
        </ResultGate>
      </ResultPane>
      <CbamFields editor={editor} good={evaluation.good} />
      <ResultPane>
        <ResultGate isSecondary>
          <CbamDetails editor={editor} evaluation={evaluation} />
        </ResultGate>
      </ResultPane>
      <Notice tone="neutral" text={WORKING_PAPER_NOTE} />
    </Screen>
  );
}
