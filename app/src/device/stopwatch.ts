/**
 * Returns a reader of the milliseconds since this call. The steady clock stops while a phone sleeps and the wall
 * clock can be set back, so whichever has run further is believed.
 */
export function startStopwatch(): () => number {
  const steadyStart = performance.now();
  const wallStart = Date.now();
  let furthest = 0;
  return () => (furthest = Math.max(furthest, performance.now() - steadyStart, Date.now() - wallStart));
}
