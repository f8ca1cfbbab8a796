import type { ReactElement } from 'react';
import { RecipeScreen } from '@/components/furnace/recipes/RecipeScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function RecipeRoute(): ReactElement {
  return <FurnaceRoute title="Recipe" screen={RecipeScreen} />;
}
