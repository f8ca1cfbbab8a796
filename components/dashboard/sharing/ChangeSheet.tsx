import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button, TextButton } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { formatCount } from '@/lib/display/formatNumber';
import { SPACING } from '@/lib/display/tokens';
import type { FieldChange } from '@/lib/features/dashboard/sharing/describeRecord';
import type { ChangeGroup } from '@/lib/features/dashboard/sharing/groupChanges';
import type { RecordChange } from '@/lib/features/dashboard/sharing/readRecordChanges';

const PAGE_RECORD_COUNT = 20;
/** The values of an added or deleted record that show before the user asks for all. */
const SUMMARY_FIELD_COUNT = 4;
const CHANGED_FIELD_COUNT = 20;
const SHEET_TITLES = { added: 'New entries', combined: 'On both phones', deleted: 'Deleted by the sender' };

function FieldLine({ label, oldText, newText }: FieldChange): ReactElement {
  const isReplaced = oldText !== null && newText !== null;
  return (
    <Row justify="space-between" align="baseline" shouldWrap style={styles.field}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText color="textSecondary">
        {isReplaced && `${oldText} → `}
        <AppText variant={isReplaced ? 'bodyStrong' : 'body'}>{newText ?? oldText}</AppText>
      </AppText>
    </Row>
  );
}

function RecordBlock({ record, hasTitle }: { record: RecordChange; hasTitle: boolean }): ReactElement {
  const { kind, title, authorName, fields } = record;
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedCount = kind === 'added' || kind === 'deleted' ? SUMMARY_FIELD_COUNT : CHANGED_FIELD_COUNT;
  const hiddenCount = isExpanded || fields.length <= collapsedCount + 1 ? 0 : fields.length - collapsedCount;
  return (
    <Column gap="xs">
      {hasTitle && <AppText variant="button">{title}</AppText>}
      {authorName && (
        <AppText variant="caption" color="textSecondary">
          By {authorName}
        </AppText>
      )}
      {fields.slice(0, fields.length - hiddenCount).map((field, index) => (
        <FieldLine key={index} {...field} />
      ))}
      {kind === 'combined' && fields.length === 0 && (
        <AppText color="textSecondary">Your values stay as they are.</AppText>
      )}
      {hiddenCount > 0 && (
        <Row>
          <TextButton
            isSmall
            label={`Show ${formatCount(hiddenCount, 'more value')}`}
            onPress={() => setIsExpanded(true)}
          />
        </Row>
      )}
    </Column>
  );
}

/** Lists the records of `group`, with the old and the new text of every replaced value. */
export function ChangeSheet({ group, onClose }: { group: ChangeGroup; onClose: () => void }): ReactElement {
  const { kind, records, unlistedCount } = group;
  const [shownCount, setShownCount] = useState(PAGE_RECORD_COUNT);
  const title = kind === 'changed' ? group.title : SHEET_TITLES[kind];
  const remainingCount = records.length - shownCount;
  return (
    <Sheet title={title} onClose={onClose}>
      {records.slice(0, shownCount).map((record, index) => (
        <Fragment key={record.id}>
          {index > 0 && <Divider />}
          <RecordBlock record={record} hasTitle={record.title !== title} />
        </Fragment>
      ))}
      {remainingCount > 0 && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setShownCount(shownCount + PAGE_RECORD_COUNT)}
        />
      )}
      {remainingCount <= 0 && unlistedCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          And {formatCount(unlistedCount, 'earlier entry', 'earlier entries')}.
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { columnGap: SPACING.lg },
});
