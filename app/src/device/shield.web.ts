const ABOVE_SHEETS = '10000';

let shield: HTMLElement | undefined;

/** Lays a clear square over a point. It also covers links and fields, and a browser driver waits until it is gone. */
export function shieldPoint({ x, y }: { x: number; y: number }, reach: number, forMs: number): void {
  const square = document.createElement('div');
  Object.assign(square.style, {
    position: 'fixed',
    zIndex: ABOVE_SHEETS,
    left: `${x - reach}px`,
    top: `${y - reach}px`,
    width: `${2 * reach}px`,
    height: `${2 * reach}px`,
  });
  // A tap that starts on it must not become a click once it is gone, nor take the focus from a field.
  for (const start of ['touchstart', 'mousedown'])
    square.addEventListener(start, (event) => event.preventDefault());
  shield?.remove();
  shield = document.body.appendChild(square);
  setTimeout(() => square.remove(), forMs);
}
