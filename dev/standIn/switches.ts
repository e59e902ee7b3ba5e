import { z } from 'zod';

export const FAULTS = [
  'offline',
  'timeout',
  'lost_answer',
  'wifi_login',
  'unauthorized',
  'locked',
  'conflict',
  'server_error',
] as const;
type Fault = (typeof FAULTS)[number];

const MAX_LATENCY_MS = 60_000;
/** Only a change to one record can conflict. */
const RECORD_WRITE = /^(POST|PUT|DELETE) \/api\/(reservations|slots|offers)\/./;

export const switchChangeSchema = z
  .strictObject({
    latencyMs: z.int().min(0).max(MAX_LATENCY_MS),
    fault: z.enum(FAULTS).nullable(),
    only: z.string(),
    times: z.int().positive(),
  })
  .partial();

interface SwitchChange extends Omit<z.infer<typeof switchChangeSchema>, 'only'> {
  only?: string | RegExp;
}

/**
 * What is wrong with the backend right now. A fault strikes every request, or those whose
 * `METHOD /api/path` contains or matches `only`, until it is cleared or has struck `times` times.
 */
export function createSwitches() {
  let latencyMs = 0;
  let active: Omit<SwitchChange, 'latencyMs'> = {};

  return {
    get: () => ({ ...active, latencyMs, fault: active.fault ?? null }),
    set({ latencyMs: latency = latencyMs, ...fault }: SwitchChange) {
      latencyMs = latency;
      if (fault.fault !== undefined) active = fault;
    },
    reset() {
      latencyMs = 0;
      active = {};
    },
    /** The fault that this request meets. Asking uses up one of its `times`. */
    strike(request: string): Fault | null {
      const { fault, only = '', times } = active;
      const aimedAt = typeof only === 'string' ? request.includes(only) : only.test(request);
      if (!fault || !aimedAt || (fault === 'conflict' && !RECORD_WRITE.test(request))) return null;
      if (times) active = times > 1 ? { ...active, times: times - 1 } : {};
      return fault;
    },
  };
}

export type Switches = ReturnType<typeof createSwitches>;
