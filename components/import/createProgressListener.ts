import type { ProgressListener, ReadProgress } from '@/lib/import/cells';

/** Returns a listener that shows each step, lets a frame and any tap through, and rejects once `signal` is aborted. */
export function createProgressListener(
  signal: AbortSignal,
  showProgress: (progress: ReadProgress) => void,
): ProgressListener {
  return async (progress) => {
    if (!signal.aborted) showProgress(progress);
    await new Promise(requestAnimationFrame);
    if (signal.aborted) throw new Error('The operation was aborted.');
  };
}
