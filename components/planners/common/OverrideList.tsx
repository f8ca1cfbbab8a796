import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { CollapsibleCard } from '@/components/ui/Section';
import { formatCount } from '@/lib/display/formatNumber';
import type { Override } from '@/lib/engine/planners/common/overrides';
import { describeOverride } from '@/lib/features/planners/common/describeOverride';
import type { Wizard } from './wizard';

interface OverrideListProps extends Pick<Wizard, 'basis' | 'editor'> {
  overrides: readonly Override[];
}

/** Every override of the plan, so that one can be reset even when its row is no longer shown. */
export function OverrideList({ overrides, basis, editor }: OverrideListProps): ReactElement | null {
  if (overrides.length === 0) return null;
  return (
    <CollapsibleCard
      title="Values you entered"
      summary={`${formatCount(overrides.length, 'calculated value')} replaced in this plan`}
    >
      {overrides.map((override) => {
        const { label, valueText } = describeOverride(override, basis);
        return (
          <Row key={`${override.quantity} ${override.target} ${override.materialId}`} gap="md">
            <Column shouldFill>
              <AppText variant="bodyStrong">{label}</AppText>
              <AppText variant="caption" color="textSecondary">
                {valueText}
              </AppText>
            </Column>
            <TextButton
              label="Reset"
              accessibilityLabel={`Reset ${label}`}
              onPress={() => editor.setOverride(override, null)}
            />
          </Row>
        );
      })}
    </CollapsibleCard>
  );
}
