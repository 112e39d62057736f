// An ESLint rule. The import plugins' `no-cycle` passes over `import type`, by which most tangles here would begin.
import { readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import ts from 'typescript';

const root = fileURLToPath(new URL('..', import.meta.url));
const { config } = ts.readConfigFile(`${root}tsconfig.json`, ts.sys.readFile);
const { options } = ts.parseJsonConfigFileContent(config, ts.sys, root);
const known = new Map();

function importsIn(file, text) {
  return ts.preProcessFile(text).importedFiles.flatMap(({ fileName, pos }) => {
    const found =
      /^(\.|@\/)/.test(fileName) && ts.resolveModuleName(fileName, file, options, ts.sys).resolvedModule;
    return found ? { target: found.resolvedFileName, pos } : [];
  });
}

function savedImportsOf(file) {
  const version = `${file} ${statSync(file).mtimeMs}`;
  if (!known.has(version)) known.set(version, importsIn(file, readFileSync(file, 'utf8')));
  return known.get(version);
}

function pathBetween(from, to, seen) {
  if (from === to) return [to];
  if (seen.has(from)) return undefined;
  seen.add(from);
  for (const { target } of savedImportsOf(from)) {
    const rest = pathBetween(target, to, seen);
    if (rest) return [from, ...rest];
  }
  return undefined;
}

export default {
  meta: { type: 'problem', messages: { cycle: 'This import leads back here: {{path}}.' } },
  create: (context) => ({
    Program() {
      const { filename, sourceCode } = context;
      const seen = new Set();
      for (const { target, pos } of importsIn(filename, sourceCode.text)) {
        const path = pathBetween(target, filename, seen)
          ?.map((file) => relative(root, file))
          .join(' → ');
        if (path)
          context.report({ loc: sourceCode.getLocFromIndex(pos), messageId: 'cycle', data: { path } });
      }
    },
  }),
};
