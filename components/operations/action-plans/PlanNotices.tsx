import type { ReactElement } from 'react';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/components/ui/useNow';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { formatAge } from '@/lib/display/clockTime';
import { findRevisionNote, restoreIncidentPlan } from '@/lib/features/operations/action-plans/incidents';
import { selectPlanEdit } from '@/lib/features/operations/action-plans/planEdits';
import type { PlanState } from '@/lib/features/operations/action-plans/readPlanState';
import { hasSameLists } from '@/lib/features/operations/action-plans/resolvePlans';
import type { Incident } from '@/lib/storage/tables/operations/incidents';

/** The checks of an older open incident may belong to an earlier event. */
const STALE_INCIDENT_MS = 8 * MS_PER_HOUR;

interface PlanNoticesProps {
  state: PlanState;
  incident: Incident | null;
}

/** The warnings that the shown text or its checks may be out of date. */
export function PlanNotices({ state: { plan, isIncomplete }, incident }: PlanNoticesProps): ReactElement {
  const nowMs = useNow();
  const updateEdit = useRecordUpdate(selectPlanEdit(plan.id));
  const revisionNote = findRevisionNote(plan, incident);
  const acknowledgeAction = {
    label: 'I have checked',
    onPress: () => updateEdit((edit) => ({ ...edit, isRevisionAcknowledged: true })),
  };
  return (
    <>
      {isIncomplete && (
        <Notice
          tone="amber"
          text="Some saved edits or ticks could not be read, so your plant’s version of this plan may differ. Nothing has been deleted."
        />
      )}
      {incident && nowMs - Date.parse(incident.startedAt) > STALE_INCIDENT_MS && (
        <Notice
          tone="amber"
          text={`These ticks belong to an incident that started ${formatAge(incident.startedAt, nowMs)}. If this is a new event, close that incident first.`}
        />
      )}
      {revisionNote && (
        <Notice
          tone="red"
          title="This plan has been corrected"
          text={`${revisionNote} The steps below are older. Check them against this.`}
          action={plan.isRevisionPending ? acknowledgeAction : undefined}
        />
      )}
      {!revisionNote && incident && !hasSameLists(restoreIncidentPlan(incident, plan), plan) && (
        <Notice
          tone="info"
          text="This incident keeps the text that it started with. The plan’s current text differs, and shows once the incident is closed."
        />
      )}
    </>
  );
}
