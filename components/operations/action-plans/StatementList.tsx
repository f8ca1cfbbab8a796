import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { SPACING, type ColorName } from '@/lib/display/tokens';

interface StatementListProps {
  title: string;
  statements: readonly string[];
  icon: LucideIcon;
  iconColor?: ColorName;
}

/** A section of short statements, each with `icon` as its bullet. */
export function StatementList({
  title,
  statements,
  icon,
  iconColor,
}: StatementListProps): ReactElement | null {
  if (statements.length === 0) return null;
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {statements.map((statement, index) => (
          <Row key={index} gap="md" align="flex-start">
            <Column style={styles.bullet}>
              <Icon icon={icon} size={18} color={iconColor} />
            </Column>
            <AppText>{statement}</AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  bullet: { paddingTop: 2 },
});
