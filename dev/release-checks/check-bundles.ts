// Fails if a phone bundle in the `expo export` directory given as the argument holds a module that must not ship.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import prettyBytes from 'pretty-bytes';

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string }>;
}

const exportDirectory = process.argv[2] ?? '';

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8')) as Value;
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const platform of ['android', 'ios'] as const) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);

  assert.ok(sources.includes('/index.tsx'), `The ${platform} source map does not list /index.tsx`);
  const forbiddenSources = sources.filter((source) => /^\/(dev|tests|benchmarks|server)\//.test(source));
  assert.deepEqual(forbiddenSources, [], `The ${platform} bundle holds ${forbiddenSources.join(', ')}`);

  const sizeText = prettyBytes(statSync(path.join(exportDirectory, bundle)).size);
  console.log(`${platform}: ${sizeText} of bytecode from ${sources.length} modules, none from dev/`);
}
