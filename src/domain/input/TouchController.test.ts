import { inputMessageSchema } from '@outboard/protocol';
import fc from 'fast-check';

import { LONG_PRESS_MS } from './GestureRecognizer';
import { DOUBLE_TAP_INTERVAL_MS } from './PointerController';
import {
  createMove,
  createMoveBy,
  createScroll,
  LEFT_CLICK,
  LEFT_DOWN,
  LEFT_UP,
  RIGHT_CLICK,
} from './testing/messages';
import { TouchScreen } from './testing/TouchScreen';
import { EDGE_BAND_HEIGHT_POINTS, TouchController } from './TouchController';

/** The picture spans y = 150 to 650 of the view, at two pixels a point. */
const MIRROR = {
  viewSize: { width: 1000, height: 800 },
  topInset: 0,
  picture: { width: 2000, height: 1000, mode: 'mirror' },
  settings: { directTouch: false, pointerSpeed: 1.5 },
};
const EXTEND = { ...MIRROR, picture: { ...MIRROR.picture, mode: 'extend' } };
const CENTER = { x: 500, y: 400 };
const TWO_FINGERS = [
  { x: 450, y: 400 },
  { x: 550, y: 400 },
];
const IN_LETTERBOX = { x: 500, y: 100 };

function setUp(layout) {
  const messages = [];
  const listener = {
    sendInput: (message) => messages.push(message),
    onTouchBegin: vi.fn(),
    onLongPress: vi.fn(),
    onEdgeSwipe: vi.fn(),
    onThreeFingerTap: vi.fn(),
  };
  const controller = new TouchController(listener);
  controller.setLayout(layout);
  const touchScreen = new TouchScreen((update) => controller.handleUpdate(update));
  return { controller, listener, messages, touchScreen };
}

/** Scrolls at `speed` points a millisecond, and leaves the fingers down. */
function scrollAtSpeed(touchScreen, speed) {
  touchScreen.press(...TWO_FINGERS);
  for (let index = 0; index < 10; index += 1) {
    vi.advanceTimersByTime(10);
    touchScreen.moveBy(0, -10 * speed);
  }
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('taps', () => {
  it('clicks where the finger landed, despite jitter', () => {
    const { touchScreen, messages } = setUp(MIRROR);
    touchScreen.press(CENTER);
    touchScreen.moveBy(4, -3);
    touchScreen.lift();
    expect(messages).toEqual([createMove(0.5, 0.5), ...LEFT_CLICK]);
  });

  it('does not click when the only movement arrives with the lift', () => {
    const { controller, touchScreen, messages } = setUp(EXTEND);
    touchScreen.press(CENTER);
    const touches = [{ id: 0, x: 540, y: 400 }];
    controller.handleUpdate({ phase: 'up', touches, isStylus: false, timeMs: 0 });
    expect(messages).toEqual([createMoveBy(120, 0)]);
  });

  it('sends a third tap to the position of the first', () => {
    const { touchScreen, messages } = setUp(MIRROR);
    for (const x of [500, 506, 494]) {
      touchScreen.tap({ x, y: 400 });
      vi.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS);
    }
    expect(messages.at(-3)).toEqual(createMove(0.5, 0.5));
  });

  it('keeps the position of a later tap nearby', () => {
    const { touchScreen, messages } = setUp(MIRROR);
    touchScreen.tap(CENTER);
    vi.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS + 1);
    touchScreen.tap({ x: 510, y: 400 });
    expect(messages.at(-3)).toEqual(createMove(0.51, 0.5));
  });

  it('keeps the position of a quick tap elsewhere', () => {
    const { touchScreen, messages } = setUp(MIRROR);
    touchScreen.tap(CENTER);
    touchScreen.tap({ x: 530, y: 400 });
    expect(messages.at(-3)).toEqual(createMove(0.53, 0.5));
  });

  it('right-clicks once when two fingers lift at different times', () => {
    const { touchScreen, messages } = setUp(EXTEND);
    touchScreen.press(...TWO_FINGERS);
    touchScreen.lift(1);
    vi.advanceTimersByTime(60);
    touchScreen.lift();
    expect(messages).toEqual(RIGHT_CLICK);
  });

  it('does nothing when two fingers rest and then lift', () => {
    const { touchScreen, messages } = setUp(EXTEND);
    touchScreen.press(...TWO_FINGERS);
    vi.advanceTimersByTime(1_000);
    touchScreen.lift();
    expect(messages).toEqual([]);
  });

  it('does not take a three-finger swipe for a tap', () => {
    const { touchScreen, listener } = setUp(MIRROR);
    touchScreen.press(CENTER, ...TWO_FINGERS);
    touchScreen.moveBy(60, 0);
    touchScreen.lift();
    expect(listener.onThreeFingerTap).not.toHaveBeenCalled();
  });

  it('does not click for a cancelled touch', () => {
    const { touchScreen, messages } = setUp(MIRROR);
    touchScreen.press(CENTER);
    touchScreen.cancel();
    vi.advanceTimersByTime(LONG_PRESS_MS);
    expect(messages).toEqual([]);
  });
});

