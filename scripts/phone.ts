import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { demoOptions, describeDemo, startDemo } from '@dev/demo';

import { expo, script, stopSignal } from './run';
import { buildDemoWeb, DEMO_SETTINGS, DEMO_WEB } from './webBuild';

const EVERY_ADDRESS = ['0.0.0.0', '::'];

function localAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new Error('This computer is on no network. Join the phone’s Wi-Fi, or set HOST.');
  return found.address;
}

script(async () => {
  const { fresh } = parseArgs({ options: { fresh: { type: 'boolean' } } }).values;
  const options = await demoOptions(process.env.HOST || localAddress());
  const address = EVERY_ADDRESS.includes(options.host) ? localAddress() : options.host;
  await buildDemoWeb();

  const server = await startDemo({ ...options, webRoot: DEMO_WEB }, fresh);
  const url = `http://${address}:${server.port}`;
  console.log(`\nGerla is running for everyone on this network.\n${describeDemo(url)}`);
  console.log(
    'Scan the code below with Expo Go. If the phone cannot reach this address, set HOST to one that it can.\n',
  );

  const metro = expo(['start', '--go'], {
    ...DEMO_SETTINGS,
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL || `${url}/api`,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  });
  await Promise.race([metro, stopSignal()]).finally(server.stop);
  // Takes Metro along.
  process.exit();
});
