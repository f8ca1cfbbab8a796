import { buildRecord, getKeys } from '@/lib/core/records';
import type { InputDefinition, InputDefinitions, InputValues } from './inputDefinition';

/** An input with its stored value and the default that applies while that value is null. */
export interface InputEntry {
  definition: InputDefinition;
  value: number | null;
  defaultValue: number;
}

/** An editable entry: the props of a `NumberField`. */
export interface InputBinding extends InputEntry {
  /** Unique within the binding's `InputGroup`. */
  inputId: string;
  /** `valueBeforeEdit` is the value from before the user started typing. */
  onChange: (value: number | null, valueBeforeEdit?: number | null) => void;
}

export interface InputGroup {
  /** Names the record and section that hold the inputs. Confirmed defaults are stored under it. */
  id: string;
  title: string;
  bindings: readonly InputBinding[];
}

export function listInputEntries<Key extends string>(
  definitions: InputDefinitions<Key>,
  values: InputValues<NoInfer<Key>>,
  defaults: Record<NoInfer<Key>, number>,
): InputEntry[] {
  return getKeys(definitions).map((key) => ({
    definition: definitions[key],
    value: values[key],
    defaultValue: defaults[key],
  }));
}

/** Returns one binding per definition. An edit calls `onPatch` with the changed key only, and with the patch that reverts the edit. */
export function bindInputs<Key extends string>(
  definitions: InputDefinitions<Key>,
  values: InputValues<NoInfer<Key>>,
  defaults: Record<NoInfer<Key>, number>,
  onPatch: (
    patch: Partial<InputValues<NoInfer<Key>>>,
    revertPatch: Partial<InputValues<NoInfer<Key>>>,
  ) => void,
): Record<Key, InputBinding> {
  return buildRecord(getKeys(definitions), (key) => ({
    inputId: key,
    definition: definitions[key],
    value: values[key],
    defaultValue: defaults[key],
    onChange: (value, valueBeforeEdit = values[key]) =>
      onPatch(
        buildRecord([key], () => value),
        buildRecord([key], () => valueBeforeEdit),
      ),
  }));
}

/** Returns `values` with each null replaced by its entry in `defaults`. */
export function resolveInputs<Key extends string>(
  values: InputValues<NoInfer<Key>>,
  defaults: Record<Key, number>,
): Record<Key, number> {
  return buildRecord(getKeys(defaults), (key) => values[key] ?? defaults[key]);
}
