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
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { RadioRow } from '@/components/ui/SelectionRows';
import { Sheet } from '@/components/ui/Sheet';
import type { UpdateRepairPlan } from '@/lib/features/projects/repairs/bindRepairInputs';
import { linkFurnace } from '@/lib/features/projects/repairs/editRepairPlan';
import {
  createLinkedPlan,
  PLAN_LINKS,
  type LinkTargets,
  type PlanLink,
} from '@/lib/features/projects/repairs/planLinks';
import { saveRecord } from '@/lib/storage/records';
import { listFurnaces, type Furnace } from '@/lib/storage/tables/furnace/furnaces';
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
    const plan = createLinkedPlan(furnaceId, repairPlan, link.kind);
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
    repairPlan,
    targets: { furnaces },
    updatePlan,
  } = props;
  const { furnaceId } = repairPlan;
  const [pendingChoice, setPendingChoice] = useState<{ furnace: Furnace | null } | null>(null);

  function applyFurnace(furnace: Furnace | null): void {
    setPendingChoice(null);
    const previousFurnace = furnaces.find(({ id }) => id === furnaceId) ?? null;
    updatePlan((current) => linkFurnace(current, furnace, previousFurnace));
  }

  return (
    <Section title="Blow-down and blow-in">
      {furnaces.length > 0 && (
        <FurnaceChips
          furnaces={furnaces}
          furnaceId={furnaceId}
          onChange={(furnace) =>
            PLAN_LINKS.some(({ field }) => repairPlan[field])
              ? setPendingChoice({ furnace })
              : applyFurnace(furnace)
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
      {pendingChoice && (
        <ConfirmSheet
          title="Change the furnace?"
          message="The links to its blow-down and blow-in plans are removed. The plans themselves stay with their furnace."
          confirmLabel="Change"
          onConfirm={() => applyFurnace(pendingChoice.furnace)}
          onClose={() => setPendingChoice(null)}
        />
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
