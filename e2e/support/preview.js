import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import finalhandler from 'finalhandler';
import serveStatic from 'serve-static';
import { runExpo } from '../../dev/services/expo';
import { LOOPBACK_ADDRESS } from '../../dev/services/network';
import { ROOT_DIRECTORY } from '../../dev/services/settings';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const MANIFEST_PATH = path.join(OUTPUT_DIRECTORY, 'sources.txt');
const SOURCE_PATHS = [
  'App.js',
  'assets',
  'babel.config.js',
  'dev',
  'metro.config.js',
  'package-lock.json',
  'src',
].map(name => path.join(ROOT_DIRECTORY, name));

const listFiles = sourcePath => {
  if (
    sourcePath === OUTPUT_DIRECTORY ||
    path.basename(sourcePath) === '.expo'
  ) {
    return [];
  }
  return fs.statSync(sourcePath).isDirectory()
    ? fs
        .readdirSync(sourcePath)
        .flatMap(name => listFiles(path.join(sourcePath, name)))
    : [sourcePath];
};

const buildSourceManifest = () =>
  SOURCE_PATHS.flatMap(listFiles)
    .map(filePath => `${filePath} ${fs.statSync(filePath).mtimeMs}`)
    .join('\n');

/** Exports the browser preview, unless no source file changed since the last export. */
export const exportPreview = async () => {
  const manifest = buildSourceManifest();
  if (
    fs.existsSync(MANIFEST_PATH) &&
    fs.readFileSync(MANIFEST_PATH, 'utf8') === manifest
  ) {
    return;
  }
  await runExpo([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    'dist',
    'dev',
  ]);
  fs.writeFileSync(MANIFEST_PATH, manifest);
};

/** Returns the path of the exported file that `url` names. */
export const getPreviewFilePath = url => {
  const { pathname } = new URL(url);
  return path.join(
    OUTPUT_DIRECTORY,
    pathname === '/' ? 'index.html' : decodeURIComponent(pathname),
  );
};

export const servePreview = async () => {
  const serveFile = serveStatic(OUTPUT_DIRECTORY);
  const server = http
    .createServer((request, response) =>
      serveFile(request, response, finalhandler(request, response)),
    )
    .listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${server.address().port}`,
    stop: () => server.close(),
  };
};
