import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { registerCleanup } from './testServer';

function readOutput(command, ...commandArguments) {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return { uid: Number(readOutput('id', '-u', 'postgres')), gid: Number(readOutput('id', '-g', 'postgres')) };
}

/** Creates a cluster for the current test. It listens only on a socket in its own temporary directory. */
export async function startPostgresCluster() {
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const directory = mkdtempSync(path.join(tmpdir(), 'ironstave-'));
  const owner = getClusterOwner();
  chownSync(directory, owner.uid, owner.gid);
  const runPgCtl = (...commandArguments) =>
    promisify(execFile)(path.join(binaryDirectory, 'pg_ctl'), ['--pgdata=data', ...commandArguments], {
      ...owner,
      cwd: directory,
      env: { LC_ALL: 'C', PGCTLTIMEOUT: '180' },
    });
  const startCluster = () =>
    runPgCtl('start', '--log=postgres.log', '--options', `-h '' -p 5432 -k '${directory}'`);
  // Immediate mode skips the shutdown checkpoint, so the next start runs crash recovery.
  const crashCluster = () => runPgCtl('stop', '--mode=immediate');
  /** Sends `signal` to the postmaster and to each of its processes. */
  function signalCluster(signal) {
    const [postmasterId] = readFileSync(path.join(directory, 'data/postmaster.pid'), 'utf8').split('\n');
    const childIds = readOutput('pgrep', '-P', postmasterId).split('\n');
    for (const processId of [postmasterId, ...childIds]) process.kill(Number(processId), signal);
  }

  registerCleanup(() => crashCluster().finally(() => rmSync(directory, { recursive: true })));

  await runPgCtl('initdb', '--options', '--username=postgres --auth=trust --encoding=UTF8 --no-sync');
  await startCluster();
  return {
    databaseUrl: `postgres://postgres@localhost:5432/postgres?host=${directory}`,
    startCluster,
    crashCluster,
    signalCluster,
  };
}
