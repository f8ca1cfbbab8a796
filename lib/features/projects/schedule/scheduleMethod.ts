import type { MethodNote } from '@/lib/display/methodNote';

export const CRITICAL_PATH_NOTE: MethodNote = {
  title: 'Critical path',
  evidence: 'derived',
  text: 'A task starts on the day after the last task that it waits for, or on the later date that you set. Every calendar day counts. Float is the delay that a task can take without moving the finish; a task with none is critical.',
};
