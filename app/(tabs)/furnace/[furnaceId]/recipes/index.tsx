import type { ReactElement } from 'react';
import { RecipeListScreen } from '@/components/recipes/RecipeListScreen';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';

export default function RecipeListRoute(): ReactElement {
  return <FurnaceRoute title="Recipes" screen={RecipeListScreen} />;
}
