import { AxiosError, isAxiosError } from 'axios';

import type { ErrorBody } from './generated';

/** A failed request, classified so that screens need no HTTP status codes. */
export type Problem = {
  kind: keyof typeof defaultMessages;
  /** Text for the user. */
  message: string;
  /** The server's error code, or null if the response has no error body. */
  code: string | null;
  fieldErrors: ErrorBody['fieldErrors'];
};

const defaultMessages = {
  unreachable: 'Can’t reach Tailscope. Check your connection.',
  timeout: 'Tailscope is taking too long to answer.',
  unauthorized: 'You had been signed out. Try again.',
  forbidden: 'You don’t have access to this.',
  notFound: 'This is no longer available.',
  tooLarge: 'That is too large to send.',
  rateLimited: 'Too many requests. Try again in a moment.',
  rejected: 'Tailscope couldn’t accept that request.',
  server: 'Something went wrong on our side. Try again.',
  unknown: 'Something went wrong. Try again.',
};

const kindsByStatus: Record<number, Problem['kind']> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  413: 'tooLarge',
  429: 'rateLimited',
};

function getProblemKind(error: unknown): Problem['kind'] {
  if (!isAxiosError(error)) return 'unknown';
  if (!error.response) return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
  const { status } = error.response;
  return kindsByStatus[status] ?? (status >= 500 ? 'server' : 'rejected');
}

export function getProblem(error: unknown): Problem {
  // The body of a proxy's error or of a 413 is plain text, on which these fields are undefined.
  const body = isAxiosError<Partial<ErrorBody> | undefined>(error)
    ? error.response?.data
    : undefined;
  const kind = getProblemKind(error);
  // A 401 opens SignIn, so the user would read the server's "Sign in" only after signing in.
  const serverMessage = kind === 'unauthorized' ? undefined : body?.message;
  return {
    kind,
    message: serverMessage ?? defaultMessages[kind],
    code: body?.code ?? null,
    fieldErrors: body?.fieldErrors ?? {},
  };
}
