/** Builds the release bundles, compiles them to Hermes bytecode, and fails if one holds a module from dev/. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { runExpo } = require('../dev/services/expo');
const { ROOT_DIRECTORY } = require('../dev/services/settings');

const MAX_BYTECODE_MEGABYTES = 7;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/bundles');
const COMPILER_DIRECTORIES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const COMPILER_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  COMPILER_DIRECTORIES[process.platform],
  'hermesc',
);

const assertNoDevModules = (platform, sourceMapPath) => {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  if (!sources.includes('/App.js')) {
    throw new Error(
      `Expected the sources of ${sourceMapPath} to be relative to the project root, as /App.js`,
    );
  }
  const devModules = sources.filter(source => source.startsWith('/dev/'));
  if (devModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devModules.join(', ')}`);
  }
};

const checkBundle = async platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  await runExpo([
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);
  assertNoDevModules(platform, sourceMapPath);
  execFileSync(
    COMPILER_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const megabyteCount = fs.statSync(bytecodePath).size / 1e6;
  if (megabyteCount >= MAX_BYTECODE_MEGABYTES) {
    throw new Error(
      `The ${platform} bytecode has ${megabyteCount.toFixed(2)} MB; the limit is ${MAX_BYTECODE_MEGABYTES} MB.`,
    );
  }
  console.log(
    `${platform}: ${megabyteCount.toFixed(2)} MB of bytecode, no module from dev/`,
  );
};

const checkBundles = async () => {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await checkBundle('android');
  await checkBundle('ios');
};

checkBundles();
