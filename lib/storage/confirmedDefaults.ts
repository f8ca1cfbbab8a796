import { z } from 'zod';
import type { Table } from './records';

/** The empty inputs of one `InputGroup` whose defaults the user has accepted. They keep following their source. */
const confirmedDefaultsSchema = z.object({ id: z.string(), inputIds: z.array(z.string()) });

export const CONFIRMED_DEFAULTS_TABLE: Table<z.infer<typeof confirmedDefaultsSchema>> = {
  name: 'confirmed_defaults',
  schema: confirmedDefaultsSchema,
};
