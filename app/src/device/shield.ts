/** On a phone each control asks `finger` itself: no view can be put above a native sheet. */
export const shieldPoint: (point: { x: number; y: number }, reach: number, forMs: number) => void = () =>
  undefined;
