import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { DEV_VARIABLES } from './buildDevServer';
import { startMailInbox } from './startMailInbox';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const ADDRESS_PATTERN = /http:\/\/127\.0\.0\.1:\d+/;

interface ServerProcess {
  url: string;
  /** Resolves to the exit code, which is null when `signal` ended the process. */
  stopProcess: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Runs the production entry in a process of its own, on a free loopback port. */
export async function spawnServer(variables: Record<string, string>): Promise<ServerProcess> {
  const inbox = await startMailInbox(() => {});
  const child = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...DEV_VARIABLES,
      NODE_ENV: 'production',
      PORT: '0',
      LOG_LEVEL: 'info',
      SMTP_URL: inbox.smtpUrl,
      ...variables,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit').then(inbox.closeInbox);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const address = String(chunk).match(ADDRESS_PATTERN);
      if (address) resolve(address[0]);
    });
    child.once('exit', (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode} before listening.`)),
    );
  });
  // The rest of the log is drained unread, so that a full pipe never blocks the server.
  child.stdout.removeAllListeners('data').resume();
  return {
    url,
    async stopProcess(signal) {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
