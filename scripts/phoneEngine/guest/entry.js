import './phoneGlobals';
import { guestClock, hostModule } from './host';

const runner = hostModule('runner');
const jobFiles = require.context('../../engine/jobs', false, /\.js$/);

async function runJobs() {
  for (const job of runner.jobs) {
    const start = guestClock();
    try {
      const result = await jobFiles(`./${job.do}.js`).default(job);
      runner.report({ result, ms: guestClock() - start });
    } catch (error) {
      const { stack } = error.cause ?? error;
      runner.report({ result: { error: error.code ?? error.message }, stack });
    }
  }
}

runJobs();
