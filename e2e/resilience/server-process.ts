import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import project from '../../package.json' with { type: 'json' };

const MAIN = join(import.meta.dirname, '../../server/src/main.ts');

// The sizes that `npm start` gives. Its .env is left out, since that may name real services.
const HEAP_FLAGS = project.scripts.start.split(' ').filter((word) => word.startsWith('--max-'));

export type ServerProcess = {
  url: string;
  pid: number | undefined;
  logLines: string[];
  /** Gives the exit code, or null if the signal ended it. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
};

/** Runs the production entry point, and resolves once it listens. */
export async function startServerProcess(settings: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...HEAP_FLAGS, MAIN], { env: settings, stdio: ['ignore', 'pipe', 'inherit'] });
  const ended = once(child, 'close');
  const logLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    child.once('close', () => reject(new Error(`The server ended before it listened.\n${logLines.join('\n')}`)));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = line.match(/Server listening at ([^"]+)/)?.[1];
      if (address) resolve(address);
    });
  });

  async function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await ended;
    return child.exitCode;
  }

  return { url, pid: child.pid, logLines, stop };
}
