import type { Drawing } from '@/lib/charts/drawing';
import { convertProse } from '@/lib/display/convertProse';
import type { Figure } from '@/lib/display/figures';
import { createUnitLabel } from '@/lib/display/units';
import type { FacilitySize } from '@/lib/engine/projects/studies/facilityTypes';
import type { ScenarioId } from '@/lib/scenes/furnace/interior/scenarioLayout';
import type { ToolLink } from './toolLink';

const WORDS_PER_MINUTE = 180;
const EXAMPLE_DURATION_MIN = 1;

export type LessonIllustration = { caption: string } & (
  | { kind: 'drawing'; buildDrawing: (width: number) => Drawing }
  | { kind: 'interior'; scenarioId: ScenarioId | null }
  | { kind: 'charging' }
  | { kind: 'facility'; facility: FacilitySize }
);

export interface WorkedExample {
  problem: string;
  steps: { label: string; working: string; result: string }[];
  conclusion: string;
}

export interface Question {
  prompt: string;
  options: string[];
  correctIndex: number;
  explanation: string;
}

export interface Lesson {
  /** The route segment and the key of the stored progress. */
  id: string;
  title: string;
  summary: string;
  introduction: string;
  illustration: LessonIllustration;
  sections: { heading: string; paragraphs: string[] }[];
  /** What to observe or ask about in a working plant. */
  plantAdvice: string;
  /** Fixed figures, which stay metric like the prose. */
  keyFigures: (Omit<Figure, 'unit'> & { unit?: string })[];
  /** Runs the engine, so it is called only for the open lesson. */
  buildExample: () => WorkedExample;
  questions: Question[];
  /** What to try in `tool`. */
  exercise: string;
  tool: ToolLink;
}

function countWords(texts: readonly string[]): number {
  return texts.join(' ').split(' ').length;
}

/** Returns the text of `lesson` other than its worked example. */
function listLessonTexts(lesson: Lesson): string[] {
  return [
    lesson.introduction,
    lesson.illustration.caption,
    ...lesson.sections.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs]),
    lesson.plantAdvice,
    ...lesson.keyFigures.flatMap(({ label, value }) => [label, value]),
    ...lesson.questions.flatMap(({ prompt, options, explanation }) => [prompt, ...options, explanation]),
    lesson.exercise,
  ];
}

export function estimateReadingMinutes(lesson: Lesson): number {
  return Math.round(countWords(listLessonTexts(lesson)) / WORDS_PER_MINUTE) + EXAMPLE_DURATION_MIN;
}

export function listKeyFigures({ keyFigures }: Lesson): Figure[] {
  return keyFigures.map(({ unit = '', ...figure }) => ({ ...figure, unit: createUnitLabel(unit) }));
}

/** Returns the worked example of `lesson`, with the fixed quantities of its text in the user's units too. */
export function buildLessonExample(lesson: Lesson): WorkedExample {
  const { problem, steps, conclusion } = lesson.buildExample();
  return {
    problem: convertProse(problem),
    steps: steps.map(({ label, working, result }) => ({
      label: convertProse(label),
      working: convertProse(working),
      result,
    })),
    conclusion: convertProse(conclusion),
  };
}
