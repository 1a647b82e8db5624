import { json } from 'node:stream/consumers';

async function runJob(job) {
  try {
    const { default: run } = await import(`./jobs/${job.do}.js`);
    return await run(job);
  } catch (error) {
    return { error: error.code ?? error.message };
  }
}

/** Reads a JSON array of jobs on standard input and prints their results. */
export default async function main() {
  // Libraries log warnings, and standard output is for the results alone.
  console.log = console.error;
  const results = [];
  for (const job of await json(process.stdin)) results.push(await runJob(job));
  process.stdout.write(`${JSON.stringify(results)}\n`);
}
