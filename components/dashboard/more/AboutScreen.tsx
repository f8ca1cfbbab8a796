import Constants from 'expo-constants';
import Bug from 'lucide-react-native/icons/bug';
import { useState, type ReactElement } from 'react';
import { DrawingView } from '@/components/charts/DrawingView';
import { useShareText } from '@/components/reports/useShareText';
import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/components/ui/ServicesContext';
import { FURNACE_EMBLEM } from '@/lib/charts/furnaceEmblem';
import { getKeys } from '@/lib/core/records';
import { EVIDENCE_DESCRIPTIONS, EVIDENCE_LABELS } from '@/lib/display/methodNote';
import { GUIDANCE_NOTE } from '@/lib/reports/report';

export function AboutScreen(): ReactElement {
  const { errorLog, appVersion } = useServices();
  const shareText = useShareText();
  const [errorText] = useState(() => errorLog.readLog());
  return (
    <Screen title="About and disclaimer">
      <Card>
        <Row gap="lg">
          <DrawingView drawing={FURNACE_EMBLEM} scale={0.42} />
          <Column shouldFill>
            <AppText variant="result">Ironstave</AppText>
            <AppText color="textSecondary">Blast furnace calculations and plans</AppText>
            <AppText variant="caption" color="textSecondary">
              Version {Constants.expoConfig?.version}
            </AppText>
          </Column>
        </Row>
      </Card>
      <Notice
        tone="amber"
        title={GUIDANCE_NOTE}
        text="Results are estimates from simplified models. No plant engineer has reviewed the methods or the action plans. Check them against your own measurements and procedures before you act."
      />
      <Section title="Evidence levels">
        <AppText color="textSecondary">
          “How is this calculated?” gives each method one of these levels.
        </AppText>
        <ListCard>
          {getKeys(EVIDENCE_LABELS).map((level) => (
            <ListRow key={level} title={EVIDENCE_LABELS[level]} subtitle={EVIDENCE_DESCRIPTIONS[level]} />
          ))}
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          icon={Bug}
          title={errorText ? 'Share the error log' : 'Error log'}
          subtitle={
            errorText
              ? 'Technical details of recent failures. Nothing is sent unless you share it.'
              : 'No errors recorded'
          }
          onPress={errorText ? () => shareText(`Ironstave ${appVersion}\n\n${errorText}`) : undefined}
        />
      </ListCard>
      <Section title="Credits">
        <ListCard>
          <ListRow
            title="Slag measurements"
            subtitle="Osborn, DeVries, Prince, Machin and others, as compiled in SciGlass and i-melt"
          />
          <ListRow title="IBM Plex Sans" subtitle="SIL Open Font License 1.1" />
          <ListRow title="Lucide icons" subtitle="ISC License" />
        </ListCard>
      </Section>
    </Screen>
  );
}
