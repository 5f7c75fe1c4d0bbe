import koffi, { type TypeObject } from 'koffi';

// Layouts of the C structs that the bindings read or write. Members keep their C names.

/** The members that every event starts with. */
const EVENT_HEADER = { type: 'int', serial: 'ulong', send_event: 'int', display: 'void *' };

/** `XEvent` is a union padded to 24 longs. */
export const EVENT_BYTE_LENGTH = 24 * koffi.sizeof('long');

const XRectangle = koffi.struct({ x: 'short', y: 'short', width: 'ushort', height: 'ushort' });

export const XErrorEvent = koffi.struct({
  type: 'int',
  display: 'void *',
  resourceid: 'ulong',
  serial: 'ulong',
  error_code: 'uchar',
  request_code: 'uchar',
  minor_code: 'uchar',
});

export const XDamageNotifyEvent = koffi.struct({
  ...EVENT_HEADER,
  drawable: 'ulong',
  damage: 'ulong',
  level: 'int',
  more: 'int',
  timestamp: 'ulong',
  area: XRectangle,
  geometry: XRectangle,
});

export const XShmSegmentInfo = koffi.struct({
  shmseg: 'ulong',
  shmid: 'int',
  shmaddr: 'void *',
  readOnly: 'int',
});

export const XFixesCursorImage = koffi.struct({
  x: 'short',
  y: 'short',
  width: 'ushort',
  height: 'ushort',
  xhot: 'ushort',
  yhot: 'ushort',
  cursor_serial: 'ulong',
  pixels: 'void *',
});

export const XIEventMask = koffi.struct({ deviceid: 'int', mask_len: 'int', mask: 'uchar *' });

export const XkbStateRec = koffi.struct({
  group: 'uchar',
  locked_group: 'uchar',
  base_group: 'ushort',
  latched_group: 'ushort',
  mods: 'uchar',
  base_mods: 'uchar',
  latched_mods: 'uchar',
  locked_mods: 'uchar',
  compat_state: 'uchar',
  grab_mods: 'uchar',
  compat_grab_mods: 'uchar',
  lookup_mods: 'uchar',
  compat_lookup_mods: 'uchar',
  ptr_buttons: 'ushort',
});

export const XRRMonitorInfo = koffi.struct({
  name: 'ulong',
  primary: 'int',
  automatic: 'int',
  noutput: 'int',
  x: 'int',
  y: 'int',
  width: 'int',
  height: 'int',
  mwidth: 'int',
  mheight: 'int',
  outputs: 'ulong *',
});

export const XRRModeInfo = koffi.struct({
  id: 'ulong',
  width: 'uint',
  height: 'uint',
  dotClock: 'ulong',
  hSyncStart: 'uint',
  hSyncEnd: 'uint',
  hTotal: 'uint',
  hSkew: 'uint',
  vSyncStart: 'uint',
  vSyncEnd: 'uint',
  vTotal: 'uint',
  name: 'const char *',
  nameLength: 'uint',
  modeFlags: 'ulong',
});

export const XRRScreenResources = koffi.struct({
  timestamp: 'ulong',
  configTimestamp: 'ulong',
  ncrtc: 'int',
  crtcs: 'void *',
  noutput: 'int',
  outputs: 'void *',
  nmode: 'int',
  modes: 'void *',
});

export const XRROutputInfo = koffi.struct({
  timestamp: 'ulong',
  crtc: 'ulong',
  name: 'const char *',
  nameLen: 'int',
  mm_width: 'ulong',
  mm_height: 'ulong',
  connection: 'ushort',
  subpixel_order: 'ushort',
  ncrtc: 'int',
  crtcs: 'void *',
  nclone: 'int',
  clones: 'void *',
  nmode: 'int',
});

export const XRRCrtcInfo = koffi.struct({
  timestamp: 'ulong',
  x: 'int',
  y: 'int',
  width: 'uint',
  height: 'uint',
  mode: 'ulong',
});

/** Passes `value` to a `void *` parameter as a pointer to the struct `type`. */
export function passStruct(value: object, type: TypeObject): unknown {
  return koffi.as(value, koffi.pointer(type));
}

/** Copies a C array of `length` unsigned longs, the type of XIDs, keysyms and cursor pixels. */
export function decodeLongs(pointer: bigint | null, length: number): number[] {
  return length === 0 ? [] : Array.from(koffi.decode(pointer, 'ulong', length), Number);
}
