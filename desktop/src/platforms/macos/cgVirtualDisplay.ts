import type { Pointer } from '../ffi';
import { hashFingerprint } from '../hashFingerprint';
import { PlatformError, type VirtualDisplayOptions } from '../platform';
import type { DisplayMode } from './displays';
import type { Macos } from './macos';

/** "OB". macOS 14 needs a vendor, and remembers an arrangement by vendor, product and serial. */
const VENDOR_ID = 0x4f42;
/** The limit is fixed at creation, so it is the protocol's largest picture. */
const MAX_PIXELS = 8192;
/**
 * macOS 26 leaves a display under 160 cm² offline. macOS 27 ignores a width under 166 mm, and
 * starts at 1x below 147 pixels per inch. This size meets all three for every HiDPI mode.
 */
const SIZE_MILLIMETERS = { width: 180, height: 135 };
const REFRESH_RATE_HZ = 60;

/** The stream is sRGB, so a display with the same chromaticities needs no colour conversion. */
const SRGB_CHROMATICITIES = {
  'setRedPrimary:': { x: 0.64, y: 0.33 },
  'setGreenPrimary:': { x: 0.3, y: 0.6 },
  'setBluePrimary:': { x: 0.15, y: 0.06 },
  'setWhitePoint:': { x: 0.3127, y: 0.329 },
};

export interface DisplayRequest extends VirtualDisplayOptions {
  /** With the fingerprint, it determines the display's identity. */
  productId: number;
}

/** Returns a CGVirtualDisplay that lasts until the process exits. It is offline until it has a mode. */
export function createDisplayObject(
  { objc, dispatch }: Macos,
  { fingerprint, name, productId }: DisplayRequest,
): Pointer {
  return objc.runInPool(() => {
    const descriptor = objc.createObject('CGVirtualDisplayDescriptor', 'init');
    objc.setProperties(descriptor, {
      'setQueue:': dispatch.createSerialQueue('outboard.display'),
      'setName:': objc.createString(name),
      'setVendorID:': VENDOR_ID,
      'setProductID:': productId,
      'setSerialNum:': hashFingerprint(`${fingerprint}:${productId}`),
      'setMaxPixelsWide:': MAX_PIXELS,
      'setMaxPixelsHigh:': MAX_PIXELS,
      'setSizeInMillimeters:': SIZE_MILLIMETERS,
      ...SRGB_CHROMATICITIES,
    });
    const display = objc.createObject('CGVirtualDisplay', 'initWithDescriptor:', descriptor);
    if (!display) {
      throw new PlatformError('virtual-display-unsupported', 'macOS created no CGVirtualDisplay');
    }
    return objc.sendMessage(display, 'retain');
  });
}

/** Replaces the modes that `display` offers with `mode`. */
export function publishMode({ objc }: Macos, display: Pointer, mode: DisplayMode): void {
  const { width, height } = mode.pixelSize;
  const isApplied = objc.runInPool(() => {
    const modeObject = objc.createObject(
      'CGVirtualDisplayMode',
      'initWithWidth:height:refreshRate:',
      width / mode.scale,
      height / mode.scale,
      REFRESH_RATE_HZ,
    );
    const settings = objc.createObject('CGVirtualDisplaySettings', 'init');
    objc.setProperties(settings, {
      'setHiDPI:': mode.scale === 2 ? 1 : 0,
      'setModes:': objc.sendMessage('NSArray', 'arrayWithObject:', modeObject),
    });
    return objc.sendMessage(display, 'applySettings:', settings);
  });
  if (!isApplied || objc.sendMessage(display, 'displayID') === 0) {
    throw new PlatformError('virtual-display-unsupported', `macOS refused ${width}x${height}`);
  }
}
