import { AppError } from '../AppError';

/**
 * Reads a stored `{ version, items, rejected }`. Records that fail their schema move to `rejected`,
 * which is written back as it is, so one bad record neither hides the others nor is destroyed.
 */
export function readCollection(file, { schema, migrations }) {
  if (file === undefined) return { items: [], rejected: [], newlyRejected: 0 };
  if (file?.version > migrations.length + 1) {
    throw new AppError('newer-version', 'It was saved by a newer version: update the app.');
  }
  if (!(file?.version >= 1) || !Array.isArray(file.items)) {
    return { items: [], rejected: [file], newlyRejected: 1 };
  }

  const steps = migrations.slice(file.version - 1);
  const items = [];
  const failed = [];
  for (const stored of file.items) {
    try {
      items.push(schema.parse(steps.reduce((record, migrate) => migrate(record), stored)));
    } catch {
      failed.push(stored);
    }
  }
  return { items, rejected: [].concat(file.rejected ?? [], failed), newlyRejected: failed.length };
}
