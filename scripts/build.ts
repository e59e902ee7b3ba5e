import { buildRelease } from './releaseBuild';
import { script } from './run';

script(async () => {
  await buildRelease();
  console.log('The release is in dist/. Run it with "npm run serve".');
});
