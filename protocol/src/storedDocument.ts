import { z } from 'zod';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/**
 * - `unreadable`: the store refused the read.
 * - `damaged`: the text is not a document of this format.
 * - `newer`: a later release wrote it.
 */
export type DocumentProblem = 'unreadable' | 'damaged' | 'newer';

export interface DocumentFormat<Value> {
  key: string;
  version: number;
  /** Gives each field a fallback with `.catch()`, so that one invalid field loses nothing else. */
  schema: z.ZodType<Value>;
}

export interface StoredDocument<Value> {
  /** Null when nothing is stored yet, or when `problem` is set. */
  value: Value | null;
  problem: DocumentProblem | null;
  /** Writes in call order. Rejects without writing when `problem` is set. */
  save(value: Value): Promise<void>;
}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

type Content<Value> = Pick<StoredDocument<Value>, 'value' | 'problem'>;

function parseContent<Value>(text: string | null, format: DocumentFormat<Value>): Content<Value> {
  if (text === null) return { value: null, problem: null };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > format.version) return { value: null, problem: 'newer' };
    return { value: format.schema.parse(data), problem: null };
  } catch {
    return { value: null, problem: 'damaged' };
  }
}

/** Reads `{"version": …, "data": …}` from `store`. What cannot be read is never overwritten. */
export async function openStoredDocument<Value>(
  store: KeyValueStore,
  format: DocumentFormat<Value>,
): Promise<StoredDocument<Value>> {
  const content = await store.getItem(format.key).then(
    (text) => parseContent(text, format),
    (): Content<Value> => ({ value: null, problem: 'unreadable' }),
  );
  let previousWrite: Promise<unknown> = Promise.resolve();

  async function save(value: Value): Promise<void> {
    if (content.problem) {
      throw new Error(`Document "${format.key}" is ${content.problem} and was not overwritten`);
    }
    const text = JSON.stringify({ version: format.version, data: value });
    const write = previousWrite.then(() => store.setItem(format.key, text));
    previousWrite = write.catch(() => undefined);
    await write;
  }

  return { ...content, save };
}
