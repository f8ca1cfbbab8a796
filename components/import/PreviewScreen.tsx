import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { navigateBack } from '@/components/navigation/navigateBack';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/components/ui/ServicesContext';
import { useToast } from '@/components/ui/ToastProvider';
import { VirtualList } from '@/components/ui/VirtualList';
import { formatCount, formatNumber } from '@/lib/display/formatNumber';
import { isAnswered, type Question } from '@/lib/import/columnMapping';
import { ApplyFooter, describeOpenQuestions } from './ApplyFooter';
import { ImportQuestionCard } from './ImportQuestionCard';
import type { ChoiceEditor } from './useReadingChoices';

interface PreviewScreenProps<Item> {
  targetTitle: string;
  /** What a row is, in the singular and in lower case. */
  itemName: string;
  sourceCard: ReactNode;
  /** The effect of the import on the results, shown before and after Apply. */
  outcomeCard?: ReactNode;
  /** Controls for the selection as a whole, shown above the rows. */
  selectionControls?: ReactNode;
  questions: readonly Question[];
  editor: ChoiceEditor;
  rows: readonly Item[];
  renderRow: (row: Item) => ReactElement;
  selectedCount: number;
  changedCount: number;
  /** Why the selection cannot be applied, or null. */
  conflict: string | null;
  /** Applies the selection, and returns the function that undoes it. */
  onApply: () => () => void;
}

/** The second step of an import: the rows to check, then Apply, then Undo or Done. */
export function PreviewScreen<Item extends { id: string }>(props: PreviewScreenProps<Item>): ReactElement {
  const { targetTitle, itemName, outcomeCard, questions, editor, rows, changedCount, conflict } = props;
  const { haptics } = useServices();
  const database = useDatabase();
  const showToast = useToast();
  const [applied, setApplied] = useState<{ undo: () => void } | null>(null);
  const [isStoring, setIsStoring] = useState(false);
  const isApplied = useRef(false);
  const { answers } = editor.choices;
  const openCount = questions.filter((question) => !isAnswered(question, answers)).length;
  const changedItems = formatCount(changedCount, itemName);

  function applyImport(): void {
    // A second tap can arrive before the screen has changed.
    if (isApplied.current) return;
    isApplied.current = true;
    setApplied({ undo: props.onApply() });
    editor.saveMapping();
    // The database runs operations in order, so this one ends after the queued edits are stored.
    setIsStoring(true);
    void database.read(async () => setIsStoring(false));
    haptics.playFeedback('success');
  }

  function undoImport(): void {
    applied?.undo();
    isApplied.current = false;
    showToast({ text: 'Import undone. Your earlier values are back.' });
    setApplied(null);
  }

  function describeBlocker(): string | null {
    if (openCount > 0) return describeOpenQuestions(openCount);
    if (conflict) return 'Resolve the problem at the top first.';
    if (props.selectedCount === 0) return 'Nothing is selected.';
    return changedCount === 0 ? 'The file matches your current values.' : null;
  }

  if (applied) {
    return (
      <Screen
        title="Import"
        subtitle={targetTitle}
        footer={
          <>
            <Button label="Undo" icon={Undo} variant="secondary" onPress={undoImport} />
            <Button label="Done" isBusy={isStoring} shouldFill onPress={navigateBack} />
          </>
        }
      >
        <EmptyState
          icon={CircleCheck}
          tone="green"
          title={`${changedItems} imported`}
          message="Undo puts back every value as it was."
        >
          {outcomeCard}
        </EmptyState>
      </Screen>
    );
  }

  const blocker = describeBlocker();
  return (
    <Screen
      title="Check the import"
      subtitle={targetTitle}
      isScrollable={false}
      footer={<ApplyFooter verb="Apply" itemsText={changedItems} blocker={blocker} onPress={applyImport} />}
      isWide
    >
      <VirtualList
        items={rows}
        renderRow={props.renderRow}
        header={
          <>
            {props.sourceCard}
            {questions.map((question) => (
              <ImportQuestionCard
                key={question.id}
                question={question}
                answers={answers}
                onAnswer={editor.answerQuestion}
              />
            ))}
            {conflict && <Notice tone="red" title="This cannot be applied" text={conflict} />}
            {!blocker && outcomeCard}
            <Row gap="md" justify="space-between" align="baseline">
              <AppText variant="section" role="heading">
                In the file
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {formatNumber(props.selectedCount, 0)} of {formatNumber(rows.length, 0)} selected
              </AppText>
            </Row>
            {props.selectionControls}
          </>
        }
        emptyState={
          <Notice
            tone="neutral"
            text={
              openCount > 0
                ? 'The values appear once you have answered.'
                : 'This table has no values yet. Fill it in and import it again, or match its columns.'
            }
          />
        }
      />
    </Screen>
  );
}
