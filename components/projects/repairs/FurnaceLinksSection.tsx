import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactElement } from 'react';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { RadioRow } from '@/components/ui/SelectionRows';
import { Sheet } from '@/components/ui/Sheet';
import type { UpdateRepairPlan } from '@/lib/features/projects/repairs/bindRepairInputs';
import {
  createLinkedPlan,
  PLAN_LINKS,
  type LinkTargets,
  type PlanLink,
} from '@/lib/features/projects/repairs/planLinks';
import { saveRecord } from '@/lib/storage/records';
import { listFurnaces } from '@/lib/storage/tables/furnace/furnaces';
import { listPlans, PLANS_TABLE } from '@/lib/storage/tables/planners/plans';
import type { RepairPlan } from '@/lib/storage/tables/projects/repairPlans';
import { FurnaceChips } from './FurnaceChips';

const PLAN_ICONS = { blowDown: TrendingDown, blowIn: TrendingUp };

interface FurnaceLinksProps {
  repairPlan: RepairPlan;
  targets: LinkTargets;
  updatePlan: UpdateRepairPlan;
}

function PlanLinkRow({
  repairPlan,
  targets,
  updatePlan,
  furnaceId,
  link,
}: FurnaceLinksProps & { furnaceId: string; link: PlanLink }): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const [isChoosing, setIsChoosing] = useState(false);
  const plans = targets.plans.filter((plan) => plan.furnaceId === furnaceId && plan.kind === link.kind);
  const linkedPlan = plans.find(({ id }) => id === repairPlan[link.field]);

  function linkPlan(planId: string | null): void {
    setIsChoosing(false);
    updatePlan((current) => ({ ...current, [link.field]: planId }));
  }

  async function linkNewPlan(): Promise<void> {
    setIsChoosing(false);
    const plan = createLinkedPlan(furnaceId, repairPlan.scope, link.kind);
    if (await writeDatabase((connection) => saveRecord(connection, PLANS_TABLE, plan))) linkPlan(plan.id);
  }

  return (
    <Row>
      <Column shouldFill>
        <ListRow
          icon={PLAN_ICONS[link.kind]}
          title={link.label}
          subtitle={linkedPlan?.name ?? 'Link or create one'}
          onPress={() => (linkedPlan ? router.push(`/plans/${linkedPlan.id}`) : setIsChoosing(true))}
        />
      </Column>
      {linkedPlan && (
        <IconButton
          label={`Change ${link.label.toLowerCase()}`}
          icon={Link}
          color="primary"
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <Sheet
          title={link.label}
          onClose={() => setIsChoosing(false)}
          footer={<Button label="Create and link" icon={Plus} onPress={() => void linkNewPlan()} />}
        >
          {plans.length === 0 ? (
            <AppText color="textSecondary">This furnace has none yet.</AppText>
          ) : (
            <ListCard>
              <RadioRow title="Not linked" isChecked={!linkedPlan} onSelect={() => linkPlan(null)} />
              {plans.map((plan) => (
                <RadioRow
                  key={plan.id}
                  title={plan.name}
                  isChecked={plan === linkedPlan}
                  onSelect={() => linkPlan(plan.id)}
                />
              ))}
            </ListCard>
          )}
        </Sheet>
      )}
    </Row>
  );
}

export function FurnaceLinksSection(props: FurnaceLinksProps): ReactElement {
  const {
    repairPlan: { furnaceId },
    targets: { furnaces },
    updatePlan,
  } = props;
  return (
    <Section title="Blow-down and blow-in">
      {furnaces.length > 0 && (
        <FurnaceChips
          furnaces={furnaces}
          furnaceId={furnaceId}
          onChange={(furnace) =>
            updatePlan((current) => ({
              ...current,
              furnaceId: furnace && furnace.id,
              blowDownPlanId: null,
              blowInPlanId: null,
            }))
          }
        />
      )}
      {furnaceId ? (
        <ListCard>
          {PLAN_LINKS.map((link) => (
            <PlanLinkRow key={link.kind} {...props} furnaceId={furnaceId} link={link} />
          ))}
        </ListCard>
      ) : (
        <AppText color="textSecondary">
          {furnaces.length > 0 ? 'Choose the furnace' : 'Add the furnace in the Furnace tab'} to link its
          blow-down and blow-in plans.
        </AppText>
      )}
    </Section>
  );
}

/** Returns the furnaces and plans that a repair plan can link to, or undefined until they are read. */
export function useLinkTargets(): LinkTargets | undefined {
  return useDatabaseQuery(['repairLinkTargets'], async (connection) => ({
    furnaces: (await listFurnaces(connection)).records,
    plans: (await listPlans(connection)).records,
  })).data;
}
