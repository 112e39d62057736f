import type { FastifyRequest } from 'fastify';
import { OUTDATED, PROTOCOL, PROTOCOL_HEADER } from '@/contract/protocol';
import { Refusal } from '@/contract/refusal';
import { Mismatch } from './errors';

const SERVER_TOO_OLD =
  'The server is older than this app. Ask whoever runs it to update it. Your scores are safe.';
const REOPEN =
  'This app has been updated. Reload it, then close all its tabs and open it again. Your scores are safe.';
const AXIOS_ACCEPT = 'application/json, text/plain, */*';

/** Whether the caller named this server's protocol, and so wants receipts and player updates. */
export const namesProtocol = ({ headers }: FastifyRequest): boolean => PROTOCOL_HEADER in headers;

/** Either way round, the call could lose a field or show a wrong result, so nothing of it is applied. */
export function checkProtocol({ headers }: FastifyRequest): void {
  const named = String(headers[PROTOCOL_HEADER] ?? PROTOCOL);
  if (!/^\d+$/.test(named)) throw new Refusal('invalid', 'Golf-Protocol must be a whole number.');
  if (Number(named) < PROTOCOL) throw new Mismatch(OUTDATED.message);
  if (Number(named) > PROTOCOL) throw new Mismatch(SERVER_TOO_OLD);
}

/**
 * Release 1.0 works results out by its own rules, so it is sent no records. It names no protocol, like an outside
 * client, but is axios inside a browser or React Native, which set a User-Agent that axios on Node does not.
 */
export function refuseRecordsToFirstRelease(request: FastifyRequest): void {
  const { accept, 'user-agent': agent = '', 'accept-language': language } = request.headers;
  if (namesProtocol(request) || accept !== AXIOS_ACCEPT) return;
  if (agent.startsWith('Mozilla/') && language) throw new Mismatch(REOPEN);
  if (/^okhttp\/| CFNetwork\//.test(agent)) throw new Mismatch(OUTDATED.message);
}
