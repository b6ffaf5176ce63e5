/** A reason not to start that the person at the terminal can put right. It is shown without a stack trace. */
export class StartupError extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
