import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { FieldError, InputBox } from '@/components/forms/InputBox';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Layout';
import { MAX_ITEM_LENGTH, swapItems } from '@/lib/features/operations/action-plans/planEdits';
import { CORRECTION_LABELS } from '@/lib/features/operations/action-plans/planLabels';
import type { UpdateValue } from '@/lib/storage/recordSource';
import type { PlanItem } from '@/lib/storage/tables/operations/actionPlanEdits';
import { CorrectionKindSheet } from './CorrectionKindSheet';

interface PlanItemFieldProps {
  /** Such as "Step 2". */
  label: string;
  placeholder: string;
  item: PlanItem;
  index: number;
  itemCount: number;
  isStep: boolean;
  isDeletable: boolean;
  shouldFocus: boolean;
  updateItems: UpdateValue<PlanItem[]>;
}

/** One step, sign or prohibition in the plan editor. */
export function PlanItemField({
  label,
  placeholder,
  item: { id, text, correctionKind = null },
  index,
  itemCount,
  isStep,
  isDeletable,
  shouldFocus,
  updateItems,
}: PlanItemFieldProps): ReactElement {
  const [sheet, setSheet] = useState<'delete' | 'correction' | null>(null);
  const name = label.toLowerCase();
  const updateItem = (fields: Partial<PlanItem>): void =>
    updateItems((items) => items.map((item) => (item.id === id ? { ...item, ...fields } : item)));
  const deleteItem = (): void => updateItems((items) => items.filter((item) => item.id !== id));
  return (
    <Column>
      <Row justify="space-between" shouldWrap>
        <AppText variant="button">{label}</AppText>
        <Row>
          {isStep && (
            <IconButton
              label={`Correction for ${name}`}
              icon={Scale}
              color={correctionKind ? 'primary' : undefined}
              onPress={() => setSheet('correction')}
            />
          )}
          <IconButton
            label={`Move ${name} up`}
            icon={ArrowUp}
            isDisabled={index === 0}
            onPress={() => updateItems((items) => swapItems(items, index - 1))}
          />
          <IconButton
            label={`Move ${name} down`}
            icon={ArrowDown}
            isDisabled={index === itemCount - 1}
            onPress={() => updateItems((items) => swapItems(items, index))}
          />
          <IconButton
            label={`Delete ${name}`}
            icon={Trash}
            isDisabled={!isDeletable}
            onPress={() => setSheet('delete')}
          />
        </Row>
      </Row>
      <Column gap="xs">
        <InputBox
          aria-label={label}
          placeholder={placeholder}
          multiline
          autoFocus={shouldFocus}
          maxLength={MAX_ITEM_LENGTH}
          value={text}
          onChangeText={(nextText) => updateItem({ text: nextText })}
        />
        {text.length >= MAX_ITEM_LENGTH && (
          <FieldError message={`Use up to ${MAX_ITEM_LENGTH} characters.`} />
        )}
        {correctionKind && (
          <AppText variant="caption" color="textSecondary">
            {`Opens the correction: ${CORRECTION_LABELS[correctionKind]}`}
          </AppText>
        )}
      </Column>
      {sheet === 'correction' && (
        <CorrectionKindSheet
          title={`Correction for ${name}`}
          value={correctionKind}
          onChange={(nextKind) => updateItem({ correctionKind: nextKind })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${name}?`}
          message={text.trim() || 'It is empty.'}
          confirmLabel="Delete"
          onConfirm={deleteItem}
          onClose={() => setSheet(null)}
        />
      )}
    </Column>
  );
}
