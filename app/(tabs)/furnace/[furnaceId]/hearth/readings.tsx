import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';
import { ReadingsScreen } from '@/components/hearth/ReadingsScreen';

export default function ReadingsRoute(): ReactElement {
  return <FurnaceRoute title="Saved readings" screen={ReadingsScreen} />;
}
