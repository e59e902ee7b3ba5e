import { demoOptions, describeDemo } from '@dev/demo';
import { startStandIn } from '@dev/standIn/standIn';
import { FAULTS } from '@dev/standIn/switches';

import { script, stopSignal } from './run';
import { buildDemoWeb, DEMO_WEB } from './webBuild';

script(async () => {
  const options = await demoOptions();
  await buildDemoWeb();

  const server = await startStandIn({ ...options, webRoot: DEMO_WEB });
  console.log(`
The stand-in is running, in memory. Another build finds it with EXPO_PUBLIC_API_URL=${server.apiUrl}
${describeDemo(server.url)}
Switches: PUT any of these as JSON to ${server.url}/dev/switches
  latencyMs  the delay before each answer
  fault      ${FAULTS.join(', ')}, or null
  only       with a fault: the requests that it strikes, such as "/transition" or "PUT /api/slots"
  times      with a fault: how often it strikes`);

  await stopSignal();
  await server.stop();
});
