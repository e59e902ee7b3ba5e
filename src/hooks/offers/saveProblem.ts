import { failureOf } from '@/services/backend/failure';

export type SaveProblem = 'noConnection' | 'serverTrouble' | 'deleted' | 'storage';

export function saveProblemIn(error: unknown): SaveProblem {
  const failure = failureOf(error);
  if (!failure) return 'storage';
  if (failure.kind === 'unreachable') return 'noConnection';
  return failure.kind === 'refused' && failure.code === 'not_found' ? 'deleted' : 'serverTrouble';
}
