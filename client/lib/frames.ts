/** Markers move a few points a second, so a third of the screen's rate looks smooth and spares the battery. */
const FRAME_MS = 50;

const running = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/**
 * Calls `draw` with a progress from 0 to 1, and returns a way to stop early.
 * All animations share one timer, which runs only while one of them does.
 */
export function animate(durationMs: number, draw: (progress: number) => void): () => void {
  const startedAt = performance.now();
  const stop = (): void => {
    if (running.delete(step) && running.size === 0) clearInterval(timer);
  };
  function step(): void {
    const progress = durationMs > 0 ? Math.min(1, (performance.now() - startedAt) / durationMs) : 1;
    if (progress === 1) stop();
    draw(progress);
  }

  if (running.size === 0) timer = setInterval(() => running.forEach((next) => next()), FRAME_MS);
  running.add(step);
  step();
  return stop;
}
