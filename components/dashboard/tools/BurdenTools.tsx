import { router } from 'expo-router';
import BookMarked from 'lucide-react-native/icons/book-marked';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Layers from 'lucide-react-native/icons/layers';
import PackageOpen from 'lucide-react-native/icons/package-open';
import TestTubeDiagonal from 'lucide-react-native/icons/test-tube-diagonal';
import type { ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { formatCount, formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { isDefaultBurden } from '@/lib/features/furnace/burden/createBurden';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { countRecipes } from '@/lib/storage/tables/furnace/recipes';
import { findTrial } from '@/lib/storage/tables/furnace/trials';

const STATUS_LABELS = { green: 'In range', amber: 'Check', red: 'Act now' };
const NO_RESULT_TEXT = 'The burden needs correcting';

export function BurdenTools({ furnaceBurden }: FurnaceProps): ReactElement {
  const furnaceId = furnaceBurden.furnace.id;
  const { data: recipeCount } = useDatabaseQuery(['recipeCount', furnaceId], (connection) =>
    countRecipes(connection, furnaceId),
  );
  const { data: hasTrial } = useDatabaseQuery(
    ['hasTrial', furnaceId],
    async (connection) => (await findTrial(connection, furnaceId)) !== null,
  );
  const stockCount = furnaceBurden.materials.filter((material) => !material.isCharged).length;
  const evaluation = evaluateBurden(furnaceBurden);
  const burden = evaluation.isOk ? evaluation.value : null;
  return (
    <Section title="Burden and slag">
      <ListCard>
        <ListRow
          icon={Layers}
          title="Burden and charge"
          subtitle={
            burden
              ? `B2 ${formatNumber(burden.slag.b2, 2)} · slag ${formatQuantity(burden.result.slagKgPerThm, 0, 'kg/t')}`
              : NO_RESULT_TEXT
          }
          trailing={
            isDefaultBurden(furnaceBurden) ? (
              <StatusChip tone="neutral" label="Typical" />
            ) : (
              burden && <StatusChip tone={burden.status} label={STATUS_LABELS[burden.status]} />
            )
          }
          onPress={() => router.push(`/furnace/${furnaceId}/burden`)}
        />
        {hasTrial && (
          <ListRow
            icon={TestTubeDiagonal}
            title="A trial is waiting"
            subtitle="It changes nothing until you keep it"
            onPress={() => router.push(`/furnace/${furnaceId}/burden`)}
          />
        )}
        <ListRow
          icon={PackageOpen}
          title="Stock"
          subtitle={
            stockCount > 0
              ? `${formatCount(stockCount, 'material')} not in the charge`
              : 'Materials that are not in the charge'
          }
          onPress={() => router.push(`/furnace/${furnaceId}/stock`)}
        />
        <ListRow
          icon={FlaskConical}
          title="Flux balance"
          subtitle={
            burden
              ? `${formatQuantity(burden.result.fluxKgPerThm, 0, 'kg/t')} of flux in the charge`
              : NO_RESULT_TEXT
          }
          onPress={() => router.push(`/furnace/${furnaceId}/flux`)}
        />
        <ListRow
          icon={BookMarked}
          title="Recipes"
          subtitle={recipeCount ? formatCount(recipeCount, 'saved recipe') : 'Save, compare and send weights'}
          onPress={() => router.push(`/furnace/${furnaceId}/recipes`)}
        />
      </ListCard>
    </Section>
  );
}
