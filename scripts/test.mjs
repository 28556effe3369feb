// Runs every check, the quickest first, and goes on after a failure so that one run shows them all.
import { ensureChromium } from './lib/chromium.mjs';
import { ensureDependencies } from './lib/dependencies.mjs';
import { main, npm, progress } from './lib/shell.mjs';

const STEPS = ['lint', 'typecheck', 'test:unit', 'test:phones', 'build:web', 'build:phones', 'test:e2e'];

await main(async () => {
  await ensureDependencies();
  await ensureChromium();

  const results = [];
  for (const step of STEPS) {
    progress(step);
    const started = Date.now();
    const passed = await npm(['run', '--silent', step], { stdout: 'inherit' }).then(
      () => true,
      () => false,
    );
    results.push({ step, passed, seconds: Math.round((Date.now() - started) / 1000) });
  }

  for (const { step, passed, seconds } of results)
    console.log(`${passed ? 'ok    ' : 'FAILED'} ${step} (${seconds} s)`);
  if (results.some(({ passed }) => !passed)) process.exitCode = 1;
});
