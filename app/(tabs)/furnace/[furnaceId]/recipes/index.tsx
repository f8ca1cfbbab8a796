import type { ReactElement } from 'react';
import { RecipeListScreen } from '@/components/furnace/recipes/RecipeListScreen';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';

export default function RecipeListRoute(): ReactElement {
  return <FurnaceRoute title="Recipes" screen={RecipeListScreen} />;
}
