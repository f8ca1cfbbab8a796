import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { ReadingsScreen } from '@/components/operations/hearth/ReadingsScreen';

export default function ReadingsRoute(): ReactElement {
  return <FurnaceRoute title="Saved readings" screen={ReadingsScreen} />;
}
