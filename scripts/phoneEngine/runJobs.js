import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { BUNDLE, BYTECODE, bundledAssetPath } from './bundle';
import { createHost } from './host';

// The flag turns on `hermescli`, through which the bundle reads its replies.
const engineCommand = () =>
  process.env.HERMES
    ? [process.env.HERMES, '-Xhermes-internal-test-methods', BYTECODE, '--']
    : [process.execPath, 'scripts/phoneEngine/bareEngine.js', BUNDLE];

/** Runs jobs from the bundle. Resolves to a `{ result, ms, stack }` for each. */
export async function runJobs(jobs) {
  const reports = [];
  const answer = createHost({
    jobs,
    log: console.error,
    report: (report) => void reports.push(report),
    readAsset: (location) => readFile(bundledAssetPath(location)),
  });
  const folder = mkdtempSync(join(tmpdir(), 'phone-engine-'));
  const replyPipe = join(folder, 'replies');
  execFileSync('mkfifo', [replyPipe]);
  const [program, ...args] = engineCommand();
  const engine = spawn(program, [...args, replyPipe], { stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(engine, 'exit');
  for await (const line of createInterface(engine.stdout)) {
    writeFileSync(replyPipe, await answer(line));
  }
  await exited;
  rmSync(folder, { recursive: true });
  if (reports.length < jobs.length) {
    throw new Error(`The engine stopped in ${JSON.stringify(jobs[reports.length])}`);
  }
  return reports;
}
