import { buildDemoWeb } from '../../scripts/webBuild';

export default () => buildDemoWeb();
