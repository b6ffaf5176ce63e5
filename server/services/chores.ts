import type { Logger } from '../logger';

/** Work that falls due by the clock. It must be safe for several processes to do at once. */
export interface Chore {
  name: string;
  everyMs: number;
  run(): Promise<void>;
}

export interface RunningChores {
  /** Does every chore now, in order. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

export function startChores(chores: readonly Chore[], logger: Logger): RunningChores {
  const loops = chores.map((chore) => {
    let latest = Promise.resolve();
    let waiting = 0;
    const run = (): Promise<void> => {
      waiting += 1;
      latest = latest
        .then(() => chore.run())
        .catch((error: unknown) => logger.error({ error, chore: chore.name }, 'A chore failed'))
        .finally(() => (waiting -= 1));
      return latest;
    };
    const timer = setInterval(() => waiting === 0 && run(), chore.everyMs);
    const stop = (): Promise<void> => {
      clearInterval(timer);
      return latest;
    };
    return { run, stop };
  });

  return {
    async runAll() {
      for (const loop of loops) await loop.run();
    },
    async stop() {
      await Promise.all(loops.map((loop) => loop.stop()));
    },
  };
}
