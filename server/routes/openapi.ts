import { type ConversionConfig, toJsonSchema, toJsonSchemaDefs } from '@valibot/to-json-schema';
import * as v from 'valibot';
import { awardItemSchema, batchSchema, pickItemSchema, scoreItemSchema } from '@/contract/schemas/entries';
import { name, version } from '../../package.json';
import * as replies from './replies';
import type { Route } from './route';

const errorSchema = v.object({ code: v.string(), message: v.string() });

// A batch lets any item through, so as to reject a bad one alone. A client needs the good ones described.
const goodBatchSchema = v.object({
  ...batchSchema.entries,
  scores: v.optional(v.array(scoreItemSchema)),
  wolfPicks: v.optional(v.array(pickItemSchema)),
  awards: v.optional(v.array(awardItemSchema)),
});

const definitions = { ...replies };

const CONVERSION: ConversionConfig = {
  target: 'draft-2020-12',
  typeMode: 'input',
  errorMode: 'ignore',
  overrideRef: ({ referenceId }) => `#/components/schemas/${referenceId}`,
};

function contentOf(source: v.GenericSchema, type = 'application/json'): object {
  const described = source === batchSchema ? goodBatchSchema : source;
  const { $schema, $defs, ...schema } = toJsonSchema(described, { ...CONVERSION, definitions });
  return { [type]: { schema } };
}

const PATH_KEY = /:(\w+)/g;

function operation({ path, summary, open, body, reply, query = {} }: Route): object {
  const schema = { type: 'string' };
  const content = contentOf(reply, path.endsWith('.csv') ? 'text/csv' : undefined);
  return {
    summary,
    ...(open && { security: [] }),
    parameters: [
      ...[...path.matchAll(PATH_KEY)].map(([, name]) => ({ name, in: 'path', required: true, schema })),
      ...Object.entries(query).map(([name, description]) => ({ name, in: 'query', description, schema })),
    ],
    ...(body && { requestBody: { content: contentOf(body) } }),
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
      schemas: toJsonSchemaDefs(definitions, CONVERSION),
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'A refusal or a failure', content: contentOf(errorSchema) } },
    },
  };
}
