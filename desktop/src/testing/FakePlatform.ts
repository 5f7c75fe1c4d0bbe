import { AV_PIX_FMT_BGR0 } from 'node-av/constants';

import { allocatePicture, getPlanes } from '../media/ffmpeg';
import type { Display, Platform } from '../platforms/platform';

export function createDisplay(id, bounds, { scale = 1, isPrimary = false } = {}): Display {
  const pixelSize = { width: bounds.width * scale, height: bounds.height * scale };
  return { id, name: id, isPrimary, bounds, pixelSize };
}

/** Records every call in `events`. */
export class FakeInputDevice {
  events = [];
  position = { x: 0, y: 0 };

  getPointerPosition = () => this.position;
  movePointer = (position) => {
    this.position = position;
    this.events.push(['move', position.x, position.y]);
  };
  setButton = (button, isPressed) => void this.events.push(['button', button, isPressed]);
  scrollBy = (dx, dy) => void this.events.push(['scroll', dx, dy]);
  setKey = (key, isPressed) => void this.events.push(['key', key, isPressed]);
  typeText = (text) => void this.events.push(['text', text]);
}

/** A computer with a primary and a second display, whose pictures never change. */
export class FakePlatform implements Platform {
  os = 'linux' as const;
  input = new FakeInputDevice();
  displays = [
    createDisplay('primary', { x: 0, y: 0, width: 640, height: 360 }, { isPrimary: true }),
    createDisplay('second', { x: -160, y: 0, width: 160, height: 120 }),
  ];
  problems = [];
  /** When set, the matching method rejects with it. */
  captureError = null;
  virtualDisplayError = null;

  openCaptures = [];
  captureCount = 0;
  createdVirtualDisplays = [];
  openedSettings = [];

  get virtualDisplays() {
    return this.displays.filter(({ id }) => id.startsWith('virtual'));
  }

  removeDisplay(displayId) {
    this.displays = this.displays.filter(({ id }) => id !== displayId);
  }

  replaceDisplay(display) {
    this.displays = this.displays.map((other) => (other.id === display.id ? display : other));
  }

  async listDisplays() {
    return this.displays;
  }

  async openCapture(display, { onChange, onError }) {
    this.captureCount += 1;
    if (this.captureError) throw this.captureError;
    const frame = allocatePicture(display.pixelSize, AV_PIX_FMT_BGR0);
    getPlanes(frame)[0].fill(128);
    const capture = {
      display,
      fail: onError,
      readFrame: async () => ({ frame, captureTimeMs: performance.now() }),
      close: async () => {
        this.openCaptures = this.openCaptures.filter((other) => other !== capture);
        frame.free();
      },
    };
    this.openCaptures.push(capture);
    onChange();
    return capture;
  }

  async createVirtualDisplay(options) {
    if (this.virtualDisplayError) throw this.virtualDisplayError;
    const displayNumber = this.createdVirtualDisplays.push(options);
    const displayId = `virtual-${displayNumber}`;
    const origin = { x: displayNumber * 1_000, y: 0 };
    this.displays = [...this.displays, createDisplay(displayId, { ...origin, ...options.size })];
    return {
      displayId,
      resize: async (size) => this.replaceDisplay(createDisplay(displayId, { ...origin, ...size })),
      remove: async () => this.removeDisplay(displayId),
    };
  }

  async listProblems() {
    return this.problems;
  }

  async openSettings(problem) {
    this.openedSettings.push(problem);
  }

  async close() {}
}
