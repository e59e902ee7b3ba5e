import { script } from './run';
import { buildDemoWeb } from './webBuild';

script(buildDemoWeb);
