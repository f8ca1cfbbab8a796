import type { ReactElement } from 'react';
import {
  createBlendTarget,
  type BlendOptions,
  type BlendRecord,
} from '@/lib/import/materials/createBlendTarget';
import { ImportButton, type ImportButtonProps } from './ImportButton';

/** Fills a list of materials from the table in a file. */
export function BlendImportButton<Key extends string, Row extends BlendRecord<Key>>({
  variant,
  ...blend
}: ImportButtonProps & BlendOptions<Key, Row>): ReactElement {
  return <ImportButton title={blend.title} variant={variant} createTarget={() => createBlendTarget(blend)} />;
}
