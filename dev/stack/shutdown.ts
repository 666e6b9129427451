type StopFunction = () => unknown;

const stopFunctions: StopFunction[] = [];
let isShuttingDown = false;

export function registerStop(stop: StopFunction): void {
  stopFunctions.unshift(stop);
}

/** Stops everything that was registered, newest first, and exits. */
export async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  for (const stop of stopFunctions) await stop();
  process.exit(exitCode);
}

/** Runs `main`; its failure prints one line, and that or a signal stops everything. */
export function runWithShutdown(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(130));
  main().catch((error: Error) => {
    if (!isShuttingDown) console.error(error.message);
    return shutDown(1);
  });
}
