import type { PushSender } from '@server/push/pushSender';

/** A `GERLA_PUSH_SENDER` that shows each notice in the terminal instead of on a phone. */
export const send: PushSender['send'] = async ({ title, body }) => {
  console.log(`Push notice: ${title} · ${body}`);
};
