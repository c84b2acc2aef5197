import { shieldPoint } from '../device/shield';

/** The two halves of a double tap are up to 450 ms apart. */
const GUARD_MS = 500;
/** For so long after a tap, whatever a slow reply draws at that point is guarded too. */
const LINGER_MS = 5_000;
/** In points: how far a thumb strays between two taps. */
const REACH = 20;

export interface Point {
  x: number;
  y: number;
}

interface Control {
  isAt: (point: Point) => boolean;
}

const controls = new Set<Control>();
let last: { point: Point; tappedAt: number; guardedAt: number; under: Set<Control> } | undefined;
let lookPlanned = false;

const controlsAt = (point: Point): Control[] => [...controls].filter((control) => control.isAt(point));

function lookUnderFinger(): void {
  lookPlanned = false;
  if (!last) return;
  const { point, under } = last;
  const arrived = controlsAt(point).filter((control) => !under.has(control));
  if (arrived.length === 0) return;
  arrived.forEach((control) => under.add(control));
  last.guardedAt = performance.now();
  shieldPoint(point, REACH, GUARD_MS);
}

/**
 * Where the user last tapped. That point takes no press for half a second after the tap, and again after a control
 * appears or moves there. The rest of the screen answers at once.
 */
export const finger = {
  tapped(point: Point): void {
    const now = performance.now();
    last = { point, tappedAt: now, guardedAt: now, under: new Set(controlsAt(point)) };
    shieldPoint(point, REACH, GUARD_MS);
  },

  /** It scrolls, so it no longer rests where it tapped. */
  moved(): void {
    if (last && performance.now() - last.guardedAt >= GUARD_MS) last = undefined;
  },

  guards({ x, y }: Point): boolean {
    if (!last || performance.now() - last.guardedAt >= GUARD_MS) return false;
    return Math.abs(x - last.point.x) <= REACH && Math.abs(y - last.point.y) <= REACH;
  },

  /** Follows a control until the returned function is called. */
  watch(control: Control): () => void {
    controls.add(control);
    return () => {
      controls.delete(control);
      finger.screenChanged();
    };
  },

  screenChanged(): void {
    if (!last || lookPlanned || performance.now() - last.tappedAt > LINGER_MS) return;
    lookPlanned = true;
    queueMicrotask(lookUnderFinger);
  },
};