describe('drags', () => {
  it('does not press the button for a finger that moved and then rested', () => {
    const { touchScreen, messages } = setUp(EXTEND);
    touchScreen.press(CENTER);
    touchScreen.moveBy(20, 0);
    vi.advanceTimersByTime(LONG_PRESS_MS);
    expect(messages).toEqual([createMoveBy(60, 0)]);
  });

  it('does not press the button for a long press in the letterbox', () => {
    const { touchScreen, messages } = setUp(MIRROR);
    touchScreen.press(IN_LETTERBOX);
    vi.advanceTimersByTime(LONG_PRESS_MS);
    touchScreen.lift();
    expect(messages).toEqual([]);
  });

  it('stops at the edge of the picture', () => {
    const { touchScreen, messages } = setUp(MIRROR);
    touchScreen.press(CENTER);
    touchScreen.moveBy(0, 350);
    expect(messages).toEqual([createMove(0.5, 1)]);
  });

  it('continues when another finger touches and lifts', () => {
    const { touchScreen, messages } = setUp(EXTEND);
    touchScreen.press(CENTER);
    vi.advanceTimersByTime(LONG_PRESS_MS);
    touchScreen.press({ x: 800, y: 600 });
    touchScreen.lift(1);
    touchScreen.moveBy(10, 0);
    expect(messages).toEqual([LEFT_DOWN, createMoveBy(30, 0)]);
  });

  it('releases the button when the layout changes, and ignores the rest of the touch', () => {
    const { controller, touchScreen, messages } = setUp(EXTEND);
    touchScreen.press(CENTER);
    vi.advanceTimersByTime(LONG_PRESS_MS);
    controller.setLayout({ ...EXTEND, viewSize: { width: 800, height: 1000 } });
    touchScreen.moveBy(-100, 100);
    touchScreen.lift();
    expect(messages).toEqual([LEFT_DOWN, LEFT_UP]);
  });
});

describe('stylus', () => {
  it('takes over from a resting palm', () => {
    const { touchScreen, messages } = setUp(EXTEND);
    touchScreen.press({ x: 800, y: 600 });
    touchScreen.pressStylus(CENTER);
    touchScreen.lift();
    expect(messages).toEqual([createMove(0.5, 0.5), ...LEFT_CLICK]);
  });

  it('does not displace a stroke that starts beside the previous one', () => {
    const { touchScreen, messages } = setUp(MIRROR);
    touchScreen.pressStylus(CENTER);
    touchScreen.lift();
    touchScreen.pressStylus({ x: 510, y: 400 });
    expect(messages.at(-2)).toEqual(createMove(0.51, 0.5));
  });
});

describe('scrolling', () => {
  it('starts when a second finger joins a moving one', () => {
    const { touchScreen, messages } = setUp(EXTEND);
    touchScreen.press(CENTER);
    touchScreen.moveBy(0, 10);
    touchScreen.press({ x: 600, y: 410 });
    touchScreen.moveBy(0, 20);
    expect(messages).toEqual([createMoveBy(0, 30), createScroll(0, -40)]);
  });

  it('ignores the finger that stays down after a scroll', () => {
    const { touchScreen, messages } = setUp(EXTEND);
    touchScreen.press(...TWO_FINGERS);
    touchScreen.moveBy(20, 0);
    touchScreen.lift(1);
    touchScreen.moveBy(50, 0);
    touchScreen.lift();
    expect(messages).toEqual([createScroll(-40, 0)]);
  });
});

