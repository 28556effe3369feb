// Runs every check, and goes on after a failure so that one run shows them all.
import { availableParallelism } from 'node:os';
import { ensureChromium } from './lib/chromium.mjs';
import { ensureDependencies } from './lib/dependencies.mjs';
import { main, npm, progress } from './lib/shell.mjs';

/** None depends on another. The longest come first, so that the lanes end together. */
const WITHOUT_A_BROWSER = ['test:phones', 'build:phones', 'test:unit', 'build:web', 'lint', 'typecheck'];
/** A step keeps about two cores busy. */
const LANES = Math.max(1, Math.floor(availableParallelism() / 2));

/** @param {number} start */
const secondsSince = (start) => Math.round((Date.now() - start) / 1000);

/**
 * @param {string} step
 * @param {() => Promise<unknown>} work
 */
async function check(step, work) {
  progress(step);
  const start = Date.now();
  const failure = await work().then(
    () => null,
    (/** @type {Error} */ error) => error.message,
  );
  return { step, failure, seconds: secondsSince(start) };
}

/**
 * Prints a step's output in one piece, since steps run side by side.
 * @param {string} step
 */
function runAside(step) {
  /** @type {Buffer[]} */
  const output = [];
  return npm(['run', '--silent', step], { onOutput: (piece) => output.push(piece) }).finally(() =>
    console.log(`\n── ${step} ──\n${Buffer.concat(output)}`),
  );
}

async function runInBrowsers() {
  await ensureChromium();
  await npm(['run', '--silent', 'test:e2e'], { onOutput: (piece) => process.stdout.write(piece) });
}

await main(async () => {
  const start = Date.now();
  await ensureDependencies();
  progress('Running every check takes up to 20 minutes on four cores. The browser tests come last.');

  const waiting = [...WITHOUT_A_BROWSER];
  /** @type {Awaited<ReturnType<typeof check>>[]} */
  const results = [];
  async function runLane() {
    while (waiting.length > 0) {
      const step = /** @type {string} */ (waiting.shift());
      results.push(await check(step, () => runAside(step)));
    }
  }
  await Promise.all(Array.from({ length: LANES }, runLane));
  results.push(await check('test:e2e', runInBrowsers));

  for (const { step, failure, seconds } of results)
    console.log(failure ? `FAILED ${step} (${seconds} s): ${failure}` : `ok     ${step} (${seconds} s)`);
  console.log(`${secondsSince(start)} s in all`);
  if (results.some(({ failure }) => failure)) process.exitCode = 1;
});
