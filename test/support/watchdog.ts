import type { BrowserContext } from '@playwright/test';

/** Chromium's own line for a request that failed or was answered with a 4xx or 5xx. */
const FAILED_REQUEST = /^Failed to load resource/;

/** Notes every console error, uncaught error and request to another host. */
export function watch(context: BrowserContext, serverUrl: string) {
  const problems: string[] = [];
  const allowed: RegExp[] = [];

  context.on('console', (message) => {
    if (message.type() === 'error') problems.push(`${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (failure) => problems.push(`Uncaught ${failure.error().stack || failure.error()}`));
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== serverUrl) problems.push(`Request to ${request.url()}`);
  });

  return {
    /** For a test that goes offline or is refused on purpose. */
    allowFailedRequests: () => void allowed.push(FAILED_REQUEST),
    allow: (problem: RegExp) => void allowed.push(problem),
    unexpected: () => problems.filter((problem) => !allowed.some((pattern) => pattern.test(problem))),
  };
}

export type Watchdog = ReturnType<typeof watch>;
