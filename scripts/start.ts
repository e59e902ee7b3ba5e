import { parseArgs } from 'node:util';

import { demoOptions, describeDemo, startDemo } from '@dev/demo';

import { script, stopSignal } from './run';
import { buildDemoWeb, DEMO_WEB } from './webBuild';

script(async () => {
  const { fresh } = parseArgs({ options: { fresh: { type: 'boolean' } } }).values;
  const otherBackend = process.env.EXPO_PUBLIC_API_URL;
  const options = await demoOptions();
  await buildDemoWeb(otherBackend);

  const server = await startDemo({ ...options, webRoot: DEMO_WEB, anyBackend: Boolean(otherBackend) }, fresh);
  console.log(`\nGerla is running.\n${describeDemo(server.url)}`);
  console.log('Ctrl+C stops it. "npm start -- --fresh" loads the demo shop anew, dated from now.');

  await stopSignal();
  await server.stop();
});
