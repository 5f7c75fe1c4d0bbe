import { type DocumentFormat, openStoredDocument, type StoredDocument } from '@outboard/protocol';

import { TaskQueue } from '../TaskQueue';
import type { FileStore } from './FileStore';
import type { StorageProblem } from './formats';

/**
 * One stored document and its value in memory. An update reads the file first, because the
 * `connect` command can change it while the companion runs.
 */
export class StoredValue<Value> {
  problem: StorageProblem | null = null;

  private readonly queue = new TaskQueue();
  private document: StoredDocument<Value> | null = null;

  /** `value` applies until a read finds a stored one. */
  constructor(
    private readonly store: FileStore,
    private readonly format: DocumentFormat<Value>,
    public value: Value,
    private readonly onChange: () => void,
  ) {}

  /** Waits for earlier updates, then reads the file. Resolves to whether it holds a value. */
  reload(): Promise<boolean> {
    return this.queue.run(async () => (await this.readDocument()).value !== null);
  }

  /** Never rejects: a failed write sets `problem`, and the new value still applies in memory. */
  update(computeValue: (value: Value) => Value): Promise<void> {
    return this.queue.run(async () => {
      const document = await this.readDocument();
      this.value = computeValue(this.value);
      await document.save(this.value).then(
        () => this.setProblem(null),
        () => this.setProblem(document.problem ?? 'save-failed'),
      );
      this.onChange();
    });
  }

  private async readDocument(): Promise<StoredDocument<Value>> {
    // After a problem the file lacks the changes made since, so memory is the newer copy.
    if (this.document && this.problem) return this.document;
    this.document = await openStoredDocument(this.store, this.format);
    this.value = this.document.value ?? this.value;
    this.setProblem(this.document.problem);
    return this.document;
  }

  private setProblem(problem: StorageProblem['problem'] | null): void {
    this.problem = problem && { problem, path: this.store.getPath(this.format.key) };
  }
}
