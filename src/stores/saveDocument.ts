import type { StoredDocument } from '@outboard/protocol';

import type { StorageProblem } from './types';

/** Saves `value`, and resolves to the problem that the user should see, if any. */
export function saveDocument<Value>(
  document: StoredDocument<Value>,
  value: Value,
): Promise<StorageProblem | null> {
  return document.save(value).then(
    () => null,
    () => document.problem ?? 'save-failed',
  );
}
