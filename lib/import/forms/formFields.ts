import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { InputBinding, InputGroup } from '@/lib/inputs/inputEntries';

export interface FormField extends InputBinding {
  /** Built from the group title, label and unit, so a remembered mapping survives a reordered form. */
  key: string;
  groupTitle: string;
}

export function listFormFields(groups: readonly InputGroup[]): FormField[] {
  return groups.flatMap(({ title, bindings }) =>
    bindings.map((binding) => ({
      ...binding,
      key: [title, binding.definition.label, binding.definition.unit].join('/'),
      groupTitle: title,
    })),
  );
}

/** Returns the definitions by key. A label that occurs in several groups gets its group title. */
export function getFormDefinitions(fields: readonly FormField[]): InputDefinitions<string> {
  return Object.fromEntries(
    fields.map(({ key, groupTitle, definition }) => {
      const isRepeated = fields.some(
        (other) => other.key !== key && other.definition.label === definition.label,
      );
      return [key, isRepeated ? { ...definition, label: `${groupTitle}: ${definition.label}` } : definition];
    }),
  );
}
