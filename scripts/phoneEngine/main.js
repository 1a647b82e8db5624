import { json } from 'node:stream/consumers';
import { bundleEngines } from './bundle';
import { runJobs } from './runJobs';

/** The engine runner, on a phone's bundle. Times and stack traces go to standard error. */
export default async function main() {
  const jobs = await json(process.stdin);
  bundleEngines();
  const reports = await runJobs(jobs);
  reports.forEach(({ ms, stack }, index) =>
    console.error(`${jobs[index].do}: ${stack ?? `${ms} ms`}`),
  );
  process.stdout.write(`${JSON.stringify(reports.map(({ result }) => result))}\n`);
}
