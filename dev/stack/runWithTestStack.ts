import { execa } from 'execa';
import { runWithShutdown, shutDown } from './shutdown';
import { LOOPBACK_HOST } from './stackAddress';

const TEST_PORT_BASE = 4200;

// Runs a shell command against a fresh stack, or against the one that started this process.
runWithShutdown(async () => {
  if (!process.env.ELSESAID_HOST) {
    const { startStack } = await import('./startStack');
    await startStack({
      host: LOOPBACK_HOST,
      portBase: Number(process.env.ELSESAID_PORT_BASE ?? TEST_PORT_BASE),
      exportDirectory: null,
      replayPath: process.env.ELSESAID_REPLAY,
      hasTestControls: true,
      printLine: () => {},
    });
  }
  const command = process.argv.slice(2).join(' ');
  const { exitCode } = await execa(command, { shell: true, preferLocal: true, stdio: 'inherit', reject: false });
  await shutDown(exitCode ?? 1);
});
