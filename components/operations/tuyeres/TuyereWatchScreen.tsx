import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { Fragment, useState, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { ActionPlanLinks } from '@/components/operations/action-plans/ActionPlanRow';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Button, TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureView } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { useToast } from '@/components/ui/ToastProvider';
import { useContainerWidth } from '@/components/ui/useContainerWidth';
import { useNow } from '@/components/ui/useNow';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import { formatAge } from '@/lib/display/clockTime';
import { formatCount } from '@/lib/display/formatNumber';
import { OBSERVATION_LABELS, type TuyereEvaluation } from '@/lib/features/operations/tuyeres/evaluateTuyeres';
import { listTuyereAdvice } from '@/lib/features/operations/tuyeres/tuyereAdvice';
import { createBrightRound, listRoundTuyeres } from '@/lib/features/operations/tuyeres/tuyereRound';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord } from '@/lib/storage/records';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { addTuyereRound, TUYERE_ROUNDS_TABLE } from '@/lib/storage/tables/operations/tuyereRounds';
import { TileGrid, ToneTile } from './ToneTile';
import { TuyerePlanView } from './TuyerePlanView';
import { TuyereSheet } from './TuyereSheet';
import { useTuyereEvaluation } from './useTuyereEvaluation';

const TITLE = 'Tuyere watch';
/** The container width at which five tiles in a row are still 64 dp wide. */
const MIN_FIVE_COLUMN_WIDTH = 376;

function TuyereWatch({
  furnace,
  evaluation,
}: {
  furnace: Furnace;
  evaluation: TuyereEvaluation;
}): ReactElement {
  const { tuyeres, statusLabel, lastEntryMs } = evaluation;
  const nowMs = useNow();
  const width = useContainerWidth();
  const writeDatabase = useDatabaseWrite();
  const showToast = useToast();
  const [selectedTuyereNo, setSelectedTuyereNo] = useState<number | null>(null);
  const roundCount = listRoundTuyeres(tuyeres).length;
  useStatusFeedback(statusLabel.tone === 'neutral' || statusLabel.tone === 'info' ? null : statusLabel.tone);

  async function recordBrightRound(): Promise<void> {
    const round = createBrightRound(furnace.id, tuyeres);
    const deleteRound = (connection: SqlConnection): Promise<void> =>
      deleteRecord(connection, TUYERE_ROUNDS_TABLE, round.id);
    if (!(await writeDatabase((connection) => addTuyereRound(connection, round)))) return;
    showToast({
      text: `${formatCount(roundCount, 'tuyere')} marked bright`,
      action: { label: 'Undo', onPress: () => void writeDatabase(deleteRound, 'undo') },
    });
  }

  function openHistory(tuyereNo?: number): void {
    setSelectedTuyereNo(null);
    router.push({ pathname: `/furnace/${furnace.id}/tuyeres/history`, params: tuyereNo ? { tuyereNo } : {} });
  }

  return (
    <Screen
      title={TITLE}
      subtitle={furnace.name}
      footer={
        <Button
          label={roundCount === tuyeres.length ? 'All bright' : 'All others bright'}
          icon={CheckCheck}
          size="large"
          shouldFill
          isDisabled={roundCount === 0}
          onPress={() => void recordBrightRound()}
        />
      }
    >
      <ResultPane>
        <Card>
          <Row gap="sm" align="flex-start" justify="space-between" shouldWrap>
            <FigureView
              label="Last observation"
              value={lastEntryMs === null ? 'None yet' : formatAge(lastEntryMs, nowMs)}
              size="title"
            />
            <StatusChip {...statusLabel} subject="Tuyeres" />
          </Row>
          <TuyerePlanView tuyeres={tuyeres} onSelect={setSelectedTuyereNo} />
          <AppText variant="caption" color="textSecondary" align="center">
            {roundCount === tuyeres.length
              ? 'Mark all bright, then tap the exceptions.'
              : 'A round leaves every marked tuyere as it is. Tap one to clear it.'}
          </AppText>
        </Card>
      </ResultPane>
      {listTuyereAdvice(evaluation).map(({ observation, tone, title, text, actionPlanIds }) => (
        <Fragment key={observation}>
          <Notice tone={tone} title={title} text={text} />
          {actionPlanIds.length > 0 && (
            <ActionPlanLinks
              actionPlanIds={actionPlanIds}
              furnaceId={furnace.id}
              subtitle="Open the action plan"
            />
          )}
        </Fragment>
      ))}
      <Section title="Tuyeres" trailing={<TextButton label="History" onPress={openHistory} />}>
        <TileGrid>
          {tuyeres.map(({ tuyereNo, observation, tone }) => (
            <ToneTile
              key={tuyereNo}
              label={String(tuyereNo)}
              caption={observation ? OBSERVATION_LABELS[observation] : undefined}
              accessibilityLabel={`Tuyere ${tuyereNo}: ${observation ?? 'unchecked'}`}
              tone={tone}
              columnCount={width < MIN_FIVE_COLUMN_WIDTH ? 4 : 5}
              onPress={() => setSelectedTuyereNo(tuyereNo)}
            />
          ))}
        </TileGrid>
      </Section>
      {selectedTuyereNo !== null && (
        <TuyereSheet
          furnaceId={furnace.id}
          tuyeres={tuyeres}
          initialTuyereNo={selectedTuyereNo}
          onOpenHistory={openHistory}
          onClose={() => setSelectedTuyereNo(null)}
        />
      )}
    </Screen>
  );
}

export function TuyereWatchScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const query = useTuyereEvaluation(furnace);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(evaluation) => <TuyereWatch furnace={furnace} evaluation={evaluation} />}
    </QueryScreen>
  );
}
