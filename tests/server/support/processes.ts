import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { TEST_ENVIRONMENT } from './environment';

const running = new Set();

/** Each holds database connections, of which the suite has only so many. */
export const endProcesses = () =>
  Promise.all([...running].map((run) => run.end('SIGKILL')));

afterAll(endProcesses);

/** Runs a program of the production build with these settings and no others. */
function launch(program, args, environment) {
  const file = join(__dirname, '../../../server/dist', `${program}.js`);
  const child = spawn(process.execPath, [file, ...args], { env: environment });
  const run = { child, stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream]
      .setEncoding('utf8')
      .on('data', (text) => (run[stream] += text));
  }
  run.finished = once(child, 'close').then(([status]) => {
    running.delete(run);
    return { status, stdout: run.stdout, stderr: run.stderr };
  });
  run.end = (signal) => {
    child.kill(signal);
    return run.finished;
  };
  running.add(run);
  return run;
}

/** Resolves to `{ status, stdout, stderr }`. */
export const runOperator = (environment, ...args) =>
  launch('operator', args, environment).finished;

const launchServer = (environment) =>
  launch('main', [], { ...TEST_ENVIRONMENT, ...environment });

/** For a start that must fail. Resolves to `{ status, stdout, stderr }`. */
export const failToStart = (environment) => launchServer(environment).finished;

/**
 * Starts the production server and waits until it listens. `stop` and `kill`
 * resolve to `{ status, stdout, stderr }`; what is left ends with the test file.
 */
export async function spawnServer(environment) {
  const run = launchServer(environment);
  const port = await new Promise((resolve, reject) => {
    const watch = () => {
      const listening = /"port":(\d+),"msg":"listening"/.exec(run.stdout);
      if (!listening) return;
      run.child.stdout.off('data', watch);
      resolve(listening[1]);
    };
    run.child.stdout.on('data', watch);
    run.finished.then(({ stderr }) => reject(new Error(stderr)));
  });
  return {
    port,
    baseURL: `http://127.0.0.1:${port}`,
    log: () => run.stdout + run.stderr,
    stop: () => run.end('SIGTERM'),
    kill: () => run.end('SIGKILL'),
  };
}
