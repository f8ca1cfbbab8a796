import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton, TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { formatDateTime } from '@/lib/display/formatDate';
import { SPACING } from '@/lib/display/tokens';
import {
  describeMeasurement,
  sortReadings,
  type GasBands,
} from '@/lib/features/planners/blow-down/gasLimits';
import { GAS_READING_KEYS, type GasReading } from '@/lib/storage/tables/planners/plans';

const PAGE_SIZE = 6;

interface GasReadingListProps {
  readings: readonly GasReading[];
  bands: GasBands;
  onDelete: (readingId: string) => void;
}

export function GasReadingList({ readings, bands, onDelete }: GasReadingListProps): ReactElement {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [readingToDelete, setReadingToDelete] = useState<GasReading | null>(null);

  function confirmDeletion({ id }: GasReading): void {
    setReadingToDelete(null);
    onDelete(id);
  }

  return (
    <Section title="Readings">
      <ListCard>
        {sortReadings(readings)
          .slice(0, shownCount)
          .map((reading) => (
            <Row key={reading.id} style={styles.row}>
              <Column gap="xs" shouldFill>
                <AppText variant="bodyStrong">{formatDateTime(reading.at)}</AppText>
                <Row gap="xs" shouldWrap>
                  {GAS_READING_KEYS.map((key) => {
                    const status = describeMeasurement(reading, key, bands);
                    return status && <StatusChip key={key} {...status} subject="Reading" />;
                  })}
                </Row>
              </Column>
              <IconButton
                label={`Delete the reading of ${formatDateTime(reading.at)}`}
                icon={Trash}
                onPress={() => setReadingToDelete(reading)}
              />
            </Row>
          ))}
        {readings.length > shownCount && (
          <TextButton label="Show earlier readings" onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
        )}
      </ListCard>
      {readingToDelete && (
        <ConfirmSheet
          title="Delete this reading?"
          message={`The reading of ${formatDateTime(readingToDelete.at)} leaves the log and the report.`}
          confirmLabel="Delete"
          onConfirm={() => confirmDeletion(readingToDelete)}
          onClose={() => setReadingToDelete(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
});
