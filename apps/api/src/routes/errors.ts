import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { Refusal } from '@dogear/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage.ts';
import { BODY_BYTES } from './json-body.ts';

const OUTAGE_RETRY_SECONDS = 5;

export const nothingHere = () => new Refusal('notFound', 'There is nothing at this address.');

const unreadable = () =>
  new Refusal('invalid', 'The request could not be read. Check its headers and content type.');

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { code, statusCode = 500 } = error as Partial<FastifyError>;
  if (code === 'FST_ERR_BAD_URL' || [403, 404, 414].includes(statusCode)) return nothingHere();
  if (statusCode === 413) {
    return new Refusal('tooLarge', `A request's body is at most ${BODY_BYTES >> 20} MB.`);
  }
  if (statusCode < 500) return unreadable();
  return isOutage(error)
    ? new Refusal('unavailable', 'The server cannot use its storage just now. Try again shortly.')
    : new Refusal('serverFault', 'Something went wrong on the server. Try again.');
}

/** Gives an error of any origin the API's one shape. */
export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  const { status, retryAfterSeconds = status === 503 ? OUTAGE_RETRY_SECONDS : 0 } = refusal;
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds) reply.header('Retry-After', retryAfterSeconds);
  if (status === 401) reply.header('WWW-Authenticate', 'Bearer');
  reply.code(status).type('application/json; charset=utf-8');
  reply.send(JSON.stringify({ error: refusal }));
}

/** For what Node refuses before there is a request: broken HTTP, or headers that are too long. */
export function answerBrokenRequest({ code }: NodeJS.ErrnoException, socket: Socket): void {
  const refusal =
    code === 'HPE_HEADER_OVERFLOW'
      ? new Refusal('tooLarge', "A request's address and headers are at most 16 KB.")
      : unreadable();
  const body = JSON.stringify({ error: refusal });
  // A request that only timed out gets no answer, so that its sender tries again.
  if (socket.writable && code?.startsWith('HPE_')) {
    const head = [
      `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
      'Content-Type: application/json',
      `Content-Length: ${Buffer.byteLength(body)}`,
      'Connection: close',
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}
