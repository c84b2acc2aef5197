import type { Examples } from './example';

export const PLAN_EXAMPLES = {} satisfies Examples;
