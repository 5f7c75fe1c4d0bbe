import type { LibraryHandle } from 'koffi';

/** A C pointer as koffi represents it. */
export type Pointer = bigint | null;

/** `koffi.load`. */
export type LibraryLoader = (path: string) => Pick<LibraryHandle, 'func' | 'symbol'>;
