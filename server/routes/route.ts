import type { FastifyReply, FastifyRequest } from 'fastify';
import type { GenericSchema } from 'valibot';
import { Refusal } from '@/contract/refusal';
import type { Session } from '../auth/sessions';
import type { Context } from '../context';

interface Described {
  method: 'GET' | 'POST';
  path: string;
  summary: string;
  body?: GenericSchema;
  /** Describes what a good call is answered with. */
  reply: GenericSchema;
  /** Query parameters, each with what it means. */
  query?: Record<string, string>;
  /** The holder of a link may call it too, so it must keep them to their rounds. */
  byLink?: boolean;
}

/** A route needs a session unless it says that it is open. What `handle` gives is the JSON reply. */
export type Route = Described &
  (
    | { open: true; handle: (context: Context, request: FastifyRequest) => unknown }
    | {
        open?: false;
        handle: (context: Context, request: FastifyRequest, session: Session, reply: FastifyReply) => unknown;
      }
  );

/** The id or invite code in the path. Text that could be neither becomes one that finds nothing. */
export function pathKey(request: FastifyRequest): string {
  const [given = ''] = Object.values(request.params as Record<string, string>);
  return /^[\da-f-]{1,36}$/i.test(given) ? given.toLowerCase() : 'unknown';
}

/** Where the links that people share point. */
export const publicOrigin = ({ publicUrl }: Context, { protocol, host }: FastifyRequest): string =>
  publicUrl ?? `${protocol}://${host}`;

export function queryText(request: FastifyRequest, name: string): string | undefined {
  const given = (request.query as Record<string, string | string[] | undefined>)[name];
  if (Array.isArray(given)) throw new Refusal('invalid', `Give “${name}” only once.`);
  return given;
}
