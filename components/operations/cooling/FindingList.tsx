import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActionPlanLinks } from '@/components/operations/action-plans/ActionPlanRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { RoundFinding } from '@/lib/features/operations/cooling/roundStatus';

interface FindingListProps {
  findings: readonly RoundFinding[];
  furnaceId: string;
  /** The route of the screen that shows the list. A finding on it needs no link. */
  route: string;
}

const COLLAPSED_COUNT = 3;
const MAX_PLAN_COUNT = 3;

/** The findings of a round, most urgent first, followed by the action plans of those that are shown. */
export function FindingList({ findings, furnaceId, route }: FindingListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownFindings = isExpanded ? findings : findings.slice(0, COLLAPSED_COUNT);
  const mainPlanIds = shownFindings.flatMap(({ actionPlanIds }) => actionPlanIds.slice(0, 1));
  const allPlanIds = [
    ...new Set([...mainPlanIds, ...shownFindings.flatMap(({ actionPlanIds }) => actionPlanIds)]),
  ];
  const planIds = allPlanIds.slice(0, Math.max(MAX_PLAN_COUNT, new Set(mainPlanIds).size));
  return (
    <>
      {shownFindings.map(({ id, tone, title, text, route: findingRoute }) =>
        findingRoute === route ? (
          <Notice key={id} tone={tone} title={title} text={text} />
        ) : (
          <Notice
            key={id}
            tone={tone}
            title={title}
            text={text}
            action={{
              label: 'Open',
              accessibilityLabel: `Open ${title}`,
              onPress: () => router.push(findingRoute),
            }}
          />
        ),
      )}
      {shownFindings.length < findings.length && (
        <Button
          label={`Show ${findings.length - shownFindings.length} more`}
          variant="secondary"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {planIds.length > 0 && (
        <ActionPlanLinks actionPlanIds={planIds} furnaceId={furnaceId} subtitle="Open the action plan" />
      )}
    </>
  );
}
