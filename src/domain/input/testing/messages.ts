import type { Key } from '@outboard/protocol';

export const LEFT_DOWN = { type: 'pointerButton', button: 'left', isPressed: true };
export const LEFT_UP = { ...LEFT_DOWN, isPressed: false };
export const LEFT_CLICK = [LEFT_DOWN, LEFT_UP];
export const RIGHT_CLICK = LEFT_CLICK.map((message) => ({ ...message, button: 'right' }));

export const createMove = (x: number, y: number) => ({ type: 'pointerMove', x, y });
export const createMoveBy = (dx: number, dy: number) => ({ type: 'pointerMoveBy', dx, dy });
export const createScroll = (dx: number, dy: number) => ({ type: 'scroll', dx, dy });
export const createText = (text: string) => ({ type: 'text', text });
export const createKeyDown = (key: Key) => ({ type: 'key', key, isPressed: true });
export const createKeyUp = (key: Key) => ({ type: 'key', key, isPressed: false });
export const createKeystroke = (key: Key) => [createKeyDown(key), createKeyUp(key)];
