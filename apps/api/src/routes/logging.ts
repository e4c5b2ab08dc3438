import type { FastifyReply, FastifyRequest } from 'fastify';

export type LogSettings = boolean | { level?: string; stream?: { write(line: string): void } };

/** Databases and parsers quote the value that they refuse, and it may be someone's details. */
const withoutQuotedText = (message: string) => message.replace(/["'`“(<].*/s, '…');

function describeError(error: unknown): { type: string; message: string; stack: string } {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const { name, message, stack = '', code, cause }: NodeJS.ErrnoException = error;
  const frames = stack.replace(message, '').match(/^ +at .*$/gm) ?? [];
  return {
    type: name,
    message: withoutQuotedText(message),
    stack: frames.join('\n'),
    ...(code && { code }),
    ...(cause !== undefined && { cause: describeError(cause) }),
  };
}

/** The route's pattern stands for the address, which can hold a search for a person. */
const describeRequest = ({ method, routeOptions }: FastifyRequest) => ({
  method,
  route: routeOptions.url,
});

export const loggerOptions = (settings: LogSettings = false) =>
  settings && {
    ...(settings === true ? {} : settings),
    serializers: { err: describeError, req: describeRequest },
  };

export function logAnswer(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const ms = Math.round(reply.elapsedTime * 10) / 10;
  request.log.info({ ...describeRequest(request), status: reply.statusCode, ms }, 'answered');
  done();
}
