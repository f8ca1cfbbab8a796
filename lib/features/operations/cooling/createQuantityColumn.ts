import type { TableColumn } from '@/lib/display/figures';
import { formatHeading } from '@/lib/display/formatNumber';
import type { Unit } from '@/lib/display/unitTable';

export function createQuantityColumn(label: string, unit: Unit): TableColumn {
  return { label: formatHeading(label, unit), isNumeric: true };
}
