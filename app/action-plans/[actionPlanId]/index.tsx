import type { ReactElement } from 'react';
import { ActionPlanScreen } from '@/components/operations/action-plans/ActionPlanScreen';
import { CorrectionLink } from '@/components/operations/corrections/CorrectionLink';

export default function ActionPlanRoute(): ReactElement {
  return (
    <ActionPlanScreen
      renderCorrectionLink={(kind, furnaceId) =>
        furnaceId !== null && <CorrectionLink kind={kind} furnaceId={furnaceId} />
      }
    />
  );
}
