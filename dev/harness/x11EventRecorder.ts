import type { ChildProcess } from 'node:child_process';
import type { Point, Rectangle } from '@outboard/protocol';

import type { X11Server } from './x11Server';

const MODIFIER_MASKS = { shift: 1, capsLock: 2, control: 4, alt: 8, meta: 64 };
const LAYOUT_INDEX_SHIFT = 13;

export interface ButtonEvent {
  /** 1 is left, 3 is right, and 4 to 7 scroll up, down, left and right. */
  button: number;
  isPressed: boolean;
  /** In screen coordinates. */
  position: Point;
}

export interface KeyEvent {
  /** Such as "a", "Return" or "Control_L". */
  keysym: string;
  isPressed: boolean;
  /** Those active before the event, named as in MODIFIER_MASKS. */
  modifiers: string[];
  /** The active XKB group. */
  layoutIndex: number;
  /** What a text field would insert. */
  text: string;
}

export interface X11EventRecorder {
  /** The xev process, for tests that pause the receiving client. */
  process: ChildProcess;
  getButtonEvents(): ButtonEvent[];
  getKeyEvents(): KeyEvent[];
  getTypedText(): string;
}

let recorderCount = 0;

/** Opens a focused window that records its input events. It closes when the server stops. */
export async function startEventRecorder(
  server: X11Server,
  { x, y, width, height }: Rectangle,
): Promise<X11EventRecorder> {
  const title = `recorder-${recorderCount++}`;
  const geometry = `${width}x${height}+${x}+${y}`;
  const xev = server.spawnClient('xev', '-name', title, '-geometry', geometry, '-bw', '0');
  let log = '';
  xev.stdout!.setEncoding('utf8').on('data', (chunk: string) => (log += chunk));
  const search = ['search', '--sync', '--onlyvisible', '--name', `^${title}$`];
  await server.runClient('xdotool', ...search, 'windowfocus', '--sync');

  const getKeyEvents = (): KeyEvent[] => parseKeyEvents(log);
  return {
    process: xev,
    getButtonEvents: () => parseButtonEvents(log),
    getKeyEvents,
    getTypedText: () =>
      getKeyEvents()
        .map(({ text }) => text)
        .join(''),
  };
}

function parseButtonEvents(log: string): ButtonEvent[] {
  const matches = log.matchAll(/^Button(Press|Release) .*?root:\((\d+),(\d+)\).*?button (\d+),/gms);
  return Array.from(matches, ([, action, x, y, button]) => ({
    button: Number(button),
    isPressed: action === 'Press',
    position: { x: Number(x), y: Number(y) },
  }));
}

function parseKeyEvents(log: string): KeyEvent[] {
  const matches = log.matchAll(
    /^Key(Press|Release) .*?state (\w+).*?keysym \w+, (\w+)\).*?XFilterEvent/gms,
  );
  return Array.from(matches, ([record, action, state, keysym]) => {
    const textHex = /XmbLookupString gives \d+ bytes: \(([^)]*)\)/.exec(record)?.[1] ?? '';
    return {
      keysym: keysym!,
      isPressed: action === 'Press',
      modifiers: Object.entries(MODIFIER_MASKS)
        .filter(([, mask]) => Number(state) & mask)
        .map(([name]) => name),
      layoutIndex: Number(state) >> LAYOUT_INDEX_SHIFT,
      text: Buffer.from(textHex.replaceAll(' ', ''), 'hex').toString(),
    };
  });
}
