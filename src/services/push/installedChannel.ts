import type { PushChannel } from './pushChannel';

/** Metro puts the module that GERLA_PUSH_CHANNEL names in the place of this one. */
export const pushChannel = null as PushChannel | null;
