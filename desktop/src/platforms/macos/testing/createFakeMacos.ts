import koffi from 'koffi';

import { createFakeLoader } from '../../testing/createFakeLoader';
import { loadMacos } from '../macos';
import { FakeObjectiveC } from './FakeObjectiveC';

export const RETINA = {
  id: 1,
  name: 'Built-in Retina Display',
  x: 0,
  y: 0,
  width: 1512,
  height: 982,
  scale: 2,
};

/**
 * macOS with `displays`, whose sizes are in points. It is built from documentation and open-source
 * callers, so it shows which calls are made, and not how macOS reacts to them.
 */
export function createFakeMacos({ displays = [RETINA], functions = {}, methods = {} } = {}) {
  const postedEvents = [];
  const findDisplay = (id) => displays.find((display) => display.id === id);
  const heap = new FakeObjectiveC({
    'stringWithUTF8String:': (_class, text) => heap.wrapValue(text),
    UTF8String: ({ value }) => value,
    'numberWithBool:': (_class, value) => heap.wrapValue(value),
    unsignedIntValue: ({ value }) => value,
    array: () => heap.wrapValue([]),
    'arrayWithObject:': (_class, element) => heap.wrapValue([element]),
    count: ({ value }) => value.length,
    'objectAtIndex:': ({ value }, index) => value[index],
    'dictionaryWithObject:forKey:': (_class, value, key) =>
      heap.wrapValue({ [heap.getValue(key)]: heap.getValue(value) }),
    'objectForKey:': ({ value }, key) => heap.wrapValue(value[heap.getValue(key)]),
    'nextEventMatchingMask:untilDate:inMode:dequeue:': () => null,
    doubleClickInterval: () => 0.5,
    screens: () => heap.wrapValue(displays.map((display) => heap.wrapValue(display))),
    deviceDescription: ({ value }) => heap.wrapValue({ NSScreenNumber: value.id }),
    localizedName: ({ value }) => heap.wrapValue(value.name),
    ...methods,
  });

  function writeDisplayIds(_capacity, address, count) {
    displays.forEach(({ id }, index) => koffi.encode(address, 4 * index, 'uint32', id));
    koffi.encode(count, 'uint32', displays.length);
    return 0;
  }
  const createEvent = (value) => heap.createObject({ className: 'CGEvent', value });

  const implementations = {
    ...heap.createFunctions(),
    CGMainDisplayID: () => displays[0].id,
    CGGetActiveDisplayList: writeDisplayIds,
    CGGetOnlineDisplayList: writeDisplayIds,
    CGDisplayBounds: (id) => ({ origin: findDisplay(id), size: findDisplay(id) }),
    CGDisplayMirrorsDisplay: (id) => findDisplay(id)?.mirroredId ?? 0,
    CGDisplayUnitNumber: (id) => findDisplay(id).unitNumber ?? id,
    CGDisplayCopyDisplayMode: (id) =>
      findDisplay(id)
        ? heap.createObject({ className: 'CGDisplayMode', value: findDisplay(id) })
        : null,
    CGDisplayModeGetWidth: (mode) => heap.getValue(mode).width,
    CGDisplayModeGetPixelWidth: (mode) => heap.getValue(mode).width * heap.getValue(mode).scale,
    CGDisplayModeGetPixelHeight: (mode) => heap.getValue(mode).height * heap.getValue(mode).scale,
    CGPreflightScreenCaptureAccess: () => true,
    CGRequestScreenCaptureAccess: () => true,
    AXIsProcessTrustedWithOptions: () => true,

    CGEventSourceCreate: (state) => heap.wrapValue(state),
    CGEventSourceSetLocalEventsSuppressionInterval: () => {},
    CGEventSourceCounterForEventType: (_state, type) => ({ 1: 40, 3: 2, 25: 0 })[type],
    CGEventCreate: () => createEvent({}),
    CGEventGetLocation: () => ({ x: 10, y: 20 }),
    CGEventCreateMouseEvent: (_source, type, position, button) =>
      createEvent({ type, position, button }),
    CGEventCreateScrollWheelEvent2: (_source, unit, axisCount, ...wheels) =>
      createEvent({ unit, axisCount, wheels }),
    CGEventCreateKeyboardEvent: (_source, keyCode, isDown) => createEvent({ keyCode, isDown }),
    CGEventKeyboardSetUnicodeString: (event, length, text) =>
      void Object.assign(heap.getValue(event), { length, text }),
    CGEventSetIntegerValueField(event, field, value) {
      const name = { 0: 'eventNumber', 1: 'clickState', 4: 'deltaX', 5: 'deltaY' }[field];
      heap.getValue(event)[name] = value;
    },
    CGEventSetLocation: (event, position) => void (heap.getValue(event).position = position),
    CGEventSetFlags: (event, flags) => void (heap.getValue(event).flags = flags),
    CGEventPost: (_tap, event) => void postedEvents.push(heap.getValue(event)),
    ...functions,
  };

  const getSymbol = (name) => BigUint64Array.of(heap.getNamedAddress(name));
  return { macos: loadMacos(createFakeLoader(implementations, getSymbol)), heap, postedEvents };
}
