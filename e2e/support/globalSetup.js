import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { buildServer, startBackend } from '../../dev/services/backend';
import {
  assertDatabaseAccess,
  buildRandomDatabaseUrl,
  dropDatabase,
} from '../../dev/services/database';
import { findFreePort } from '../../dev/services/network';
import { DATABASE_URL } from '../../dev/services/settings';
import { publishEnvironment } from './environment';
import { exportPreview, servePreview } from './preview';

/** Builds and starts one server and one preview for the whole run, and resolves the teardown function. */
const startEnvironment = async () => {
  await assertDatabaseAccess(DATABASE_URL);
  const [serverPath] = await Promise.all([buildServer(), exportPreview()]);

  const databaseUrl = buildRandomDatabaseUrl(DATABASE_URL);
  const mediaDirectory = await fs.mkdtemp(
    path.join(os.tmpdir(), 'arnica-e2e-'),
  );
  const removeData = () =>
    Promise.all([
      dropDatabase(databaseUrl),
      fs.rm(mediaDirectory, { recursive: true }),
    ]);

  const preview = await servePreview();
  const services = await startBackend({
    serverPath,
    databaseUrl,
    mediaDirectory,
    previewUrl: preview.url,
    apiPort: await findFreePort(),
    inboxPort: await findFreePort(),
  }).catch(async error => {
    await removeData();
    throw error;
  });
  publishEnvironment({ backend: services.backend, previewUrl: preview.url });

  return async () => {
    preview.stop();
    await services.stop().finally(removeData);
  };
};

export default startEnvironment;
