import koffi from 'koffi';

import type { LibraryLoader, Pointer } from '../ffi';
import { getFrameworkPath, type ResultOf } from './frameworks';
import { METHODS, type Selector } from './methods';

/** koffi runs `run` on the main thread, and blocks the calling thread until it returns. */
export interface MethodImplementation {
  selector: string;
  /** The runtime's type encoding, such as `v@:@` for a method that takes one object. */
  encoding: string;
  /** Of the parameters after the receiver and the selector. */
  parameterTypes: string[];
  run(...values: never[]): void;
}

/** The Objective-C runtime. A message to null does nothing and returns zero, as in the language. */
export class ObjectiveC {
  private readonly runtime;
  private readonly methods;

  constructor(loadLibrary: LibraryLoader) {
    // Loading registers their classes. macOS never unloads a library that has classes.
    loadLibrary(getFrameworkPath('AppKit'));
    loadLibrary(getFrameworkPath('ScreenCaptureKit'));

    const library = loadLibrary('/usr/lib/libobjc.A.dylib');
    this.runtime = {
      getClass: library.func('void *objc_getClass(str)'),
      registerSelector: library.func('void *sel_registerName(str)'),
      allocateClass: library.func('void *objc_allocateClassPair(void *, str, size_t)'),
      addMethod: library.func('bool class_addMethod(void *, void *, void *, str)'),
      registerClass: library.func('void objc_registerClassPair(void *)'),
      pushPool: library.func('void *objc_autoreleasePoolPush()'),
      popPool: library.func('void objc_autoreleasePoolPop(void *)'),
    };
    // objc_msgSend must be called through the exact prototype of each method.
    this.methods = new Map(
      Object.entries(METHODS).map(([name, [result, ...parameters]]) => {
        const call = library.func('objc_msgSend', result, ['void *', 'void *', ...parameters]);
        return [name, { call, selector: this.runtime.registerSelector(name) }];
      }),
    );
  }

  /** A string as `receiver` names a class. */
  sendMessage<Name extends Selector>(
    receiver: Pointer | string,
    name: Name,
    ...values: unknown[]
  ): ResultOf<(typeof METHODS)[Name][0]> {
    const { call, selector } = this.methods.get(name)!;
    const target = typeof receiver === 'string' ? this.runtime.getClass(receiver) : receiver;
    return call(target, selector, ...values);
  }

  /** Node's thread has no autorelease pool, so temporary objects leak unless made in here. */
  runInPool<Result>(action: () => Result): Result {
    const pool = this.runtime.pushPool();
    try {
      return action();
    } finally {
      this.runtime.popPool(pool);
    }
  }

  /** `[[className alloc] initializer…]`, which the current pool releases. */
  createObject(className: string, initializer: Selector, ...values: unknown[]): Pointer {
    const object = this.sendMessage(this.sendMessage(className, 'alloc'), initializer, ...values);
    return this.sendMessage(object as Pointer, 'autorelease');
  }

  setProperties(object: Pointer, valuesBySetter: Partial<Record<Selector, unknown>>): void {
    for (const [setter, value] of Object.entries(valuesBySetter)) {
      this.sendMessage(object, setter as Selector, value);
    }
  }

  createString(text: string): Pointer {
    return this.sendMessage('NSString', 'stringWithUTF8String:', text);
  }

  /** `@{key: @YES}` */
  createOption(key: Pointer): Pointer {
    const yes = this.sendMessage('NSNumber', 'numberWithBool:', true);
    return this.sendMessage('NSDictionary', 'dictionaryWithObject:forKey:', yes, key);
  }

  /** Takes an NSArray or a CFArray. */
  listElements(array: Pointer): Pointer[] {
    const length = this.sendMessage(array, 'count');
    return Array.from({ length }, (_, index) => this.sendMessage(array, 'objectAtIndex:', index));
  }

  /** Defines a subclass of NSObject for the life of the process. Its methods return nothing. */
  defineClass(className: string, methods: MethodImplementation[]): void {
    const { runtime } = this;
    const newClass = runtime.allocateClass(runtime.getClass('NSObject'), className, 0);
    if (!newClass) throw new Error(`Class ${className} is already defined`);
    for (const { selector, encoding, parameterTypes, run } of methods) {
      const prototype = koffi.proto('void', ['void *', 'void *', ...parameterTypes]);
      const implementation = koffi.register(
        (_receiver: Pointer, _selector: Pointer, ...values: never[]) => run(...values),
        koffi.pointer(prototype),
      );
      runtime.addMethod(newClass, runtime.registerSelector(selector), implementation, encoding);
    }
    runtime.registerClass(newClass);
  }
}
