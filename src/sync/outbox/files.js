import { OUTBOX_HANDLERS } from './handlers';

/** Starts the name of every encrypted file that belongs to an outbox entry. */
export const DRAFT_FILE_PREFIX = 'draft.';

export const getEntryFileNames = ({ kind, payload }) =>
  OUTBOX_HANDLERS[kind].getFileNames?.(payload) ?? [];

/** Files are written before their entry, so an app killed in between leaves files without one. */
export const removeOrphanedFiles = async (files, entries) => {
  const usedNames = entries.flatMap(getEntryFileNames);
  const orphanedNames = (await files.getAllNames()).filter(
    name => name.startsWith(DRAFT_FILE_PREFIX) && !usedNames.includes(name),
  );
  await Promise.all(orphanedNames.map(name => files.remove(name)));
};
