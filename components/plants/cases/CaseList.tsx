import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DrawingView } from '@/components/charts/DrawingView';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemMenu } from '@/components/ui/ItemMenu';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { VirtualList } from '@/components/ui/VirtualList';
import type { Drawing } from '@/lib/charts/drawing';
import { formatDateTime } from '@/lib/display/formatDate';
import { SPACING } from '@/lib/display/tokens';
import { createCopyName } from '@/lib/inputs/names';
import { createId } from '@/lib/storage/createId';
import { deleteRecord, saveRecord, updateRecord, type RecordList, type Table } from '@/lib/storage/records';

interface SavedCase {
  id: string;
  name: string;
  updatedAt: string;
}

interface CaseRowProps<Case extends SavedCase> {
  table: Table<Case>;
  describeCase: (savedCase: Case) => string;
  /** Names what is deleted with a case. */
  deleteMessage: string;
  onOpen: (savedCase: Case) => void;
}

function CaseRow<Case extends SavedCase>({
  savedCase,
  table,
  describeCase,
  deleteMessage,
  onOpen,
}: CaseRowProps<Case> & { savedCase: Case }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const renameCase = (name: string): void =>
    void writeDatabase((connection) =>
      updateRecord(connection, table, savedCase.id, (current) => ({ ...current, name })),
    );

  function duplicateCase(): void {
    const copy = {
      ...savedCase,
      id: createId(),
      name: createCopyName(savedCase.name),
      updatedAt: new Date().toISOString(),
    };
    void writeDatabase((connection) => saveRecord(connection, table, copy), `duplicate ${savedCase.id}`);
  }

  return (
    <Row>
      <Touchable onPress={() => onOpen(savedCase)} style={styles.row}>
        <AppText variant="bodyStrong">{savedCase.name}</AppText>
        <AppText variant="caption">{describeCase(savedCase)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDateTime(savedCase.updatedAt)}
        </AppText>
      </Touchable>
      <ItemMenu
        name={savedCase.name}
        deleteMessage={deleteMessage}
        onRename={renameCase}
        onDuplicate={duplicateCase}
        onDelete={() => void writeDatabase((connection) => deleteRecord(connection, table, savedCase.id))}
      />
    </Row>
  );
}

interface CaseListProps<Case extends SavedCase> extends CaseRowProps<Case> {
  cases: RecordList<Case>;
  emblem: Drawing;
  /** What a case calculates. */
  introduction: string;
  /** The content above the cases or the empty state. */
  children?: ReactNode;
}

/** The saved cases of one calculator. It is the only content of a `Screen` with `isScrollable={false}`. */
export function CaseList<Case extends SavedCase>({
  cases,
  emblem,
  introduction,
  children,
  ...rowProps
}: CaseListProps<Case>): ReactElement {
  return (
    <VirtualList
      items={cases.records}
      header={
        <>
          <UnreadableNotice count={cases.unreadableCount} />
          {cases.records.length > 0 && (
            <Card>
              <Row gap="lg">
                <DrawingView drawing={emblem} scale={0.55} />
                <AppText variant="caption" color="textSecondary">
                  {introduction}
                </AppText>
              </Row>
            </Card>
          )}
          {children}
        </>
      }
      renderRow={(savedCase) => <CaseRow savedCase={savedCase} {...rowProps} />}
      emptyState={
        <EmptyState
          illustration={<DrawingView drawing={emblem} scale={1.3} />}
          title="No cases yet"
          message={introduction}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
});