describe('momentum', () => {
  function performFlick() {
    const context = setUp(EXTEND);
    scrollAtSpeed(context.touchScreen, 2);
    context.touchScreen.lift();
    context.messages.length = 0;
    return context;
  }

  it('starts at the speed of the fingers', () => {
    const { messages } = performFlick();
    vi.advanceTimersToNextTimer();
    // 2 points a millisecond for 16 ms, at two pixels a point, less the decay.
    expect(messages).toEqual([createScroll(0, expect.closeTo(62.5, 0))]);
  });

  it('slows down with every step', () => {
    const { messages } = performFlick();
    vi.advanceTimersByTime(500);
    const distances = messages.map(({ dy }) => dy);
    expect(distances).toEqual([...new Set(distances)].sort((first, second) => second - first));
  });

  it('ends by itself', () => {
    performFlick();
    vi.advanceTimersByTime(2_000);
    expect(vi.getTimerCount()).toBe(0);
  });

  it('ends when the picture is no longer controlled', () => {
    const { controller, messages } = performFlick();
    controller.setLayout({ ...EXTEND, picture: null });
    vi.advanceTimersByTime(500);
    expect(messages).toEqual([]);
  });

  it('lets the tap after the stopping tap click', () => {
    const { touchScreen, messages } = performFlick();
    touchScreen.tap(CENTER);
    touchScreen.tap(CENTER);
    expect(messages).toEqual(LEFT_CLICK);
  });

  it('does not follow a slow scroll', () => {
    const { touchScreen } = setUp(EXTEND);
    scrollAtSpeed(touchScreen, 0.2);
    touchScreen.lift();
    expect(vi.getTimerCount()).toBe(0);
  });

  it('does not follow fingers that stopped before they lifted', () => {
    const { touchScreen } = setUp(EXTEND);
    scrollAtSpeed(touchScreen, 2);
    vi.advanceTimersByTime(150);
    touchScreen.lift();
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('top edge', () => {
  it('extends the band below the safe area inset', () => {
    const { touchScreen, listener } = setUp({ ...MIRROR, topInset: 47 });
    touchScreen.press({ x: 500, y: 47 + EDGE_BAND_HEIGHT_POINTS });
    touchScreen.moveBy(0, 40);
    expect(listener.onEdgeSwipe).toHaveBeenCalledOnce();
  });

  it('does not claim a swipe that starts below the band', () => {
    const { touchScreen, messages } = setUp(EXTEND);
    touchScreen.press({ x: 500, y: EDGE_BAND_HEIGHT_POINTS + 1 });
    touchScreen.moveBy(0, 40);
    expect(messages).toEqual([createMoveBy(0, 120)]);
  });

  it('does not claim a sideways move in the band', () => {
    const { touchScreen, messages } = setUp(EXTEND);
    touchScreen.press({ x: 500, y: 10 });
    touchScreen.moveBy(40, 5);
    expect(messages).toEqual([createMoveBy(120, 15)]);
  });

  it('works while touches do not reach the computer', () => {
    const { touchScreen, listener } = setUp({ ...MIRROR, picture: null });
    touchScreen.press({ x: 500, y: 10 });
    touchScreen.moveBy(0, 40);
    expect(listener.onEdgeSwipe).toHaveBeenCalledOnce();
  });
});

describe('any sequence of touches', () => {
  const point = fc.record({
    x: fc.integer({ min: 0, max: 1000 }),
    y: fc.integer({ min: 0, max: 800 }),
  });
  const offset = fc.integer({ min: -60, max: 60 });
  const action = fc.oneof(
    point.map((position) => (touchScreen) => touchScreen.press(position)),
    point.map((position) => (touchScreen) => touchScreen.pressStylus(position)),
    fc.tuple(offset, offset).map(
      ([dx, dy]) =>
        (touchScreen) =>
          touchScreen.moveBy(dx, dy),
    ),
    fc.constant((touchScreen) => touchScreen.lift(1)),
    fc.constant((touchScreen) => touchScreen.cancel()),
    fc.nat(500).map((durationMs) => () => vi.advanceTimersByTime(durationMs)),
  );
  const sentMessages = fc
    .tuple(fc.constantFrom(MIRROR, EXTEND), fc.array(action, { maxLength: 40, size: 'max' }))
    .map(([layout, actions]) => {
      const { touchScreen, messages } = setUp(layout);
      actions.forEach((performAction) => performAction(touchScreen));
      touchScreen.lift();
      vi.runAllTimers();
      return messages;
    });

  it('releases each button that it presses', () => {
    fc.assert(
      fc.property(sentMessages, (messages) => {
        const buttons = messages.filter(({ type }) => type === 'pointerButton');
        expect(buttons.map(({ isPressed }) => (isPressed ? 'v' : '^')).join('')).toMatch(
          /^(v\^)*$/,
        );
      }),
    );
  });

  it('sends only messages that the protocol accepts', () => {
    fc.assert(
      fc.property(sentMessages, (messages) => {
        expect(messages.map((message) => inputMessageSchema.parse(message))).toEqual(messages);
      }),
    );
  });
});
