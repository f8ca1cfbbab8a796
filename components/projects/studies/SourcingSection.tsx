import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl, type Choice } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/lib/display/tokens';
import { INTERMEDIATES, type Intermediate, type Sourcing } from '@/lib/engine/projects/studies/projectInputs';
import type { StudyEditor, UpdateProject } from '@/lib/features/projects/studies/bindProjectInputs';
import { FLOW_INPUTS } from '@/lib/features/projects/studies/capacityInputs';

const SOURCING_CHOICES: Choice<Sourcing | null>[] = [
  { value: null, label: 'Auto' },
  { value: 'make', label: 'Make' },
  { value: 'buy', label: 'Buy' },
];
const SOURCING_DESCRIPTIONS = { make: 'Made on site', buy: 'Bought' };

interface SourcingRowProps {
  material: Intermediate;
  value: Sourcing | null;
  description: string;
  updateProject: UpdateProject;
}

function SourcingRow({ material, value, description, updateProject }: SourcingRowProps): ReactElement {
  const { label } = FLOW_INPUTS[material];
  return (
    <Row gap="sm" shouldWrap style={styles.row}>
      <Column style={styles.heading}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </Column>
      <Column style={styles.control}>
        <SegmentedControl
          label={`${label}: make or buy`}
          choices={SOURCING_CHOICES}
          value={value}
          onChange={(sourcing) =>
            updateProject((current) => ({
              ...current,
              sourcing: { ...current.sourcing, [material]: sourcing },
            }))
          }
        />
      </Column>
    </Row>
  );
}

export function SourcingSection({ study: { project, plan }, updateProject }: StudyEditor): ReactElement {
  return (
    <Section title="Make or buy">
      <ListCard>
        {INTERMEDIATES.map((material) => (
          <SourcingRow
            key={material}
            material={material}
            value={project.sourcing[material]}
            description={
              plan.flow.annualKt[material].value > 0
                ? SOURCING_DESCRIPTIONS[plan.flow.sourcing[material]]
                : 'Not used'
            }
            updateProject={updateProject}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, padding: SPACING.sm },
  heading: { flexGrow: 1, flexBasis: 80 },
  control: { flexGrow: 1, flexBasis: 168 },
});
