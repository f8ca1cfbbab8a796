import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;

/** The rule for the name of a furnace, material, recipe or any other saved item. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

const COPY_SUFFIX = ' copy';

/** Returns the name for a duplicate of `name`, within `MAX_NAME_LENGTH`. */
export function createCopyName(name: string): string {
  return name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}
