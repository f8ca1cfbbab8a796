import type { InputDefinition } from '@/lib/inputs/inputDefinition';

export const COOLING_AND_WEAR_TOPICS: Record<string, InputDefinition[]> = {};
