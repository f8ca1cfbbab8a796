import { useState } from 'react';
import { TextInput } from 'react-native';
import { useStableCallback } from '@/components/ui/useStableCallback';

/** The props that make a number field one link of a chain. */
export interface FieldFocus {
  ref: (input: TextInput | null) => void;
  autoFocus: boolean;
  returnKeyType: 'next' | 'done';
  onSubmitEditing: () => void;
}

interface FieldChain<Key> {
  getFocus: (key: Key) => FieldFocus;
  /** Android ignores `autoFocus` in a modal that is still opening, so a sheet calls this once it is shown. */
  focusFirst: () => void;
}

/** Chains the fields `keys` so that Next moves on, starting in `firstKey`, and Done on the last one calls `onDone`. */
export function useFieldChain<Key extends string>(
  keys: readonly Key[],
  firstKey: Key | undefined,
  onDone: () => void,
): FieldChain<Key> {
  const [inputs] = useState(() => new Map<Key | undefined, TextInput | null>());
  const finishChain = useStableCallback(onDone);
  return {
    getFocus(key) {
      const nextKey = keys.at(keys.indexOf(key) + 1);
      return {
        ref: (input) => void inputs.set(key, input),
        autoFocus: key === firstKey,
        returnKeyType: nextKey ? 'next' : 'done',
        onSubmitEditing: () => (nextKey ? inputs.get(nextKey)?.focus() : finishChain()),
      };
    },
    focusFirst() {
      if (![...inputs.values()].some((input) => input?.isFocused())) inputs.get(firstKey)?.focus();
    },
  };
}
