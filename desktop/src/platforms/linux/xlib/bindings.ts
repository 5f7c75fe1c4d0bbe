import koffi from 'koffi';

import { PlatformError } from '../../platform';

type NativeFunction = ReturnType<ReturnType<typeof koffi.load>['func']>;

/** Each function's return type and parameters, by library. An XID or atom is a `ulong`. */
const PROTOTYPES = {
  'libc.so.6': {
    shmget: 'int (int key, size_t size, int flags)',
    shmat: 'void * (int id, void *address, int flags)',
    shmctl: 'int (int id, int command, void *buffer)',
    shmdt: 'int (void *address)',
  },
  'libX11.so.6': {
    XInitThreads: 'int ()',
    XOpenDisplay: 'void * (const char *name)',
    XCloseDisplay: 'int (void *display)',
    XConnectionNumber: 'int (void *display)',
    XDefaultScreen: 'int (void *display)',
    XDefaultRootWindow: 'ulong (void *display)',
    XDefaultVisual: 'void * (void *display, int screen)',
    XDefaultDepth: 'int (void *display, int screen)',
    XDisplayWidth: 'int (void *display, int screen)',
    XDisplayWidthMM: 'int (void *display, int screen)',
    XSetErrorHandler: 'void * (void *handler)',
    XSetIOErrorHandler: 'void * (void *handler)',
    XSetIOErrorExitHandler: 'void (void *display, void *handler, void *data)',
    XFree: 'int (void *data)',
    XFlush: 'int (void *display)',
    XSync: 'int (void *display, int discard)',
    XPending: 'int (void *display)',
    XNextEvent: 'int (void *display, void *event)',
    XSelectInput: 'int (void *display, ulong window, long mask)',
    XGrabServer: 'int (void *display)',
    XUngrabServer: 'int (void *display)',
    XInternAtom: 'ulong (void *display, const char *name, int onlyIfExists)',
    XGetAtomName: 'void * (void *display, ulong atom)',
    XGetSelectionOwner: 'ulong (void *display, ulong selection)',
    XSetSelectionOwner: 'int (void *display, ulong selection, ulong owner, ulong time)',
    XQueryPointer: `int (void *display, ulong window, _Out_ ulong *root, _Out_ ulong *child,
      _Out_ int *rootX, _Out_ int *rootY, _Out_ int *x, _Out_ int *y, _Out_ uint *mask)`,
    XGetPointerMapping: 'int (void *display, uchar *buttons, int count)',
    XDisplayKeycodes: 'int (void *display, _Out_ int *min, _Out_ int *max)',
    XGetKeyboardMapping: 'void * (void *display, uchar first, int count, _Out_ int *perKeycode)',
    XChangeKeyboardMapping:
      'int (void *display, int first, int perKeycode, ulong *keysyms, int count)',
    XkbGetState: 'int (void *display, uint device, _Out_ void *state)',
    XkbLockModifiers: 'int (void *display, uint device, uint affect, uint values)',
    XkbGetMap: 'void * (void *display, uint which, uint device)',
    XkbFreeKeyboard: 'void (void *keyboard, uint which, int freeAll)',
    XkbTranslateKeyCode: `int (void *keyboard, uchar keycode, uint state, _Out_ uint *consumed,
      _Out_ ulong *keysym)`,
  },
  'libXext.so.6': {
    XShmAttach: 'int (void *display, void *segment)',
    XShmCreateImage: `void * (void *display, void *visual, uint depth, int format, void *data,
      void *segment, uint width, uint height)`,
    XShmGetImage: 'int (void *display, ulong drawable, void *image, int x, int y, ulong planes)',
  },
  'libXdamage.so.1': {
    XDamageQueryExtension: 'int (void *display, _Out_ int *eventBase, _Out_ int *errorBase)',
    XDamageCreate: 'ulong (void *display, ulong drawable, int level)',
    XDamageSubtract: 'void (void *display, ulong damage, ulong repair, ulong parts)',
  },
  'libXfixes.so.3': {
    XFixesQueryExtension: 'int (void *display, _Out_ int *eventBase, _Out_ int *errorBase)',
    XFixesSelectCursorInput: 'void (void *display, ulong window, ulong mask)',
    XFixesGetCursorImage: 'void * (void *display)',
  },
  'libXi.so.6': {
    XIQueryVersion: 'int (void *display, _Inout_ int *major, _Inout_ int *minor)',
    XISelectEvents: 'int (void *display, ulong window, void *masks, int count)',
  },
  'libXrandr.so.2': {
    XRRGetMonitors: 'void * (void *display, ulong window, int isActive, _Out_ int *count)',
    XRRFreeMonitors: 'void (void *monitors)',
    XRRSetMonitor: 'void (void *display, ulong window, void *monitor)',
    XRRDeleteMonitor: 'void (void *display, ulong window, ulong name)',
    XRRGetScreenSizeRange: `int (void *display, ulong window, _Out_ int *minWidth,
      _Out_ int *minHeight, _Out_ int *maxWidth, _Out_ int *maxHeight)`,
    XRRSetScreenSize:
      'void (void *display, ulong window, int width, int height, int mmWidth, int mmHeight)',
    XRRGetScreenResourcesCurrent: 'void * (void *display, ulong window)',
    XRRFreeScreenResources: 'void (void *resources)',
    XRRGetOutputInfo: 'void * (void *display, void *resources, ulong output)',
    XRRFreeOutputInfo: 'void (void *output)',
    XRRGetCrtcInfo: 'void * (void *display, void *resources, ulong crtc)',
    XRRFreeCrtcInfo: 'void (void *crtc)',
    XRRSetCrtcConfig: `int (void *display, void *resources, ulong crtc, ulong time, int x, int y,
      ulong mode, ushort rotation, ulong *outputs, int count)`,
    XRRCreateMode: 'ulong (void *display, ulong window, void *mode)',
    XRRDestroyMode: 'void (void *display, ulong mode)',
    XRRAddOutputMode: 'void (void *display, ulong output, ulong mode)',
    XRRDeleteOutputMode: 'void (void *display, ulong output, ulong mode)',
  },
  'libXtst.so.6': {
    XTestFakeMotionEvent: 'int (void *display, int screen, int x, int y, ulong delay)',
    XTestFakeButtonEvent: 'int (void *display, uint button, int isPress, ulong delay)',
    XTestFakeKeyEvent: 'int (void *display, uint keycode, int isPress, ulong delay)',
  },
};

type Prototypes = typeof PROTOTYPES;
type FunctionName = { [Library in keyof Prototypes]: keyof Prototypes[Library] }[keyof Prototypes];
export type Bindings = Record<FunctionName, NativeFunction>;

/** Binds the functions of `libraryName`. Each prototype is a C declaration without the name. */
export function bindLibrary<Name extends string>(
  libraryName: string,
  prototypes: Record<Name, string>,
): Record<Name, NativeFunction> {
  try {
    const library = koffi.load(libraryName);
    const functions = Object.entries<string>(prototypes).map(([name, prototype]) => [
      name,
      library.func(prototype.replace('(', `${name}(`)),
    ]);
    return Object.fromEntries(functions);
  } catch (cause) {
    throw new PlatformError('x11-library-missing', `${libraryName} is missing or too old`, {
      cause,
    });
  }
}

/** Throws a PlatformError when a library is missing. */
export function loadBindings(): Bindings {
  const libraries = Object.entries<Record<string, string>>(PROTOTYPES);
  return Object.assign({}, ...libraries.map(([name, functions]) => bindLibrary(name, functions)));
}
