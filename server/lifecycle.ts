import { exitWith } from './startupError';

/** Registers a step of the shutdown. The steps run last first. */
export type OnStop = (step: () => Promise<unknown>) => void;

/** Starts a server, and stops it in good order on a signal. */
export async function runUntilSignal(start: (onStop: OnStop) => Promise<unknown>): Promise<void> {
  const steps: Parameters<OnStop>[0][] = [];
  // These listeners stay, because under npm one Ctrl-C arrives twice.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  try {
    await Promise.race([start((step) => steps.push(step)), signalled]);
    await signalled;
    for (const step of steps.toReversed()) await step();
  } catch (error) {
    exitWith(error);
  }
  process.exit();
}
