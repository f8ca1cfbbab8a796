import type { ReactElement } from 'react';
import { FurnaceRoute } from '@/components/furnace/setup/FurnaceRoute';
import { CorrectedRecipeScreen } from '@/components/operations/corrections/CorrectedRecipeScreen';

export default function RecipeRoute(): ReactElement {
  return <FurnaceRoute title="Recipe" screen={CorrectedRecipeScreen} />;
}
