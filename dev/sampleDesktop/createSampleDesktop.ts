import type { Key, Point, Size } from '@outboard/protocol';

import type { Display, InputDevice, Platform } from '../../desktop/src/platforms/platform';
import { containsPoint } from './drawing';
import { openSceneCapture } from './openSceneCapture';
import { Scene } from './Scene';

const PRIMARY_PIXEL_SIZE = { width: 1920, height: 1200 };
/** The shorter side of every display, in points, so that the windows fit at any pixel size. */
const SHORTER_SIDE_POINTS = 800;
const KEY_TEXT: Partial<Record<Key, string>> = { enter: '\n', space: ' ', tab: '    ' };

export interface SampleDesktopOptions {
  /** Stops the animation, so that the picture changes only on input. */
  isStill?: boolean;
}

interface Screen {
  display: Display;
  scene: Scene;
}

/**
 * A Platform that draws its own desktop and so needs no display. As on macOS, bounds are in points,
 * which differ from pixels. `input.getPointerPosition()` tells a test where the pointer is.
 */
export function createSampleDesktop({ isStill = false }: SampleDesktopOptions = {}): Platform {
  const screens = new Map<string, Screen>();
  const primaryScreen = addScreen(screens, 'sample', 'Sample display', PRIMARY_PIXEL_SIZE);

  return {
    os: 'linux',
    input: createInputDevice(screens, primaryScreen),
    listDisplays: async () => [...screens.values()].map(({ display }) => display),
    async openCapture(display, options) {
      const screen = screens.get(display.id);
      if (!screen) throw new Error(`No display has the id ${display.id}`);
      return openSceneCapture(screen.scene, screen.display.pixelSize, { ...options, isStill });
    },
    async createVirtualDisplay({ fingerprint, name, size }) {
      const displayId = `virtual-${fingerprint}`;
      addScreen(screens, displayId, name, size);
      return {
        displayId,
        resize: async (newSize) => void addScreen(screens, displayId, name, newSize),
        remove: async () => void screens.delete(displayId),
      };
    },
    listProblems: async () => [],
    openSettings: async () => undefined,
    close: async () => undefined,
  };
}

/** Puts a display to the right of the others, in place of any with the same `id`. */
function addScreen(
  screens: Map<string, Screen>,
  id: string,
  name: string,
  pixelSize: Size,
): Screen {
  screens.delete(id);
  const scale = Math.min(pixelSize.width, pixelSize.height) / SHORTER_SIDE_POINTS;
  const size = {
    width: Math.round(pixelSize.width / scale),
    height: Math.round(pixelSize.height / scale),
  };
  const rightEdges = [...screens.values()].map(
    ({ display }) => display.bounds.x + display.bounds.width,
  );
  const bounds = { x: Math.max(0, ...rightEdges), y: 0, ...size };
  const screen = {
    display: { id, name, isPrimary: screens.size === 0, bounds, pixelSize },
    scene: new Scene(name, size),
  };
  screens.set(id, screen);
  return screen;
}

/** Routes input to the scene of the display that holds the pointer. */
function createInputDevice(screens: Map<string, Screen>, primaryScreen: Screen): InputDevice {
  let { scene } = primaryScreen;
  let pointer: Point;

  const input: InputDevice = {
    getPointerPosition: () => pointer,
    movePointer(position) {
      const screen = [...screens.values()].find(({ display }) =>
        containsPoint(display.bounds, position),
      );
      if (!screen) return;
      if (screen.scene !== scene) scene.movePointer(null);
      scene = screen.scene;
      pointer = position;
      scene.movePointer({ x: position.x - screen.display.bounds.x, y: position.y });
    },
    setButton: (button, isPressed) => scene.setButton(button, isPressed),
    scrollBy: (_dx, dy) => scene.scrollBy(dy),
    setKey(key, isPressed) {
      if (!isPressed) return;
      const text = KEY_TEXT[key];
      if (text) scene.notes.appendText(text);
      if (key === 'backspace') scene.notes.deleteCharacter();
      scene.invalidateRegion();
    },
    typeText(text) {
      scene.notes.appendText(text);
      scene.invalidateRegion();
    },
  };
  // Off centre, so that a tap at the centre visibly moves it.
  input.movePointer({ x: 790, y: 410 });
  return input;
}
