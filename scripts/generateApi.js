/** Writes server/openapi.json from the server's code, then src/api/generated/ from that file. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs/promises');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { generateEndpoints } = require('@rtk-query/codegen-openapi');
const prettier = require('prettier');
const typescript = require('typescript');

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const SCHEMA_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const OUTPUT_DIRECTORY = path.join(__dirname, '../src/api/generated');
const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';

const exportSchema = () =>
  execFileSync(
    'cargo',
    ['run', '--quiet', '--bin', 'arnica-server', '--', 'openapi', 'export'],
    {
      cwd: SERVER_DIRECTORY,
      maxBuffer: Infinity,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );

const generateEndpointsSource = async () => {
  // Each resource module in src/api adds its own tags and hooks.
  const source = await generateEndpoints({
    schemaFile: SCHEMA_PATH,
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
  await fs.writeFile(SCHEMA_PATH, exportSchema());
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeGeneratedFile('endpoints.js', await generateEndpointsSource());
  await writeGeneratedFile('schema.d.ts', await generateTypesSource());
};

generateApi();
