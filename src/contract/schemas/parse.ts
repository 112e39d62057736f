import * as v from 'valibot';
import { Refusal } from '../refusal';

/** Stands in for the library's wording wherever a schema has no message of its own. */
function plainMessage(issue: v.BaseIssue<unknown>): string {
  const key = issue.path?.at(-1)?.key;
  if (typeof key !== 'string') return 'The request is not in the expected form.';
  return issue.input === undefined ? `“${key}” is missing.` : `“${key}” is not in the expected form.`;
}

export function parseOrRefuse<S extends v.GenericSchema>(schema: S, input: unknown): v.InferOutput<S> {
  const parsed = v.safeParse(schema, input, { abortEarly: true, message: () => '' });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  throw new Refusal('invalid', issue.message || plainMessage(issue));
}

/** For forms: the first problem of each field, by its dotted path, such as "tees.0.slope". */
export function fieldProblems(schema: v.GenericSchema, input: unknown): Record<string, string> {
  const { issues = [] } = v.safeParse(schema, input, { abortPipeEarly: true, message: () => '' });
  const problems: Record<string, string> = {};
  for (const issue of issues) problems[v.getDotPath(issue) ?? ''] ??= issue.message || plainMessage(issue);
  return problems;
}
