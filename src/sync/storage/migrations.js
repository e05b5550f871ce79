const VERSION_RECORD_NAME = 'version';

/**
 * `MIGRATIONS[n]` rewrites an account's encrypted records from format version `n + 1` to `n + 2`.
 * Append one whenever a release changes the shape of a persisted slice or an outbox payload.
 */
const MIGRATIONS = [];

export const migrateRecords = (records, migrations = MIGRATIONS) => {
  const currentVersion = migrations.length + 1;
  const storedVersion = records.getString(VERSION_RECORD_NAME);
  if (!storedVersion) {
    records.setString(VERSION_RECORD_NAME, String(currentVersion));
    return;
  }

  for (
    let version = Number(storedVersion);
    version < currentVersion;
    version += 1
  ) {
    migrations[version - 1](records);
    records.setString(VERSION_RECORD_NAME, String(version + 1));
  }
};
