/** An installed app is on the phone already. */
export function keepAppOffline(_worksHere: () => boolean) {}

export async function takeUpWaitingRelease() {}
