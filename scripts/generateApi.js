/** Writes server/openapi.json from the server's code, then src/api/generated/ from that file. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs/promises');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { generateEndpoints } = require('@rtk-query/codegen-openapi');
const prettier = require('prettier');
const typescript = require('typescript');
const {
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} = require('../dev/services/settings');

const SCHEMA_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const ENDPOINTS_SCHEMA_PATH = path.join(
  ROOT_DIRECTORY,
  'dist/endpoints.openapi.json',
);
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/api/generated');
const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';

const exportSchema = () =>
  execFileSync(
    'cargo',
    ['run', '--quiet', '--bin', 'arnica-server', '--', 'openapi', 'export'],
    {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );

/** Returns `schemaText` with each request body anonymous, so that the generator names every body argument `body`. */
const anonymizeRequestBodies = schemaText => {
  const schema = JSON.parse(schemaText);
  Object.values(schema.paths)
    .flatMap(pathItem => Object.values(pathItem))
    .flatMap(operation => Object.values(operation.requestBody?.content ?? {}))
    .forEach(mediaType => {
      mediaType.schema = { allOf: [mediaType.schema] };
    });
  return JSON.stringify(schema);
};

const generateEndpointsSource = async schemaText => {
  await fs.mkdir(path.dirname(ENDPOINTS_SCHEMA_PATH), { recursive: true });
  await fs.writeFile(ENDPOINTS_SCHEMA_PATH, anonymizeRequestBodies(schemaText));
  // Each resource module in src/api adds its own tags and hooks.
  const source = await generateEndpoints({
    schemaFile: ENDPOINTS_SCHEMA_PATH,
    apiFile: '../baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    encodePathParams: true,
    hooks: false,
    tag: false,
  });
  return typescript.transpileModule(source, {
    compilerOptions: { module: 'esnext', target: 'esnext' },
  }).outputText;
};

const generateTypesSource = async () => {
  const { default: generateTypes, astToString } =
    await import('openapi-typescript');
  return astToString(await generateTypes(pathToFileURL(SCHEMA_PATH)));
};

const writeGeneratedFile = async (fileName, source) => {
  const filepath = path.join(OUTPUT_DIRECTORY, fileName);
  const options = { ...(await prettier.resolveConfig(filepath)), filepath };
  await fs.writeFile(filepath, await prettier.format(HEADER + source, options));
};

const generateApi = async () => {
  const schemaText = exportSchema();
  await fs.writeFile(SCHEMA_PATH, schemaText);
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeGeneratedFile(
    'endpoints.js',
    await generateEndpointsSource(schemaText),
  );
  await writeGeneratedFile('schema.d.ts', await generateTypesSource());
};

generateApi();
