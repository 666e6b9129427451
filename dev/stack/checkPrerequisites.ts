import { execa } from 'execa';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

export async function checkPrograms(): Promise<void> {
  // macOS has a `java` stub on PATH without Java, so only running it tells.
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    throw new Error('Java is missing: the Firestore emulator needs `java` on PATH.');
  }
  if (!(await which('firebase', { nothrow: true }))) {
    throw new Error('The Firebase CLI is missing: `firebase` must be on PATH.');
  }
}

export async function checkPortsAreFree(host: string, ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch {
      throw new Error(`Port ${port} (${name}) is busy: stop what uses it, or set ELSESAID_PORT_BASE.`);
    }
    await once(server.close(), 'close');
  }
}
