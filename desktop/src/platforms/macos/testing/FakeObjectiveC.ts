import koffi from 'koffi';

/** A reference-counted object heap, and the runtime functions over it. */
export class FakeObjectiveC {
  objects = new Map();
  /** `{receiver, selector, values}` of every message. */
  messages = [];
  /** The function pointers that `class_addMethod` received, by selector. */
  addedMethods = {};
  pools = [];
  nextAddress = 0x1000n;
  namedAddresses = new Map();

  /** `methods` maps a selector to `(receiver, ...values) => result`. */
  constructor(public methods) {}

  createObject(properties) {
    this.nextAddress += 16n;
    this.objects.set(this.nextAddress, { ...properties, retainCount: 1 });
    return this.nextAddress;
  }

  /** An object that the caller does not own. */
  wrapValue(value) {
    return this.createObject({ value, isBorrowed: true });
  }

  getValue(address) {
    return this.objects.get(address)?.value;
  }

  getNamedAddress(name) {
    if (!this.namedAddresses.has(name)) this.namedAddresses.set(name, this.wrapValue(name));
    return this.namedAddresses.get(name);
  }

  retainObject(address) {
    this.objects.get(address).retainCount++;
    return address;
  }

  releaseObject(address) {
    if (this.objects.get(address).retainCount-- === 0) throw new Error('over-release');
  }

  findInstances(className) {
    return [...this.objects.values()].filter((object) => object.className === className);
  }

  listLiveClassNames() {
    return [...this.objects.values()]
      .filter(({ isBorrowed, retainCount }) => !isBorrowed && retainCount > 0)
      .map(({ className }) => className);
  }

  sendMessage(receiver, selectorAddress, ...values) {
    const selector = this.getValue(selectorAddress);
    this.messages.push({ receiver, selector, values });
    const object = this.objects.get(receiver);
    if (!object) return 0;
    if (selector in this.methods) return this.methods[selector](object, ...values);
    if (selector === 'alloc' || selector === 'new')
      return this.createObject({ className: object.value });
    if (selector === 'retain') return this.retainObject(receiver);
    if (selector === 'release') return this.releaseObject(receiver);
    if (selector === 'autorelease') this.pools.at(-1).push(receiver);
    // Setters and initializers leave their arguments on the object.
    else object[selector] = values.length === 1 ? values[0] : values;
    return selector === 'setActivationPolicy:' ? true : receiver;
  }

  callBlock(block, first = null, second = null) {
    koffi.call(this.objects.get(block).invoke, 'BlockFunction', block, first, second);
  }

  callAddedMethod(selector, ...values) {
    const prototype = koffi.proto('void', ['void *', 'void *', ...values.map(() => 'void *')]);
    koffi.call(this.addedMethods[selector], prototype, null, null, ...values);
  }

  createFunctions() {
    return {
      objc_getClass: (name) => this.getNamedAddress(name),
      sel_registerName: (name) => this.getNamedAddress(name),
      objc_msgSend: (...values) => this.sendMessage(...values),
      objc_allocateClassPair: (_superclass, name) => this.getNamedAddress(name),
      class_addMethod: (_class, selector, implementation) =>
        Boolean((this.addedMethods[this.getValue(selector)] = implementation)),
      objc_registerClassPair: () => {},
      objc_autoreleasePoolPush: () => BigInt(this.pools.push([])),
      objc_autoreleasePoolPop: () =>
        this.pools.pop().forEach((address) => this.releaseObject(address)),
      CFRetain: (address) => this.retainObject(address),
      CFRelease: (address) => this.releaseObject(address),
      dispatch_queue_create: (label) => this.wrapValue(label),
      _Block_copy: (literal) =>
        this.createObject({ className: 'block', ...koffi.decode(literal, 'BlockLiteral') }),
      _Block_release: (address) => this.releaseObject(address),
    };
  }
}
