import { buildRecord, getKeys } from '@/lib/core/records';
import type { Advice, Figure } from '@/lib/display/figures';
import type { BlendMaterial, BlendTarget, MaterialSchema } from '@/lib/import/importTarget';
import type { InputValues } from '@/lib/inputs/inputDefinition';

export type BlendRecord<Key extends string> = { id: string; name: string; type?: string } & InputValues<Key>;

export interface BlendOptions<Key extends string, Row extends BlendRecord<Key>> extends MaterialSchema<
  Key,
  NoInfer<Row['type']> & string
> {
  title: string;
  rows: readonly Row[];
  /** Returns a row with a new id and empty inputs. */
  createRow: (name: string, type: NoInfer<Row>['type']) => NoInfer<Row>;
  /** Receives the whole list, once for Apply and once for Undo. */
  onChange: (rows: NoInfer<Row>[]) => void;
  maxRowCount?: number;
  /** Red advice excludes the row from the import. */
  checkRow?: (row: NoInfer<Row>) => Advice | Advice[] | null;
  /** Returns the headline results of a list of rows, which the preview shows before and after. */
  listFigures?: (rows: NoInfer<Row>[]) => Figure[];
}

const DEFAULT_MAX_ROW_COUNT = 100;

/** Adapts a feature's own rows to the import flow. Fields that the import does not know are kept. */
export function createBlendTarget<Key extends string, Row extends BlendRecord<Key>>(
  options: BlendOptions<Key, Row>,
): BlendTarget {
  const { title, definitions, weightKey, types, rows, createRow, onChange, checkRow, listFigures } = options;

  function buildRow({ id, name, type, values }: BlendMaterial): Row {
    // `type` is always the value of one of `types`.
    const row = rows.find((storedRow) => storedRow.id === id) ?? createRow(name, type as Row['type']);
    return { ...row, ...values, name, ...(types && { type }) };
  }

  function mergeChanges(changes: readonly BlendMaterial[]): Row[] {
    const updatedRows = rows.map((row) => {
      const change = changes.find(({ id }) => id === row.id);
      return change ? buildRow(change) : row;
    });
    return [...updatedRows, ...changes.filter(({ id }) => id === null).map(buildRow)];
  }

  return {
    kind: 'blend',
    title,
    definitions,
    weightKey,
    types,
    materials: rows.map((row) => ({
      id: row.id,
      name: row.name,
      type: row.type,
      values: buildRecord(getKeys(definitions), (key) => row[key]),
    })),
    maxMaterialCount: options.maxRowCount ?? DEFAULT_MAX_ROW_COUNT,
    applyChanges: (changes) => onChange(mergeChanges(changes)),
    checkChange: (change) => [checkRow?.(buildRow(change)) ?? []].flat(),
    listOutcomeFigures: (changes) => listFigures?.(mergeChanges(changes)) ?? [],
  };
}
