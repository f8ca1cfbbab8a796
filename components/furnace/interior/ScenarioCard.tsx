import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { openActionPlan } from '@/components/navigation/openActionPlan';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SCENARIOS } from '@/lib/features/furnace/interior/scenarios';
import type { ScenarioId } from '@/lib/scenes/furnace/interior/scenarioLayout';

export function ScenarioCard({
  scenarioId,
  furnaceId,
}: {
  scenarioId: ScenarioId;
  furnaceId: string | null;
}): ReactElement {
  const { title, explanation, signs } = SCENARIOS[scenarioId];
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{explanation}</AppText>
      </Column>
      <Button
        label="Open the action plan"
        icon={ListChecks}
        onPress={() => openActionPlan(scenarioId, furnaceId)}
      />
      <AppText variant="button">How to recognise it</AppText>
      {signs.map((sign) => (
        <Row key={sign} gap="md">
          <Icon icon={Eye} size={18} />
          <AppText>{sign}</AppText>
        </Row>
      ))}
    </Card>
  );
}
