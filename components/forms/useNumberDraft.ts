import { useState } from 'react';
import { useUnits } from '@/components/ui/UnitsContext';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { formatFieldText } from '@/lib/display/formatNumber';
import { convertEnteredValue, getUnitLabel } from '@/lib/display/units';
import type { InputBinding } from '@/lib/inputs/inputEntries';
import { findImplausibility, isPlausible } from '@/lib/inputs/plausibility';
import { findRangeImplausibility, type PlausibleRange } from '@/lib/inputs/plausibleRange';
import { validateInputText, validateInputValue } from '@/lib/inputs/validateInput';
import { useInvalidFieldRegistration } from './FormScope';

interface Edit {
  text: string;
  /** The unit in which `text` was typed. */
  unitLabel: string;
  /** The value before the user started typing. */
  initialValue: number | null;
  /** The value last passed to `onChange`. */
  value: number | null;
  /** A typed value that waits for the user to confirm it. */
  queriedValue: number | null;
}

export interface NumberDraft {
  text: string;
  errorMessage: string | null;
  /** Says that the typed or stored value is implausible. */
  query: string | null;
  /** Confirms an implausible typed value. It is null while no value is withheld. */
  confirmValue: (() => void) | null;
  changeText: (text: string) => void;
  finishEdit: () => void;
}

/**
 * Keeps the typed text of a number field, which is never rewritten, and passes valid values to
 * `onChange`. Invalid text, or an implausible value until it is confirmed, restores the value from
 * before the edit, so that a prefix such as the "1.2" of "1.2.3" is not stored. `onChange` must update
 * `value` synchronously and unchanged; any other change of `value` discards the draft.
 */
export function useNumberDraft(
  {
    definition,
    value,
    defaultValue,
    plausibleRange,
    onChange,
  }: Omit<InputBinding, 'defaultValue' | 'inputId'> & {
    defaultValue: number | null;
    plausibleRange?: PlausibleRange;
  },
  label: string,
): NumberDraft {
  const [edit, setEdit] = useState<Edit | null>(null);
  const { choices } = useUnits();
  const { decimals, unit } = definition;
  const unitLabel = getUnitLabel(unit, choices);
  if (edit && (edit.value !== value || edit.unitLabel !== unitLabel)) setEdit(null);

  const storedText =
    value === null ? '' : formatFieldText(convertEnteredValue(value, decimals, unit, choices));
  const storedValidation = value === null ? null : validateInputValue(definition, value);
  const validation = edit ? validateInputText(definition, edit.text, choices) : storedValidation;
  const errorMessage = validation && !validation.isOk ? validation.error : null;
  const queriedValue = edit?.queriedValue ?? null;
  const findQuery = (candidate: number | null): string | null =>
    plausibleRange
      ? findRangeImplausibility(definition, candidate, plausibleRange)
      : findImplausibility(definition, candidate, defaultValue);
  const query = findQuery(edit ? queriedValue : value);
  useInvalidFieldRegistration(label, errorMessage !== null || queriedValue !== null);

  // Stable handlers let a field skip rendering while the user types in another one.
  const changeText = useStableCallback((text: string) => {
    const initialValue = edit ? edit.initialValue : value;
    const result = validateInputText(definition, text, choices);
    const typedValue = result.isOk ? result.value : initialValue;
    const isNearInitial =
      typedValue === initialValue ||
      (!plausibleRange &&
        typedValue !== null &&
        initialValue !== null &&
        isPlausible(typedValue, initialValue));
    const isQueried = !isNearInitial && findQuery(typedValue) !== null;
    const nextValue = isQueried ? initialValue : typedValue;
    setEdit({ text, unitLabel, initialValue, value: nextValue, queriedValue: isQueried ? typedValue : null });
    if (nextValue !== value) onChange(nextValue, initialValue);
  });

  const finishEdit = useStableCallback(() => {
    if (edit) setEdit({ ...edit, initialValue: value });
  });

  const confirmValue = useStableCallback(() => {
    if (!edit) return;
    setEdit({ ...edit, initialValue: queriedValue, value: queriedValue, queriedValue: null });
    onChange(queriedValue, edit.initialValue);
  });

  return {
    query,
    confirmValue: queriedValue === null ? null : confirmValue,
    text: edit ? edit.text : storedText,
    errorMessage,
    changeText,
    finishEdit,
  };
}
