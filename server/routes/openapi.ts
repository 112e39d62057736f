import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import { batchSchema, pickItemSchema, scoreItemSchema } from '@/contract/schemas/entries';
import { name, version } from '../../package.json';
import type { Route } from './route';

const errorSchema = v.object({ code: v.string(), message: v.string() });

// A batch lets any item through, so as to reject a bad one alone. A client needs the good ones described.
const goodBatchSchema = v.object({
  ...batchSchema.entries,
  scores: v.optional(v.array(scoreItemSchema)),
  wolfPicks: v.optional(v.array(pickItemSchema)),
});

function jsonContent(source: v.GenericSchema): object {
  const { $schema, ...schema } = toJsonSchema(source === batchSchema ? goodBatchSchema : source, {
    target: 'draft-2020-12',
    typeMode: 'input',
    errorMode: 'ignore',
  });
  return { 'application/json': { schema } };
}

const PATH_KEY = /:(\w+)/g;

function operation({ path, summary, open, body, query = {} }: Route): object {
  const schema = { type: 'string' };
  const content = path.endsWith('.csv')
    ? { 'text/csv': { schema } }
    : { 'application/json': { schema: { type: 'object' } } };
  return {
    summary,
    ...(open && { security: [] }),
    parameters: [
      ...[...path.matchAll(PATH_KEY)].map(([, name]) => ({ name, in: 'path', required: true, schema })),
      ...Object.entries(query).map(([name, description]) => ({ name, in: 'query', description, schema })),
    ],
    ...(body && { requestBody: { content: jsonContent(body) } }),
    responses: {
      200: { description: 'Done', content },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function describeApi(routes: Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[route.path.replace(PATH_KEY, '{$1}')] ??= {})[route.method.toLowerCase()] = operation(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: name, version },
    security: [{ token: [] }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'A refusal or a failure', content: jsonContent(errorSchema) } },
    },
  };
}
