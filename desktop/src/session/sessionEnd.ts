import { type EndReason, getEndReason } from '@outboard/protocol';

import { PlatformError } from '../platforms/platform';
import type { SessionEnd } from './sessionState';

/** The sentence of these reasons cannot name the cause, so the error's message is shown too. */
const REASONS_WITH_DETAIL: EndReason[] = [
  'capture-failed',
  'encoder-failed',
  'virtual-display-failed',
];

export function createSessionEnd(reason: EndReason): SessionEnd {
  return { reason, problem: null, detail: null };
}

/** Describes `error` for the user, with the PlatformError among its causes if there is one. */
export function toSessionEnd(error: unknown): SessionEnd {
  const causes: Error[] = [];
  for (let cause = error; cause instanceof Error; cause = cause.cause) causes.push(cause);
  const reason = getEndReason(error, 'capture-failed');
  const messages = new Set(causes.map((cause) => cause.message));
  return {
    reason,
    problem: causes.find((cause) => cause instanceof PlatformError)?.problem ?? null,
    detail: REASONS_WITH_DETAIL.includes(reason) ? [...messages].join(': ') : null,
  };
}
