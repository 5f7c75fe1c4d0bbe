import { FakeRandr } from '../testing/FakeRandr';
import { convertToDisplays } from './monitors';
import { MIN_REMAINDER_WIDTH, VirtualMonitors } from './VirtualMonitors';

const FIRST = 'Outboard-first';
const SECOND = 'Outboard-second';
const LANDSCAPE = { width: 1280, height: 800 };
const PORTRAIT = { width: 800, height: 1280 };
const LAPTOP_SIZE = { width: 1920, height: 1080 };
const NO_SPACE = expect.objectContaining({ problem: 'no-space-for-virtual-display' });

let randr;
let monitors;

function setUpServer(options) {
  randr = new FakeRandr(options);
  monitors = new VirtualMonitors(randr);
}

/** Returns each display's geometry in X11 notation, by id. */
function getLayout() {
  return Object.fromEntries(
    convertToDisplays(randr.listMonitors()).map(({ id, bounds: { x, y, width, height } }) => [
      id,
      `${width}x${height}+${x}+${y}`,
    ]),
  );
}

describe('with spare outputs', () => {
  beforeEach(() => setUpServer({ size: LAPTOP_SIZE, spareOutputCount: 2 }));

  it('adds each monitor to the right of the others', () => {
    monitors.add(FIRST, LANDSCAPE);
    monitors.add(SECOND, PORTRAIT);
    expect(getLayout()).toEqual({
      main: '1920x1080+0+0',
      [FIRST]: '1280x800+1920+0',
      [SECOND]: '800x1280+3200+0',
    });
  });

  it('enlarges the screen to hold the monitor', () => {
    monitors.add(FIRST, PORTRAIT);
    expect(randr.screenSize).toEqual({ width: 2720, height: 1280 });
  });

  it('keeps the position of a resized monitor', () => {
    monitors.add(FIRST, LANDSCAPE);
    monitors.add(SECOND, LANDSCAPE);
    monitors.resize(FIRST, PORTRAIT);
    expect(getLayout()[FIRST]).toBe('800x1280+1920+0');
  });

  it('moves a resized monitor that would overlap another', () => {
    monitors.add(FIRST, PORTRAIT);
    monitors.add(SECOND, PORTRAIT);
    monitors.resize(FIRST, LANDSCAPE);
    expect(getLayout()).toMatchObject({ [FIRST]: '1280x800+3520+0', [SECOND]: '800x1280+2720+0' });
  });

  it('restores the outputs, modes and screen size on removal', () => {
    const outputs = randr.listOutputs();
    monitors.add(FIRST, PORTRAIT);
    monitors.remove(FIRST);
    expect(randr.listOutputs()).toEqual(outputs);
    expect(randr.modeNames.size).toBe(0);
    expect(randr.screenSize).toEqual(LAPTOP_SIZE);
  });

  it('tries the next output when the driver refuses one', () => {
    randr.refusingOutputIds.add(1);
    monitors.add(FIRST, LANDSCAPE);
    expect(randr.listMonitors()[0]).toMatchObject({ name: FIRST, outputIds: [2] });
  });

  it('changes nothing when the driver refuses every output', () => {
    randr.refusingOutputIds.add(1).add(2);
    expect(() => monitors.add(FIRST, LANDSCAPE)).toThrow(NO_SPACE);
    expect(randr.modeNames.size).toBe(0);
    expect(randr.screenSize).toEqual(LAPTOP_SIZE);
  });

  it('refuses a name that another process claims', () => {
    monitors.add(FIRST, LANDSCAPE);
    expect(() => new VirtualMonitors(randr).add(FIRST, PORTRAIT)).toThrow('already in use');
  });

  it('removes only the monitors of processes that died', () => {
    monitors.add(FIRST, LANDSCAPE);
    monitors.add(SECOND, LANDSCAPE);
    randr.claimedNames.delete(SECOND);
    new VirtualMonitors(randr).removeUnclaimed();
    expect(Object.keys(getLayout())).toEqual([FIRST, 'main']);
  });

  it('replaces a monitor that a dead process left behind', () => {
    monitors.add(FIRST, LANDSCAPE);
    randr.claimedNames.clear();
    monitors.add(FIRST, PORTRAIT);
    expect(getLayout()).toEqual({ main: '1920x1080+0+0', [FIRST]: '800x1280+1920+0' });
  });
});

