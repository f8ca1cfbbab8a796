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
  innerWall: '#414A58',
  /** The top cone faces away from the lights, so it needs a lighter color to match `innerWall`. */
  innerCone: '#6B7A92',
  floor: '#2B3441',
  tuyereStock: '#8794A5',
  frameSteel: '#62738B',
  ground: '#252E3A',
  plot: '#424E5F',
  road: '#1A2029',
  ballast: '#4A4540',
  grass: '#23402F',
  tree: '#3D7550',
  lightConcrete: '#A3A8AC',
  cladding: '#CBD5E1',
  roof: '#4273B3',
  steel: '#97A7BC',
  machine: '#E2B33C',
  white: '#E6EAEF',
  red: '#C4483E',
  brick: '#A98468',
  basinWater: '#3F9BCB',
  rawWater: '#35707F',
  sinter: '#7A5647',
  coal: '#1D2127',
  highlight: DARK_COLORS.primary,
};

export type SceneColor = keyof typeof SCENE_COLORS;
