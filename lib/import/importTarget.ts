import type { Advice, Figure } from '@/lib/display/figures';
import type { InputDefinitions, InputValues } from '@/lib/inputs/inputDefinition';
import type { InputBinding, InputGroup } from '@/lib/inputs/inputEntries';

export interface MaterialTypeOption<Type = string> {
  value: Type;
  label: string;
  /** Words that identify the type in a material name. */
  keywords: readonly string[];
  /** The type under which a material of this one may have been stored, as nut coke under coke. */
  parentType?: Type;
  /** The target has exactly one material of the type, which every row of the type fills. */
  isSingle?: boolean;
  /** Whether the type's fines are screened out, so a row such as "Sinter return fines" is not the material itself. */
  isScreened?: boolean;
  /** Whether the type's oxides may be given as per cent of its ash. */
  isFuel?: boolean;
  /** Whether the type's carbon is the total, which fixed carbon must not fill. */
  hasTotalCarbon?: boolean;
  /** The fields that a material of the type does not have. */
  ignoredKeys?: readonly string[];
}

/** What table detection needs to know about a list of materials. */
export interface MaterialSchema<Key extends string = string, Type = string> {
  definitions: InputDefinitions<Key>;
  /** The weight or share column. A file without it keeps the stored values. */
  weightKey: NoInfer<Key>;
  /** The material types, in order of precedence. */
  types?: readonly MaterialTypeOption<Type>[];
  /** The type of a material whose name has no keyword. */
  defaultType?: Type;
  /** Whether a material stores the date of its analysis. */
  hasDates?: boolean;
}

/** A row of a burden or blend, reduced to the fields that an import can change. */
export interface BlendMaterial {
  /** The stored material's id, or null for a material that the import adds. */
  id: string | null;
  name: string;
  type?: string;
  /** A material that is not in use has a weight of 0. In a change, only the values that it sets. */
  values: InputValues<string>;
  /** An ISO date. */
  analyzedOn?: string | null;
}

export interface MaterialChange extends BlendMaterial {
  id: string;
  isNew: boolean;
}

/** The headline results of a burden or blend, and what the user must know about them. */
export interface BlendOutcome {
  figures: Figure[];
  advice: Advice[];
}

export interface BlendTarget extends MaterialSchema {
  kind: 'blend';
  /** The id of the furnace or case, under which the destinations that the user chooses are remembered. */
  id: string;
  title: string;
  materials: readonly BlendMaterial[];
  /** How many more materials the list can hold. */
  freeMaterialCount: number;
  /** Applies `changes` to the stored record, and returns the function that undoes them. */
  applyChanges: (changes: readonly MaterialChange[]) => () => void;
  /** Checks the material that results from `change`. Amber advice deselects it, and red excludes it. */
  checkChange: (change: BlendMaterial) => Advice[];
  evaluateChanges: (changes: readonly MaterialChange[]) => BlendOutcome;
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
