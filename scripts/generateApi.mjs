// Writes server/openapi.yaml from the server, then src/api/generated/ from that file.
// With --check it writes nothing, and fails if a committed file differs.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import generateTypeNodes, { astToString } from 'openapi-typescript';
import prettier from 'prettier';
import ts from 'typescript';
import { ROOT_DIRECTORY, runInServer } from './serverEnvironment.mjs';

const HEADER = '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n\n';

async function formatSource(source, file) {
  const filepath = path.join(ROOT_DIRECTORY, file);
  return prettier.format(HEADER + source, {
    ...(await prettier.resolveConfig(filepath)),
    filepath,
  });
}

async function generateEndpointsSource(schemaFile) {
  // The generator emits only TypeScript, so its types are stripped afterwards.
  const source = await generateEndpoints({
    schemaFile,
    apiFile: '../baseApi',
    apiImport: 'baseApi',
    exportName: 'api',
    encodePathParams: true,
    // The base query sets every header.
    endpointOverrides: [
      { pattern: /./, parameterFilter: (_name, parameter) => parameter.in !== 'header' },
    ],
  });
  const compilerOptions = { module: ts.ModuleKind.ESNext, target: ts.ScriptTarget.ESNext };
  return ts.transpileModule(source, { compilerOptions }).outputText;
}

/** Returns the content of each generated file by its path in the project. */
async function generateFiles(schemaFile) {
  runInServer('python', [
    'manage.py',
    'spectacular',
    ...['--file', schemaFile, '--validate', '--fail-on-warn', '--settings', 'dev.settings'],
  ]);
  const schema = readFileSync(schemaFile, 'utf8');
  const endpointsFile = 'src/api/generated/endpoints.js';
  const typesFile = 'src/api/generated/types.d.ts';
  return {
    'server/openapi.yaml': schema,
    [endpointsFile]: await formatSource(await generateEndpointsSource(schemaFile), endpointsFile),
    [typesFile]: await formatSource(astToString(await generateTypeNodes(schema)), typesFile),
  };
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'leadline-api-'));
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true }));

const files = await generateFiles(path.join(temporaryDirectory, 'openapi.yaml'));
for (const [file, content] of Object.entries(files)) {
  const filePath = path.join(ROOT_DIRECTORY, file);
  if (!options.check) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${file} is out of date. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
