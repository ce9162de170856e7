// Writes server/openapi.json and the app's types. With --check, fails if either is out of date instead.
import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';

import generateTypes, {astToString, COMMENT_HEADER} from 'openapi-typescript';

const document = execFileSync('scripts/python.sh', ['-m', 'shoplark.openapi'], {encoding: 'utf8'});
const types = await generateTypes(JSON.parse(document), {defaultNonNullable: false});
const contentsByPath = {
  'server/openapi.json': document,
  'src/services/api/schema.d.ts': COMMENT_HEADER + astToString(types),
};

for (const [path, content] of Object.entries(contentsByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is out of date. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
