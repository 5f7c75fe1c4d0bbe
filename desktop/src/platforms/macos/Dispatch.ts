import koffi from 'koffi';

import type { LibraryLoader, Pointer } from '../ffi';

/** ScreenCaptureKit answers within a second, unless its daemon hangs. */
const COMPLETION_TIMEOUT_MS = 10_000;

// From Clang's Block Implementation Specification, for a block that captures nothing.
koffi.struct('BlockDescriptor', { reserved: 'size_t', size: 'size_t' });
koffi.struct('BlockLiteral', {
  isa: 'void *',
  flags: 'int32',
  reserved: 'int32',
  invoke: 'void *',
  descriptor: 'void *',
});
koffi.proto('void BlockFunction(void *block, void *first, void *second)');

/** For a block with one parameter, `second` is whatever its register held. */
type CompletionHandler<Result> = (first: Pointer, second: Pointer) => Result;

/** Dispatch queues, and blocks that call JavaScript. */
export class Dispatch {
  private readonly system;
  private readonly blockLiteral;
  private readonly handlers = new Map<Pointer, CompletionHandler<void>>();

  constructor(loadLibrary: LibraryLoader) {
    const library = loadLibrary('/usr/lib/libSystem.B.dylib');
    this.system = {
      createQueue: library.func('void *dispatch_queue_create(str, void *)'),
      copyBlock: library.func('void *_Block_copy(BlockLiteral *)'),
      releaseBlock: library.func('void _Block_release(void *)'),
    };

    const descriptor = koffi.alloc('BlockDescriptor', 1);
    koffi.encode(descriptor, 'BlockDescriptor', {
      reserved: 0,
      size: koffi.sizeof('BlockLiteral'),
    });
    const invoke = koffi.register(
      (block: Pointer, first: Pointer, second: Pointer) =>
        this.handlers.get(block)?.(first, second),
      'BlockFunction *',
    );
    const isa = library.symbol('_NSConcreteStackBlock');
    this.blockLiteral = { isa, flags: 0, reserved: 0, invoke, descriptor };
  }

  createSerialQueue(label: string): Pointer {
    return this.system.createQueue(label, null);
  }

  /**
   * Passes a block to `start`, and resolves to what `onComplete` returns when the block is called.
   * The block's arguments are valid only during `onComplete`.
   */
  async waitForCompletion<Result>(
    start: (block: Pointer) => void,
    onComplete: CompletionHandler<Result>,
  ): Promise<Result> {
    // The heap copy is reference counted, so a callee that answers late still has a valid block.
    const block: Pointer = this.system.copyBlock(this.blockLiteral);
    let timer: NodeJS.Timeout | undefined;
    try {
      return await new Promise<Result>((resolve, reject) => {
        this.handlers.set(block, (first, second) => {
          try {
            resolve(onComplete(first, second));
          } catch (error) {
            reject(error);
          }
        });
        timer = setTimeout(
          () => reject(new Error(`macOS did not answer within ${COMPLETION_TIMEOUT_MS} ms`)),
          COMPLETION_TIMEOUT_MS,
        );
        start(block);
      });
    } finally {
      clearTimeout(timer);
      this.handlers.delete(block);
      this.system.releaseBlock(block);
    }
  }
}
