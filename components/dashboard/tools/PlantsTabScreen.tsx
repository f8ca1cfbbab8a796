import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DrawingView } from '@/components/charts/DrawingView';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ColumnGrid, useColumnCount } from '@/components/ui/ColumnGrid';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import type { Drawing } from '@/lib/charts/drawing';
import { convertProse } from '@/lib/display/convertProse';
import { SPACING } from '@/lib/display/tokens';
import { describeCarbonCase } from '@/lib/features/plants/carbon/evaluateFootprint';
import { describePlantCase } from '@/lib/features/plants/cases/evaluatePlantCase';
import { PLANT_CATALOG } from '@/lib/features/plants/cases/plantCatalog';
import { CARBON_EMBLEM, PLANT_EMBLEMS } from '@/lib/features/plants/cases/plantEmblems';
import { listCarbonCases } from '@/lib/storage/tables/plants/carbonCases';
import { listPlantCases, PLANTS } from '@/lib/storage/tables/plants/plantCases';

interface SectionCardProps {
  title: string;
  summary: string;
  emblem: Drawing;
  href: string;
  /** A shortcut to the case that was edited last. */
  latestCase?: { name: string; description: string; href: string };
}

function SectionCard({ title, summary, emblem, href, latestCase }: SectionCardProps): ReactElement {
  return (
    <ListCard>
      <Touchable
        aria-label={title}
        accessibilityHint={summary}
        onPress={() => router.push(href)}
        style={styles.heading}
      >
        <Column aria-hidden>
          <DrawingView drawing={emblem} scale={0.6} />
        </Column>
        <Column shouldFill gap="xs">
          <AppText variant="section">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} />
      </Touchable>
      {latestCase && (
        <ListRow
          title={latestCase.name}
          subtitle={latestCase.description}
          onPress={() => router.push(latestCase.href)}
        />
      )}
    </ListCard>
  );
}

export function PlantsTabScreen(): ReactElement {
  const isWide = useColumnCount(2) > 1;
  const query = useDatabaseQuery(['latestCases'], async (connection) => ({
    sinter: (await listPlantCases(connection, 'sinter', 1)).records.at(0),
    coke: (await listPlantCases(connection, 'coke', 1)).records.at(0),
    pellet: (await listPlantCases(connection, 'pellet', 1)).records.at(0),
    carbon: (await listCarbonCases(connection, 1)).records.at(0),
  }));
  return (
    <QueryScreen title="Plants" isTabRoot query={query}>
      {({ carbon: carbonCase, ...plantCases }) => (
        <Screen title="Plants" isTabRoot isWide={isWide}>
          <ColumnGrid maxColumnCount={2}>
            {PLANTS.map((plant) => {
              const plantCase = plantCases[plant];
              return (
                <SectionCard
                  key={plant}
                  title={PLANT_CATALOG[plant].title}
                  summary={PLANT_CATALOG[plant].summary}
                  emblem={PLANT_EMBLEMS[plant]}
                  href={`/plants/${plant}`}
                  latestCase={
                    plantCase && {
                      name: plantCase.name,
                      description: describePlantCase(plantCase),
                      href: `/plants/cases/${plantCase.id}`,
                    }
                  }
                />
              );
            })}
            <SectionCard
              title="Carbon and CBAM"
              summary={convertProse('CO₂ per tonne, where to cut and the EU cost')}
              emblem={CARBON_EMBLEM}
              href="/plants/carbon"
              latestCase={
                carbonCase && {
                  name: carbonCase.name,
                  description: describeCarbonCase(carbonCase),
                  href: `/plants/carbon/${carbonCase.id}`,
                }
              }
            />
          </ColumnGrid>
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
});
