import { convertToDisplays } from './monitors';

function createMonitor(name, overrides) {
  const bounds = { x: 0, y: 0, width: 800, height: 600 };
  return { name, isPrimary: false, isAutomatic: true, bounds, outputIds: [], ...overrides };
}

function listPrimaryIds(monitors) {
  return convertToDisplays(monitors).flatMap(({ id, isPrimary }) => (isPrimary ? id : []));
}

it('keeps the primary monitor of the server', () => {
  const monitors = [createMonitor('eDP-1'), createMonitor('DP-1', { isPrimary: true })];
  expect(listPrimaryIds(monitors)).toEqual(['DP-1']);
});

it('makes the first physical monitor primary when the server has none', () => {
  const monitors = ['Outboard-0a1b2c3d', 'eDP-1', 'DP-1'].map((name) => createMonitor(name));
  expect(listPrimaryIds(monitors)).toEqual(['eDP-1']);
});

it('omits a monitor without area', () => {
  const bounds = { x: 0, y: 0, width: 0, height: 0 };
  expect(convertToDisplays([createMonitor('DP-1', { bounds })])).toEqual([]);
});
