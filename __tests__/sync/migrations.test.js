import { createFakeAdapters } from '../../dev/fakes';
import { migrateRecords } from '../../src/sync/storage/migrations';

const openRecords = () =>
  createFakeAdapters().encryptedStorage.open('user', 'key');

it('runs no migration on new storage', () => {
  const migration = jest.fn();

  migrateRecords(openRecords(), [migration]);

  expect(migration).not.toHaveBeenCalled();
});

it('runs each migration added since the last launch once', () => {
  const records = openRecords();
  const migrations = [jest.fn(), jest.fn()];
  migrateRecords(records, migrations.slice(0, 1));

  migrateRecords(records, migrations);
  migrateRecords(records, migrations);

  expect(migrations.map(migration => migration.mock.calls.length)).toEqual([
    0, 1,
  ]);
});
