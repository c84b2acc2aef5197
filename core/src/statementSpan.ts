/** What is wrong with a statement's first and last day, if anything. */
export function spanProblem({ from, to }: { from: string; to: string }): 'backwards' | 'tooLong' | undefined {
  if (to < from) return 'backwards';
  const yearLater = `${String(Number(from.slice(0, 4)) + 1).padStart(4, '0')}${from.slice(4)}`;
  return to >= yearLater ? 'tooLong' : undefined;
}
