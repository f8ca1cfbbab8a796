import { router } from 'expo-router';
import { useId, useState, type ReactElement } from 'react';
import { SubmitButton } from '@/components/forms/FormScope';
import { useBurdenWrite } from '@/components/furnace/setup/BurdenListenerContext';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Confirmation } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/ToastProvider';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { keepTrial } from '@/lib/features/furnace/trials/keepTrial';
import { findTrialReview, type TrialReview } from '@/lib/features/furnace/trials/reviewTrial';
import { createId } from '@/lib/storage/createId';
import { deleteRecord } from '@/lib/storage/records';
import { TRIALS_TABLE } from '@/lib/storage/tables/furnace/trials';

interface TrialSheetProps {
  furnaceId: string;
  review: TrialReview;
  onClose: () => void;
}

function ChangeList({ changes }: Pick<TrialReview, 'changes'>): ReactElement {
  return (
    <ListCard>
      {changes.map(({ title, text }, index) => (
        <ListRow key={index} title={title} subtitle={text} />
      ))}
    </ListCard>
  );
}

function KeepSheet({ furnaceId, review, onClose }: TrialSheetProps): ReactElement {
  const writeBurden = useBurdenWrite(furnaceId);
  const showToast = useToast();
  const { current, changes, isBurdenChanged, error } = review;
  const hasRecipe = isBurdenChanged && evaluateBurden(current.furnaceBurden).isOk;

  async function keepChanges(): Promise<void> {
    const recipeId = createId();
    if (!(await writeBurden((connection) => keepTrial(connection, furnaceId, recipeId)))) return;
    if (hasRecipe) router.push(`/furnace/${furnaceId}/recipes/${recipeId}?target=current`);
    showToast({ text: hasRecipe ? 'Trial kept. The old burden is saved in Recipes.' : 'Trial kept' });
  }

  if (changes.length === 0) {
    return (
      <Sheet title="Nothing to keep yet" onClose={onClose}>
        <AppText color="textSecondary">
          Change a weight, an analysis, the blast or the charging matrix first.
        </AppText>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`Change ${current.furnaceBurden.furnace.name}?`}
      onClose={onClose}
      footer={
        <Button label="Keep these changes" isDisabled={error !== null} onPress={() => void keepChanges()} />
      }
    >
      {error && <Notice tone="red" title="Correct the trial first" text={error} />}
      <ChangeList changes={changes} />
      {hasRecipe && (
        <AppText color="textSecondary">
          The old burden is saved as a recipe, with any slag analysis that you entered for it. The stockhouse
          instruction opens next.
        </AppText>
      )}
    </Sheet>
  );
}

function DiscardSheet({ furnaceId, review: { changes }, onClose }: TrialSheetProps): ReactElement {
  const writeDatabase = useDatabaseWrite();
  return (
    <Sheet title="Discard the trial?" onClose={onClose}>
      {changes.length > 0 && <ChangeList changes={changes} />}
      <Confirmation
        message={`${changes.length > 0 ? 'These changes are lost' : 'It has no changes'}. The furnace stays as it is.`}
        confirmLabel="Discard the trial"
        onConfirm={() =>
          void writeDatabase((connection) => deleteRecord(connection, TRIALS_TABLE, furnaceId))
        }
        onClose={onClose}
      />
    </Sheet>
  );
}

const SHEETS = { keep: KeepSheet, discard: DiscardSheet };

function ReviewSheet({
  action,
  ...props
}: Omit<TrialSheetProps, 'review'> & { action: keyof typeof SHEETS }): ReactElement | null {
  // The key is new for each opening, so that the sheet never starts with an earlier review.
  const openingId = useId();
  const { data: review } = useDatabaseQuery(['trialReview', props.furnaceId, openingId], (connection) =>
    findTrialReview(connection, props.furnaceId),
  );
  const ActionSheet = SHEETS[action];
  return review ? <ActionSheet {...props} review={review} /> : null;
}

/** Discard and Keep. Each first lists the whole trial, which can span three screens. */
export function TrialActions({ furnaceId }: { furnaceId: string }): ReactElement {
  const [action, setAction] = useState<keyof typeof SHEETS | null>(null);
  return (
    <>
      <Button label="Discard" variant="secondary" shouldFill onPress={() => setAction('discard')} />
      <SubmitButton label="Keep" shouldFill onPress={() => setAction('keep')} />
      {action && <ReviewSheet furnaceId={furnaceId} action={action} onClose={() => setAction(null)} />}
    </>
  );
}
