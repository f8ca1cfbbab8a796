/** The product areas and their subjects, lowest first. Code imports only from its own subject and earlier ones. */
const SUBJECTS_BY_AREA = {
  system: ['settings', 'requests', 'feedback', 'update', 'premium', 'backup', 'sending'],
  furnace: [
    'setup',
    'burden',
    'recipes',
    'flux',
    'heat-balance',
    'periods',
    'burden-cost',
    'charging',
    'permeability',
    'interior',
    'trials',
  ],
  operations: [
    'shifts',
    'action-plans',
    'delays',
    'days',
    'hearth',
    'casts',
    'analyses',
    'corrections',
    'tuyeres',
    'tapholes',
    'cooling',
    'hearth-wear',
    'trends',
    'measurements',
    'log-import',
    'daily-report',
    'handover',
  ],
  plants: ['cases', 'carbon', 'cbam'],
  planners: ['common', 'blow-down', 'blow-in', 'plans'],
  projects: ['pricing', 'schedule', 'studies', 'repairs'],
  learning: ['glossary', 'lessons', 'tour'],
  dashboard: ['sample', 'sharing', 'tools', 'search', 'more', 'home'],
};

const SUBJECT_ROOTS = ['components', 'lib/features', 'lib/engine', 'lib/scenes'];
const TABLES_ROOT = 'lib/storage/tables';
const AREAS = Object.keys(SUBJECTS_BY_AREA);
/** The files that assemble the app from every area. */
const ASSEMBLY_FILES = ['components/*.{ts,tsx}', `${TABLES_ROOT}/allTables.ts`];

function restrictAreas(files, areas, subjectPaths = []) {
  const group = [
    ...areas.flatMap((area) => [...SUBJECT_ROOTS, TABLES_ROOT].map((root) => `@/${root}/${area}/*`)),
    ...subjectPaths.flatMap((path) => SUBJECT_ROOTS.map((root) => `@/${root}/${path}/*`)),
    `@/${TABLES_ROOT}/allTables`,
  ];
  const message = 'This import is against the order of areas and subjects in dev/lint/areas.js.';
  return {
    files,
    ignores: ASSEMBLY_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

/** ESLint configs that reject an import from a later area or subject, and from any area in infrastructure. */
const AREA_CONFIGS = [
  restrictAreas(['{components,lib}/**/*.{ts,tsx}'], AREAS),
  ...AREAS.flatMap((area, areaIndex) => {
    const laterAreas = AREAS.slice(areaIndex + 1);
    const subjectPaths = SUBJECTS_BY_AREA[area].map((subject) => `${area}/${subject}`);
    return [
      restrictAreas([`${TABLES_ROOT}/${area}/**/*.ts`], laterAreas),
      ...subjectPaths.map((path, index) =>
        restrictAreas(
          SUBJECT_ROOTS.map((root) => `${root}/${path}/**/*.{ts,tsx}`),
          laterAreas,
          subjectPaths.slice(index + 1),
        ),
      ),
    ];
  }),
];

module.exports = { AREA_CONFIGS };
