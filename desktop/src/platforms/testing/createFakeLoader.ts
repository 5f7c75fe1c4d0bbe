import koffi from 'koffi';

let prototypeCount = 0;

/**
 * A LibraryLoader whose functions are `implementations`. Each call crosses the real C ABI, out
 * through the declaration under test and back in through a callback of the same type. So koffi
 * parses every declaration and converts every argument as it does on the real system.
 */
export function createFakeLoader(implementations, symbol) {
  const callbacks = [];
  onTestFinished(() => callbacks.forEach((callback) => koffi.unregister(callback)));

  function func(definition, result, parameters) {
    const name = result ? definition : definition.match(/(\w+)\(/)[1];
    const uniqueName = `${name}_${prototypeCount++}`;
    const prototype = result
      ? koffi.proto(uniqueName, result, parameters)
      : koffi.proto(definition.replace(`${name}(`, `${uniqueName}(`));
    const callback = koffi.register(
      (...values) => implementations[name](...values),
      koffi.pointer(prototype),
    );
    callbacks.push(callback);
    return Object.assign(koffi.decode(callback, prototype), { symbolName: name });
  }

  return () => ({ func, symbol });
}

/** Returns the byte offset of each member of a struct, and the struct's size. */
export function getLayout(typeName) {
  const { members, size } = koffi.type(typeName);
  const offsets = Object.values(members).map(({ name, offset }) => [name, offset]);
  return { ...Object.fromEntries(offsets), sizeof: size };
}
