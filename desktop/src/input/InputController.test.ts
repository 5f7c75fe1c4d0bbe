import { createDisplay, FakeInputDevice } from '../testing/FakePlatform';
import { INPUT_RELEASE_TIMEOUT_MS, InputController } from './InputController';

/** To the left of and above the primary display. */
const DISPLAY = createDisplay('left', { x: -1_920, y: -200, width: 1_920, height: 1_080 });
const RETINA_DISPLAY = createDisplay(
  'retina',
  { x: 1_440, y: 0, width: 1_180, height: 820 },
  { scale: 2 },
);
const OTHER_DISPLAY_POSITION = { x: 300, y: 300 };

const createPress = (button = 'left') => ({ type: 'pointerButton', button, isPressed: true });
const pressKey = (key) => ({ type: 'key', key, isPressed: true });
const moveTo = (x, y) => ({ type: 'pointerMove', x, y });
const moveBy = (dx, dy) => ({ type: 'pointerMoveBy', dx, dy });

function createController(display = DISPLAY, pictureSize = display.pixelSize) {
  const device = new FakeInputDevice();
  const controller = new InputController({ platform: { input: device } });
  controller.setDisplay(display, pictureSize);
  const send = (...messages) => messages.forEach((message) => controller.handleMessage(message));
  return { device, controller, send };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('an absolute move', () => {
  it.each([
    [0, 0, { x: -1_920, y: -200 }],
    [0.5, 0.5, { x: -960, y: 340 }],
    [1, 1, { x: -1, y: 879 }],
  ])('to %f, %f lands on its pixel of a display with a negative origin', (x, y, expected) => {
    const { device, send } = createController();

    send(moveTo(x, y));

    expect(device.position).toEqual(expected);
  });

  it('reaches the last pixel of a HiDPI display, half a point from its edge', () => {
    const { device, send } = createController(RETINA_DISPLAY);

    send(moveTo(1, 1));

    expect(device.position).toEqual({ x: 2_619.5, y: 819.5 });
  });
});

describe('a relative move', () => {
  it('is scaled from the picture to the display', () => {
    const { device, send } = createController(DISPLAY, { width: 960, height: 540 });

    send(moveTo(0, 0), moveBy(10, 20));

    expect(device.position).toEqual({ x: -1_900, y: -160 });
  });

  it('adds up fractions of a pixel', () => {
    const { device, send } = createController();

    send(moveTo(0, 0), ...Array(8).fill(moveBy(0.25, 0)));

    expect(device.position.x).toBe(-1_918);
  });

  it('stops at the edge of the display', () => {
    const { device, send } = createController();

    send(moveTo(0.5, 0.5), moveBy(5_000, -5_000));

    expect(device.position).toEqual({ x: -1, y: -200 });
  });

  it('continues from where the mouse left the pointer on this display', () => {
    const { device, send } = createController();
    device.position = { x: -100, y: 100 };

    send(moveBy(5, 5));

    expect(device.position).toEqual({ x: -95, y: 105 });
  });

  it('loses no distance while the system reports an earlier position', () => {
    const { device, send } = createController();
    device.getPointerPosition = () => ({ x: -100, y: 100 });

    send(moveBy(5, 0), moveBy(5, 0));

    expect(device.position.x).toBe(-90);
  });
});

describe('with the pointer on another display', () => {
  it.each([
    ['a click', createPress(), ['button', 'left', true]],
    ['a scroll', { type: 'scroll', dx: 0, dy: 3 }, ['scroll', 0, 3]],
    ['a relative move', moveBy(1, 0), ['move', -1_439, 70]],
  ])('%s first returns it to its last position here', (_name, message, expectedEvent) => {
    const { device, send } = createController();
    send(moveTo(0.25, 0.25));
    Object.assign(device, { position: OTHER_DISPLAY_POSITION, events: [] });

    send(message);

    expect(device.events).toEqual([['move', -1_440, 70], expectedEvent]);
  });

  it('a first click lands at the centre', () => {
    const { device, send } = createController();

    send(createPress());

    expect(device.events[0]).toEqual(['move', -960, 340]);
  });
});

it('converts a scroll from pixels of the picture to points', () => {
  const { device, send } = createController(RETINA_DISPLAY);

  send({ type: 'scroll', dx: -10, dy: 30 });

  expect(device.events.at(-1)).toEqual(['scroll', -5, 15]);
});

it('passes keys and text on in order', () => {
  const { device, send } = createController();

  send({ type: 'text', text: 'Grüße 你好' }, pressKey('enter'));

  expect(device.events).toEqual([
    ['text', 'Grüße 你好'],
    ['key', 'enter', true],
  ]);
});

it('does not release a button that the tablet did not press', () => {
  const { device, send } = createController();

  send({ ...createPress(), isPressed: false });

  expect(device.events).toEqual([]);
});

it('discards input before it has a display', () => {
  const device = new FakeInputDevice();

  new InputController({ platform: { input: device } }).handleMessage(pressKey('enter'));

  expect(device.events).toEqual([]);
});

describe('pressed buttons and keys', () => {
  it.each([
    ['after silence', () => vi.advanceTimersByTime(INPUT_RELEASE_TIMEOUT_MS)],
    ['when input is disabled', (controller) => controller.setEnabled(false)],
    [
      'when the display changes',
      (controller) => controller.setDisplay(RETINA_DISPLAY, DISPLAY.pixelSize),
    ],
  ])('are released %s', (_name, interrupt) => {
    const { device, controller, send } = createController();
    send(createPress('right'), pressKey('control'), pressKey('c'));
    device.events = [];

    interrupt(controller);

    expect(device.events).toEqual([
      ['button', 'right', false],
      ['key', 'c', false],
      ['key', 'control', false],
    ]);
    expect(vi.getTimerCount()).toBe(0);
  });

  it('are reported to the watchdog', () => {
    const inputWatchdog = { recordPress: vi.fn() };
    const controller = new InputController({
      platform: { input: new FakeInputDevice() },
      inputWatchdog,
    });
    controller.setDisplay(DISPLAY, DISPLAY.pixelSize);

    controller.handleMessage(createPress());
    controller.handleMessage(pressKey('shift'));
    controller.setEnabled(false);

    expect(inputWatchdog.recordPress.mock.calls.flat()).toEqual([
      createPress(),
      pressKey('shift'),
      { ...createPress(), isPressed: false },
      { ...pressKey('shift'), isPressed: false },
    ]);
  });

  it('are all released even if the device refuses one', () => {
    const { device, controller, send } = createController();
    send(createPress(), pressKey('shift'));
    device.setButton = () => {
      throw new Error('Access denied');
    };

    controller.setEnabled(false);

    expect(device.events.at(-1)).toEqual(['key', 'shift', false]);
  });
});
