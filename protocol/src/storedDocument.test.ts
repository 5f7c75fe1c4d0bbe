import { z } from 'zod';

import { openStoredDocument } from './storedDocument';

const FORMAT = { key: 'settings', version: 1, schema: z.object({ speed: z.number() }) };

function createStore(text) {
  const store = {
    text,
    getItem: async () => store.text,
    setItem: async (_key, value) => void (store.text = value),
  };
  return store;
}

describe('openStoredDocument', () => {
  it('has no value and no problem when nothing is stored', async () => {
    expect(await openStoredDocument(createStore(null), FORMAT)).toMatchObject({
      value: null,
      problem: null,
    });
  });

  it('reads a stored value', async () => {
    const document = await openStoredDocument(
      createStore('{"version":1,"data":{"speed":2}}'),
      FORMAT,
    );
    expect(document.value).toEqual({ speed: 2 });
  });

  it('saves the value with its format version', async () => {
    const store = createStore(null);
    await (await openStoredDocument(store, FORMAT)).save({ speed: 2 });
    expect(store.text).toBe('{"version":1,"data":{"speed":2}}');
  });

  it('saves again after a failed write', async () => {
    const store = createStore(null);
    const document = await openStoredDocument(store, FORMAT);
    vi.spyOn(store, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    await Promise.allSettled([document.save({ speed: 1 }), document.save({ speed: 2 })]);
    expect(store.text).toContain('"speed":2');
  });

  it('reports a store that refuses the read', async () => {
    const store = { getItem: () => Promise.reject(new Error('EACCES')) };
    expect((await openStoredDocument(store, FORMAT)).problem).toBe('unreadable');
  });

  describe.each([
    ['damaged', '{"version":1,"da'],
    ['newer', '{"version":2,"data":{"speed":2}}'],
  ])('with a %s document', (problem, text) => {
    it('reports the problem', async () => {
      expect(await openStoredDocument(createStore(text), FORMAT)).toMatchObject({
        value: null,
        problem,
      });
    });

    it('does not overwrite it', async () => {
      const store = createStore(text);
      await expect((await openStoredDocument(store, FORMAT)).save({ speed: 1 })).rejects.toThrow(
        problem,
      );
      expect(store.text).toBe(text);
    });
  });
});
