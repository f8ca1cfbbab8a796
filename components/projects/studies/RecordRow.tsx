import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { ItemMenu } from '@/components/ui/ItemMenu';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/lib/display/tokens';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord, updateRecord, type Table } from '@/lib/storage/records';
import type { PlanningRecord } from '@/lib/storage/tables/projects/planningSchemas';

interface RecordRowProps<Item extends PlanningRecord> {
  record: Item;
  subtitle: string;
  recordPath: string;
  table: Table<Item>;
  duplicateItem: (record: Item) => Item;
  saveItem: (connection: SqlConnection, record: Item) => Promise<void>;
  deleteMessage: string;
}

/** A study or repair plan in a list, with its menu. `children` are its figures. */
export function RecordRow<Item extends PlanningRecord>({
  record,
  subtitle,
  recordPath,
  table,
  saveItem,
  duplicateItem,
  deleteMessage,
  children,
}: PropsWithChildren<RecordRowProps<Item>>): ReactElement {
  const writeDatabase = useDatabaseWrite();
  return (
    <View>
      <Touchable onPress={() => router.push(recordPath)} style={styles.row}>
        <Column style={styles.heading}>
          <AppText variant="section">{record.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </Column>
        {children}
      </Touchable>
      <View style={styles.menu}>
        <ItemMenu
          name={record.name}
          deleteMessage={deleteMessage}
          onRename={(name) =>
            void writeDatabase((connection) =>
              updateRecord(connection, table, record.id, (current) => ({ ...current, name })),
            )
          }
          onDuplicate={() =>
            void writeDatabase(
              (connection) => saveItem(connection, duplicateItem(record)),
              `duplicate ${record.id}`,
            )
          }
          onDelete={() => void writeDatabase((connection) => deleteRecord(connection, table, record.id))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, padding: SPACING.lg },
  heading: { paddingRight: SPACING.xxl },
  menu: { position: 'absolute', top: SPACING.sm, right: 0 },
});
