const { spawn } = require('node:child_process');
const { ROOT_DIRECTORY } = require('./settings');

const runningChildren = new Set();

process.on('exit', () => runningChildren.forEach(child => child.kill()));

/**
 * Starts a child process, which is stopped when this process exits.
 * `completion` rejects if the child fails before `stop` is called.
 */
const startProcess = (command, commandArguments, { env, ...options } = {}) => {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...env },
    ...options,
  });
  runningChildren.add(child);

  const completion = new Promise((resolve, reject) => {
    child.on('error', error =>
      reject(new Error(`Cannot start ${command}: ${error.message}`)),
    );
    child.on('exit', (code, signal) => {
      runningChildren.delete(child);
      if (code === 0 || child.killed) {
        resolve();
      } else {
        reject(
          new Error(
            `${child.spawnargs.join(' ')} exited with ${code ?? signal}`,
          ),
        );
      }
    });
  });

  return {
    completion,
    pid: child.pid,
    stop: signal => {
      child.kill(signal);
      return completion;
    },
  };
};

const runProcess = (command, commandArguments, options) =>
  startProcess(command, commandArguments, options).completion;

/** Runs a script's `main`, and prints a failure as its message alone. */
const runScript = async main => {
  // Node emits no `exit` event for an unhandled signal, which would leave the children running.
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal =>
    process.on(signal, (_name, signalNumber) =>
      process.exit(128 + signalNumber),
    ),
  );
  try {
    await main();
  } catch (error) {
    console.error(`\n${error.message}`);
    process.exit(1);
  }
};

module.exports = { runProcess, runScript, startProcess };
