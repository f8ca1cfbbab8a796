import { DARK_COLORS } from '@/lib/display/tokens';

/** The dark theme, with the colors of structures that only the 3D scenes show. */
export const SCENE_COLORS = {
  ...DARK_COLORS,
  backdropCenter: '#232D3B',
  backdropEdge: '#0F141B',
  shellSteel: '#566579',
  darkSteel: '#394453',
  brightSteel: '#A3AFBE',
  lining: '#8E8070',
  copper: '#D08A52',
  concrete: '#4A525D',
  water: '#58B7FF',
};
