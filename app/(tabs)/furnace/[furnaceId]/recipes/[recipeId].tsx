import type { ReactElement } from 'react';
import { RecipeScreen } from '@/components/recipes/RecipeScreen';
import { FurnaceRoute } from '@/components/furnace/FurnaceRoute';

export default function RecipeRoute(): ReactElement {
  return <FurnaceRoute title="Recipe" screen={RecipeScreen} />;
}
