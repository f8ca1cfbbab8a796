import type { Advice, Figure } from '@/lib/display/figures';
import type { InputDefinitions, InputValues } from '@/lib/inputs/inputDefinition';
import type { InputBinding, InputGroup } from '@/lib/inputs/inputEntries';

export interface MaterialTypeOption<Type = string> {
  value: Type;
  label: string;
  /** Words that identify the type in a material name. */
  keywords: readonly string[];
}

/** What table detection needs to know about a list of materials. */
export interface MaterialSchema<Key extends string = string, Type = string> {
  definitions: InputDefinitions<Key>;
  /** The weight or share column. A file without it keeps the stored values. */
  weightKey: NoInfer<Key>;
  /** In order of precedence. The last one applies when no keyword matches. */
  types?: readonly MaterialTypeOption<Type>[];
}

/** A row of a burden or blend, reduced to the fields that an import can change. */
export interface BlendMaterial {
  /** Null for a material that the import adds. */
  id: string | null;
  name: string;
  type?: string;
  values: InputValues<string>;
}

export interface BlendTarget extends MaterialSchema {
  kind: 'blend';
  title: string;
  materials: readonly BlendMaterial[];
  maxMaterialCount: number;
  /** Each change holds only the values that it sets. An empty list restores the original materials. */
  applyChanges: (changes: readonly BlendMaterial[]) => void;
  /** Checks the material that results from `change`. Red advice excludes it from the import. */
  checkChange: (change: BlendMaterial) => Advice[];
  /** Returns the headline results that `changes` would give. */
  listOutcomeFigures: (changes: readonly BlendMaterial[]) => Figure[];
}

export interface FormChange {
  binding: InputBinding;
  value: number | null;
}

export interface FormTarget {
  kind: 'form';
  title: string;
  groups: readonly InputGroup[];
  /** Returns the message for `changes` that contradict each other or the stored inputs, or null. */
  findConflict?: (changes: readonly FormChange[]) => string | null;
}

/** What an import fills: a snapshot of the screen that started it. */
export type ImportTarget = BlendTarget | FormTarget;
