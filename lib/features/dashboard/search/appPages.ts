import { PLANT_CATALOG } from '@/lib/features/plants/cases/plantCatalog';

/** A tool or setting that belongs to no furnace. */
export interface AppPage {
  title: string;
  description: string;
  /** Further words that find the page in a search. */
  keywords: string;
  route: string;
  /** Whether `route` is the first screen of a tab, which has no Back button. */
  isTab?: boolean;
}

export const APP_PAGES = {
  actionPlans: {
    title: 'Emergency action plans',
    description: 'What to do, step by step',
    keywords: 'SOP procedure troubleshooting',
    route: '/action-plans',
  },
  incidents: {
    title: 'Incident history',
    description: 'The action plans that were followed',
    keywords: 'emergency record',
    route: '/incidents',
  },
  sinter: {
    title: PLANT_CATALOG.sinter.title,
    description: PLANT_CATALOG.sinter.summary,
    keywords: 'sintering strand blend',
    route: '/plants/sinter',
  },
  coke: {
    title: PLANT_CATALOG.coke.title,
    description: PLANT_CATALOG.coke.summary,
    keywords: 'cokemaking battery coal blend CSR CRI',
    route: '/plants/coke',
  },
  pellet: {
    title: PLANT_CATALOG.pellet.title,
    description: PLANT_CATALOG.pellet.summary,
    keywords: 'pelletising induration concentrate',
    route: '/plants/pellet',
  },
  carbon: {
    title: 'Carbon and CBAM',
    description: 'CO₂, where to cut and the EU cost',
    keywords: 'footprint emissions decarbonisation',
    route: '/plants/carbon',
  },
  projects: {
    title: 'Feasibility studies and repair plans',
    description: 'Size, cost and schedule',
    keywords: 'project capital budget reline Gantt',
    route: '/projects',
    isTab: true,
  },
  newFurnace: {
    title: 'Add a furnace',
    description: 'A name and a working volume are enough',
    keywords: 'create new setup',
    route: '/new-furnace',
  },
  tour: {
    title: 'Guided 3D tour',
    description: 'From ore to iron',
    keywords: 'help introduction',
    route: '/tour',
  },
  courses: {
    title: 'Lessons',
    description: 'Short lessons with examples',
    keywords: 'course learn training',
    route: '/courses',
  },
  glossary: {
    title: 'Glossary',
    description: 'Every input in plain words',
    keywords: 'terms definitions help',
    route: '/more/glossary',
  },
  backup: {
    title: 'Backup and restore',
    description: 'An encrypted copy of your work',
    keywords: 'recovery code export archive',
    route: '/backup',
  },
  units: {
    title: 'Units',
    description: 'SI, India, US or your own mix',
    keywords: 'settings metric imperial Fahrenheit',
    route: '/more/units',
  },
} satisfies Record<string, AppPage>;

export type PageId = keyof typeof APP_PAGES;
