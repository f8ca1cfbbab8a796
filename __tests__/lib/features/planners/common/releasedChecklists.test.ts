import { evaluateBlowDown, evaluateBlowIn } from '@/__tests__/fixtures/planExamples';
import releasedTexts from '@/__tests__/fixtures/releasedChecklistTexts.json';

// A plan stores its ticks by text. Rewording a released item needs a migration of those ticks.
it.each(releasedTexts)(
  'keeps every tick of a released $kind checklist for $purpose $options',
  ({ kind, texts, ...fields }) => {
    const checklist = texts.map((text) => ({ text, done: true, isCustom: false }));

    const evaluation = (kind === 'blowIn' ? evaluateBlowIn : evaluateBlowDown)({ ...fields, checklist });

    expect(evaluation.checklist).toEqual(expect.arrayContaining(checklist));
  },
);
