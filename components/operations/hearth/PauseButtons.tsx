import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import type { HearthEditor } from './useHearthEditor';

/** The answers for a hearth without recent entries, other than a new dry cast. */
export function PauseButtons({ editor }: { editor: HearthEditor }): ReactElement | null {
  if (editor.evaluation.unknownReason !== 'stale') return null;
  return (
    <Row gap="sm" align="stretch">
      <Button
        label="Furnace stopped"
        variant="secondary"
        shouldFill
        onPress={() => editor.pauseHearth('stopped')}
      />
      <Button
        label="Not following it"
        variant="secondary"
        shouldFill
        onPress={() => editor.pauseHearth('unfollowed')}
      />
    </Row>
  );
}
