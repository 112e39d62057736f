import { OUTDATED } from '@/contract/protocol';
import { Refusal } from '@/contract/refusal';
import { isDatabaseFailure, isDiskFull } from './db/failures';

export const BODY_MEGABYTES = 2;

/** Something that the server depends on is down. The message is fit to show a golfer. */
export class Outage extends Error {}

/** The app and the server are of different releases. It is a 503, on which every release keeps its queue. */
export class Mismatch extends Error {}

interface ErrorReply {
  status: number;
  code: string;
  message: string;
}

/** Fastify's own messages may quote the request, so none is passed on. */
function refusalFor(status: number): Refusal {
  if (status === 413) return new Refusal('too_large', `A request holds at most ${BODY_MEGABYTES} MB.`);
  if (status === 403 || status === 404) return new Refusal('not_found', 'There is nothing at that address.');
  return new Refusal('invalid', 'The request could not be read. Check its address, and send JSON.');
}

export function describeError(error: unknown): ErrorReply {
  if (error instanceof Refusal) return error;
  if (error instanceof Mismatch) return { status: 503, code: OUTDATED.code, message: error.message };
  if (error instanceof Outage) return { status: 503, code: 'unavailable', message: error.message };
  const { statusCode, code } = Object(error);
  // A phone that loses its signal in mid-reply is no fault of the server's.
  if (code === 'ERR_STREAM_PREMATURE_CLOSE') return refusalFor(400);
  if (statusCode >= 400 && statusCode < 500) return refusalFor(statusCode);
  if (isDiskFull(error)) {
    return { status: 507, code: 'disk_full', message: 'The server’s disk is full. Tell whoever runs it.' };
  }
  if (isDatabaseFailure(error)) {
    const message = 'The server cannot use its database just now. Try again in a moment.';
    return { status: 503, code: 'unavailable', message };
  }
  return { status: 500, code: 'internal', message: 'Something went wrong on the server. Try again.' };
}
