import { useEffect, useState } from 'react';
import type { MatrixAssessment, MatrixProblem } from '@/lib/engine/furnace/charging/assessMatrix';
import { suggestChargingMatrix } from '@/lib/engine/furnace/charging/suggestChargingMatrix';

/** The search returns to the event loop after this long, so that touches are handled while it runs. */
const SLICE_DURATION_MS = 30;

/** Runs the matrix search until it ends or the component unmounts. It is undefined while running. */
export function useMatrixSuggestion(problem: MatrixProblem): MatrixAssessment | null | undefined {
  const [suggestion, setSuggestion] = useState<MatrixAssessment | null>();
  useEffect(() => {
    const search = suggestChargingMatrix(problem);
    function runSlice(): void {
      const deadline = performance.now() + SLICE_DURATION_MS;
      let step = search.next();
      while (!step.done && performance.now() < deadline) step = search.next();
      if (step.done) setSuggestion(step.value);
      else timeoutId = setTimeout(runSlice);
    }
    let timeoutId = setTimeout(runSlice);
    return () => clearTimeout(timeoutId);
  }, [problem]);
  return suggestion;
}
