import { addRequirement, listSizes } from './driverSettings';
import { createSettings } from './testing/createSettings';

const FULL_HD = { width: 1920, height: 1080 };
const TABLET = { width: 2360, height: 1640 };
const SETTINGS = createSettings([[1920, 1080]]);

test('lists the sizes outside comments', () => {
  expect(listSizes(SETTINGS)).toEqual([FULL_HD]);
});

test('adds only the missing sizes', () => {
  const settings = addRequirement(SETTINGS, { sizes: [FULL_HD, TABLET], monitorCount: 1 });

  expect(listSizes(settings)).toEqual([FULL_HD, TABLET]);
});

test('raises the monitor count and changes nothing else', () => {
  const settings = addRequirement(SETTINGS, { sizes: [], monitorCount: 2 });

  expect(settings).toBe(SETTINGS.replace('<count>1<', '<count>2<'));
});

test('never lowers the monitor count', () => {
  const settings = SETTINGS.replace('<count>1<', '<count>3<');

  expect(addRequirement(settings, { sizes: [], monitorCount: 2 })).toBe(settings);
});

test("refuses to exceed the driver's limit of modes", () => {
  const sizes = Array.from({ length: 14 }, (_, index) => [800 + index, 600]);
  const settings = createSettings(sizes, [60, 90, 120, 144, 165, 240]);

  expect(() => addRequirement(settings, { sizes: [TABLET], monitorCount: 1 })).toThrow('100 modes');
});

test('refuses a file that it does not understand', () => {
  expect(() => addRequirement('<other/>', { sizes: [], monitorCount: 1 })).toThrow('<resolutions>');
});