describe('with an area that no monitor covers', () => {
  function setUpScreen(size) {
    setUpServer({ size, isHeadless: true });
    const bounds = { x: 0, y: 0, ...LAPTOP_SIZE };
    randr.addMonitor({ name: 'laptop', isPrimary: true, bounds, outputIds: [0] });
  }

  it('uses the area to the right', () => {
    setUpScreen({ width: 4000, height: 2000 });
    monitors.add(FIRST, LANDSCAPE);
    expect(getLayout()).toEqual({ laptop: '1920x1080+0+0', [FIRST]: '1280x800+1920+0' });
  });

  it('uses the area below when the right is too narrow', () => {
    setUpScreen({ width: 2000, height: 2000 });
    monitors.add(FIRST, LANDSCAPE);
    expect(getLayout()[FIRST]).toBe('1280x800+0+1080');
  });

  it('keeps the previous size when the new one has no room', () => {
    setUpScreen({ width: 4000, height: 1080 });
    monitors.add(FIRST, LANDSCAPE);
    expect(() => monitors.resize(FIRST, PORTRAIT)).toThrow(NO_SPACE);
    expect(getLayout()[FIRST]).toBe('1280x800+1920+0');
  });
});

describe('with one headless output that covers the screen', () => {
  beforeEach(() => setUpServer({ size: { width: 3000, height: 1600 }, isHeadless: true }));

  it('splits the screen', () => {
    monitors.add(FIRST, LANDSCAPE);
    expect(getLayout()).toEqual({ main: '1720x1600+0+0', [FIRST]: '1280x800+1720+0' });
  });

  it('keeps the remainder primary', () => {
    monitors.add(FIRST, LANDSCAPE);
    expect(randr.listMonitors().find(({ isPrimary }) => isPrimary).outputIds).toEqual([0]);
  });

  it('stacks a second monitor before it narrows the remainder', () => {
    monitors.add(FIRST, LANDSCAPE);
    monitors.add(SECOND, LANDSCAPE);
    expect(getLayout()).toMatchObject({ main: '1720x1600+0+0', [SECOND]: '1280x800+1720+800' });
  });

  it('widens the remainder when a monitor narrows', () => {
    monitors.add(FIRST, LANDSCAPE);
    monitors.resize(FIRST, PORTRAIT);
    expect(getLayout()).toEqual({ main: '2200x1600+0+0', [FIRST]: '800x1280+2200+0' });
  });

  it('refuses to leave less than the minimum remainder', () => {
    const size = { width: 3000 - MIN_REMAINDER_WIDTH + 1, height: 800 };
    expect(() => monitors.add(FIRST, size)).toThrow(NO_SPACE);
  });

  it('keeps the split when another monitor has no room', () => {
    monitors.add(FIRST, LANDSCAPE);
    expect(() => monitors.add(SECOND, { width: 2000, height: 1600 })).toThrow(NO_SPACE);
    expect(getLayout()).toEqual({ main: '1720x1600+0+0', [FIRST]: '1280x800+1720+0' });
  });

  it('restores the screen when the last monitor is removed', () => {
    const original = randr.listMonitors();
    monitors.add(FIRST, LANDSCAPE);
    monitors.remove(FIRST);
    expect(randr.listMonitors()).toEqual(original);
  });
});

it('never splits an output that a panel shows', () => {
  setUpServer({ size: { width: 3840, height: 2160 } });
  expect(() => monitors.add(FIRST, LANDSCAPE)).toThrow(NO_SPACE);
});
