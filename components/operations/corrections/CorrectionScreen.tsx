import BookOpen from 'lucide-react-native/icons/book-open';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chart } from '@/components/charts/DrawingView';
import { SubmitButton } from '@/components/forms/FormScope';
import { ResultGate } from '@/components/forms/ResultGate';
import { useUndoableWrite } from '@/components/forms/useUndoableWrite';
import { navigateBack } from '@/components/navigation/navigateBack';
import { openActionPlan } from '@/components/navigation/openActionPlan';
import { ActionPlanLinks } from '@/components/operations/action-plans/ActionPlanRow';
import { ReportButton } from '@/components/reports/ReportButton';
import { useShareText } from '@/components/reports/useShareText';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { CORRECTION_LABELS } from '@/lib/features/operations/action-plans/planLabels';
import { buildCorrectionReport } from '@/lib/features/operations/corrections/buildCorrectionReport';
import { buildDescentDrawing } from '@/lib/features/operations/corrections/buildDescentDrawing';
import type { CorrectionContext } from '@/lib/features/operations/corrections/correctionContext';
import {
  buildOrderHeadline,
  formatCorrectionInstruction,
  resolveCorrectionOrder,
  type CorrectionOrder,
} from '@/lib/features/operations/corrections/correctionInstruction';
import { answerCorrection, CORRECTION_KINDS } from '@/lib/features/operations/corrections/correctionKinds';
import { isOutageKind } from '@/lib/features/operations/corrections/correctionLog';
import { listEarlierCorrections } from '@/lib/features/operations/corrections/earlierCorrections';
import type { CorrectionRequest } from '@/lib/features/operations/corrections/proposal';
import { captureCorrection, saveCorrection } from '@/lib/features/operations/corrections/saveCorrection';
import { createId } from '@/lib/storage/createId';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import type { Correction } from '@/lib/storage/tables/operations/corrections';
import { AnswerCard } from './AnswerCard';
import { CoefficientSheet } from './CoefficientSheet';
import { CorrectionSheet } from './CorrectionSheet';
import { ReminderNotice } from './ReminderNotice';
import { RequestFields } from './RequestFields';

/** The window width below which the drawing would push the inputs off the screen. */
const MIN_INLINE_DRAWING_WIDTH = 360;

/** Calculates the correction of one `kind`, and applies it. */
export function CorrectionScreen({
  context,
  kind,
}: {
  context: CorrectionContext;
  kind: CorrectionKind;
}): ReactElement {
  const { furnaceBurden, log, nowMs } = context;
  const { furnace } = furnaceBurden;
  const writeWithUndo = useUndoableWrite();
  const shareText = useShareText();
  const { width: windowWidth } = useWindowDimensions();
  const [request, setRequest] = useState<CorrectionRequest>({ kind });
  const [sheet, setSheet] = useState<Correction | 'coefficients' | null>(null);

  const answer = answerCorrection(context, request);
  const proposal = answer.outcome.isOk ? answer.outcome.value : null;
  const order = proposal && resolveCorrectionOrder(proposal.correction, log, nowMs);
  const earlier = listEarlierCorrections(context.tracks, answer.request, nowMs);
  const isSecond = earlier.some(({ isSameCause }) => isSameCause);
  const isPlanOnly = !answer.outcome.isOk && answer.outcome.error.tone === 'red' && kind === 'coldFurnace';
  const { actionPlanId } = CORRECTION_KINDS[kind];
  const isDrawingInline = !isOutageKind(kind) && windowWidth >= MIN_INLINE_DRAWING_WIDTH;
  const closeSheet = (): void => setSheet(null);

  async function applyOrder(appliedOrder: CorrectionOrder): Promise<void> {
    const correction = { ...appliedOrder.track.correction, id: createId() };
    const isStored = await writeWithUndo((connection) => saveCorrection(connection, correction), {
      text: correction.isLasting ? 'Correction recorded, and the burden updated' : 'Correction recorded',
      capture: captureCorrection(correction),
    });
    if (!isStored) return;
    navigateBack();
    shareText(formatCorrectionInstruction(appliedOrder, furnace.name, nowMs));
  }

  const renderEarlier = (isSame: boolean): ReactElement[] =>
    earlier
      .filter(({ isSameCause }) => isSameCause === isSame)
      .map(({ correction, tone, title, text }) => (
        <Notice
          key={correction.id}
          tone={tone}
          title={title}
          text={text}
          action={{ label: 'Open it', onPress: () => setSheet(correction) }}
        />
      ));
  const drawing = !isPlanOnly && (
    <Chart buildDrawing={(width) => buildDescentDrawing(context, order && order.track, width)} />
  );

  return (
    <Screen
      title={CORRECTION_LABELS[kind]}
      subtitle={`${furnace.name} · correction`}
      summary={order ? [buildOrderHeadline(order)] : undefined}
      actions={
        <ReportButton
          buildReport={proposal && order && (() => buildCorrectionReport(context, proposal, order))}
        />
      }
      footer={
        isPlanOnly ? (
          <Button
            label="Open the action plan"
            icon={BookOpen}
            shouldFill
            onPress={() => openActionPlan(actionPlanId, furnace.id)}
          />
        ) : (
          <SubmitButton
            label={isSecond ? 'Apply another and send' : 'Apply and send to stockhouse'}
            shouldFill
            isDisabled={!order}
            onPress={() => order && void applyOrder(order)}
          />
        )
      }
    >
      <ResultPane>
        {renderEarlier(true)}
        <ResultGate>
          <AnswerCard context={context} answer={answer} order={order}>
            {isDrawingInline && drawing}
          </AnswerCard>
        </ResultGate>
      </ResultPane>
      <RequestFields
        context={context}
        answer={answer}
        onChange={(patch) => setRequest((current) => ({ ...current, ...patch }))}
        onInputChange={(key, value) =>
          setRequest((current) => ({ ...current, inputs: { ...current.inputs, [key]: value } }))
        }
      />
      {proposal?.advice.map((advice) => (
        <Notice key={advice.text} {...advice} />
      ))}
      {renderEarlier(false)}
      {!isDrawingInline && drawing && <Card>{drawing}</Card>}
      {proposal && !proposal.correction.isLasting && !furnace.isSample && <ReminderNotice />}

      {kind !== 'wetMaterial' && (
        <ListCard>
          <ListRow
            icon={SlidersHorizontal}
            title="Coefficients"
            subtitle="Your plant’s targets and steps"
            onPress={() => setSheet('coefficients')}
          />
        </ListCard>
      )}
      <Section title="Action plan">
        <ActionPlanLinks actionPlanIds={[actionPlanId]} furnaceId={furnace.id} />
      </Section>
      {sheet === 'coefficients' && <CoefficientSheet context={context} onClose={closeSheet} />}
      {sheet !== null && sheet !== 'coefficients' && (
        <CorrectionSheet correction={sheet} furnaceName={furnace.name} onClose={closeSheet} />
      )}
    </Screen>
  );
}
