import { evaluateBlowDown, evaluateBlowIn } from '@/__tests__/fixtures/planExamples';
import releasedTexts from '@/__tests__/fixtures/releasedChecklistTexts.json';
import checkIdsByText from '@/lib/storage/migrations/002-check-ids.json';

it.each(releasedTexts)(
  'migrates every format 1 tick of a $kind checklist for $purpose $options',
  ({ kind, texts, ...fields }) => {
    const ticks = Object.fromEntries(texts.map((text) => [checkIdsByText[text], true]));

    const { checklist } = (kind === 'blowIn' ? evaluateBlowIn : evaluateBlowDown)({ ...fields, ticks });

    expect(checklist.filter((item) => item.done)).toHaveLength(texts.length);
  },
);
