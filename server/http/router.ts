import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import get from 'lodash/get';
import isNil from 'lodash/isNil';
import type { z } from 'zod';

import type { FieldCode } from '@domain/errorCodes';

import { notFound, Refusal } from '../refusal';
import type { Services } from '../services';

export interface AppEnv {
  /** Absent when the app is called directly, without a socket. */
  Bindings?: HttpBindings;
  Variables: { services: Services };
}

function fieldCode(issue: z.core.$ZodIssue, input: unknown): FieldCode {
  if (issue.code === 'too_small') return 'too_small';
  if (issue.code === 'too_big') return 'too_large';
  return issue.path.length > 0 && isNil(get(input, issue.path)) ? 'required' : 'invalid';
}

function invalidInput({ issues }: z.ZodError, input: unknown) {
  const fields: Record<string, FieldCode> = {};
  const messages = issues.map((issue) => {
    const field = issue.path.join('.') || 'body';
    fields[field] ??= fieldCode(issue, input);
    return `${field}: ${issue.message}`;
  });
  return new Refusal('invalid_input', messages.join('; '), { fields });
}

export const createRouter = <Env extends AppEnv = AppEnv>() =>
  new OpenAPIHono<Env>({
    defaultHook: (result) => {
      if (result.success) return;
      throw result.target === 'param' ? notFound('record') : invalidInput(result.error, get(result, 'data'));
    },
  });
