import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { useUnits } from './UnitsContext';

/**
 * Returns `value` with the object identities of the previous render wherever the two are equal. After a
 * change of units it returns a copy, so that everything derived from it is formatted again.
 */
export function useSharedStructure<Value>(value: Value): Value {
  const { choices } = useUnits();
  const [previous, setPrevious] = useState({ value, choices });
  const sharedValue =
    choices === previous.choices ? replaceEqualDeep(previous.value, value) : structuredClone(value);
  if (sharedValue !== previous.value || choices !== previous.choices)
    setPrevious({ value: sharedValue, choices });
  return sharedValue;
}
