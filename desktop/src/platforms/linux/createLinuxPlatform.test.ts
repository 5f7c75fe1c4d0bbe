import { createLinuxPlatform } from './createLinuxPlatform';
import { bindLibrary } from './xlib/bindings';

describe.each([
  ['no DISPLAY', {}, 'no-display-server'],
  ['WAYLAND_DISPLAY', { DISPLAY: ':0', WAYLAND_DISPLAY: 'wayland-0' }, 'wayland-unsupported'],
  ['a Wayland session type', { DISPLAY: ':0', XDG_SESSION_TYPE: 'wayland' }, 'wayland-unsupported'],
])('with %s', (_, environment, problem) => {
  it('lists the problem', async () => {
    expect(await createLinuxPlatform(environment).listProblems()).toEqual([problem]);
  });

  it('rejects listDisplays with the problem', async () => {
    await expect(createLinuxPlatform(environment).listDisplays()).rejects.toMatchObject({
      problem,
    });
  });

  it('closes without an error', async () => {
    await expect(createLinuxPlatform(environment).close()).resolves.toBeUndefined();
  });
});

it('reports a missing library as a problem', () => {
  expect(() => bindLibrary('libOutboardAbsent.so.1', {})).toThrow(
    expect.objectContaining({ problem: 'x11-library-missing' }),
  );
});
