import { MS_PER_MINUTE } from '@/lib/core/constants';
import { TOUR_STEPS } from './tourSteps';

const CAPTION_WORDS_PER_MINUTE = 150;

export interface TourPosition {
  stepIndex: number;
  sentenceIndex: number;
}

/** Returns the position of the sentence that follows `position`, or null after the last one. */
export function getNextPosition({ stepIndex, sentenceIndex }: TourPosition): TourPosition | null {
  if (sentenceIndex + 1 < TOUR_STEPS[stepIndex].sentences.length)
    return { stepIndex, sentenceIndex: sentenceIndex + 1 };
  return stepIndex + 1 < TOUR_STEPS.length ? { stepIndex: stepIndex + 1, sentenceIndex: 0 } : null;
}

/** Returns the time in milliseconds for which `sentence` stays highlighted without narration. */
export function estimateCaptionDuration(sentence: string): number {
  return (sentence.split(' ').length * MS_PER_MINUTE) / CAPTION_WORDS_PER_MINUTE;
}
