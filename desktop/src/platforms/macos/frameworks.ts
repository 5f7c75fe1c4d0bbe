import type { Point, Size } from '@outboard/protocol';
import koffi from 'koffi';

import type { LibraryLoader, Pointer } from '../ffi';

koffi.struct('CGPoint', { x: 'double', y: 'double' });
koffi.struct('CGSize', { width: 'double', height: 'double' });
koffi.struct('CGRect', { origin: 'CGPoint', size: 'CGSize' });
koffi.struct('CMTime', { value: 'int64', timescale: 'int32', flags: 'uint32', epoch: 'int64' });

/** The C functions that Outboard calls, by framework. */
const PROTOTYPES = {
  CoreFoundation: {
    CFRetain: 'void *CFRetain(void *)',
    CFRelease: 'void CFRelease(void *)',
  },
  CoreGraphics: {
    CGMainDisplayID: 'uint32 CGMainDisplayID()',
    CGGetActiveDisplayList: 'int32 CGGetActiveDisplayList(uint32, uint32 *, _Out_ uint32 *)',
    CGGetOnlineDisplayList: 'int32 CGGetOnlineDisplayList(uint32, uint32 *, _Out_ uint32 *)',
    CGDisplayBounds: 'CGRect CGDisplayBounds(uint32)',
    CGDisplayUnitNumber: 'uint32 CGDisplayUnitNumber(uint32)',
    CGDisplayMirrorsDisplay: 'uint32 CGDisplayMirrorsDisplay(uint32)',
    CGDisplayCopyDisplayMode: 'void *CGDisplayCopyDisplayMode(uint32)',
    CGDisplayCopyAllDisplayModes: 'void *CGDisplayCopyAllDisplayModes(uint32, void *)',
    CGDisplayModeGetWidth: 'size_t CGDisplayModeGetWidth(void *)',
    CGDisplayModeGetPixelWidth: 'size_t CGDisplayModeGetPixelWidth(void *)',
    CGDisplayModeGetPixelHeight: 'size_t CGDisplayModeGetPixelHeight(void *)',
    CGBeginDisplayConfiguration: 'int32 CGBeginDisplayConfiguration(_Out_ void **)',
    CGConfigureDisplayMirrorOfDisplay:
      'int32 CGConfigureDisplayMirrorOfDisplay(void *, uint32, uint32)',
    CGConfigureDisplayWithDisplayMode:
      'int32 CGConfigureDisplayWithDisplayMode(void *, uint32, void *, void *)',
    CGCompleteDisplayConfiguration: 'int32 CGCompleteDisplayConfiguration(void *, uint32)',
    CGPreflightScreenCaptureAccess: 'bool CGPreflightScreenCaptureAccess()',
    CGRequestScreenCaptureAccess: 'bool CGRequestScreenCaptureAccess()',

    CGEventSourceCreate: 'void *CGEventSourceCreate(int32)',
    CGEventSourceSetLocalEventsSuppressionInterval:
      'void CGEventSourceSetLocalEventsSuppressionInterval(void *, double)',
    CGEventSourceCounterForEventType: 'uint32 CGEventSourceCounterForEventType(int32, uint32)',
    CGEventCreate: 'void *CGEventCreate(void *)',
    CGEventGetLocation: 'CGPoint CGEventGetLocation(void *)',
    CGEventCreateMouseEvent: 'void *CGEventCreateMouseEvent(void *, uint32, CGPoint, uint32)',
    CGEventCreateScrollWheelEvent2:
      'void *CGEventCreateScrollWheelEvent2(void *, uint32, uint32, int32, int32, int32)',
    CGEventCreateKeyboardEvent: 'void *CGEventCreateKeyboardEvent(void *, uint16, bool)',
    CGEventKeyboardSetUnicodeString: 'void CGEventKeyboardSetUnicodeString(void *, size_t, str16)',
    CGEventSetIntegerValueField: 'void CGEventSetIntegerValueField(void *, uint32, int64)',
    CGEventSetLocation: 'void CGEventSetLocation(void *, CGPoint)',
    CGEventSetFlags: 'void CGEventSetFlags(void *, uint64)',
    CGEventPost: 'void CGEventPost(uint32, void *)',
  },
  ApplicationServices: {
    AXIsProcessTrustedWithOptions: 'bool AXIsProcessTrustedWithOptions(void *)',
  },
  Carbon: {
    TISCopyCurrentASCIICapableKeyboardLayoutInputSource:
      'void *TISCopyCurrentASCIICapableKeyboardLayoutInputSource()',
    TISGetInputSourceProperty: 'void *TISGetInputSourceProperty(void *, void *)',
    LMGetKbdType: 'uint8 LMGetKbdType()',
    UCKeyTranslate:
      'int32 UCKeyTranslate(void *, uint16, uint16, uint32, uint32, uint32, _Inout_ uint32 *, size_t, _Out_ size_t *, uint16 *)',
  },
  CoreMedia: {
    CMSampleBufferGetImageBuffer: 'void *CMSampleBufferGetImageBuffer(void *)',
  },
  CoreVideo: {
    CVPixelBufferLockBaseAddress: 'int32 CVPixelBufferLockBaseAddress(void *, uint64)',
    CVPixelBufferUnlockBaseAddress: 'int32 CVPixelBufferUnlockBaseAddress(void *, uint64)',
    CVPixelBufferGetBaseAddressOfPlane: 'void *CVPixelBufferGetBaseAddressOfPlane(void *, size_t)',
    CVPixelBufferGetBytesPerRowOfPlane: 'size_t CVPixelBufferGetBytesPerRowOfPlane(void *, size_t)',
    CVPixelBufferGetHeightOfPlane: 'size_t CVPixelBufferGetHeightOfPlane(void *, size_t)',
  },
} as const;

/** Exported variables that hold a string object, and their frameworks. */
const CONSTANTS = {
  kCFRunLoopDefaultMode: 'CoreFoundation',
  kCGColorSpaceSRGB: 'CoreGraphics',
  kCGDisplayShowDuplicateLowResolutionModes: 'CoreGraphics',
  kAXTrustedCheckOptionPrompt: 'ApplicationServices',
  kTISPropertyUnicodeKeyLayoutData: 'Carbon',
  kCVImageBufferYCbCrMatrix_ITU_R_709_2: 'CoreVideo',
};

/** What koffi returns for the C type at the start of `Declaration`. */
export type ResultOf<Declaration> = Declaration extends `void *${string}`
  ? Pointer
  : Declaration extends `void${string}`
    ? void
    : Declaration extends `bool${string}`
      ? boolean
      : Declaration extends `str${string}`
        ? string
        : Declaration extends `CGPoint${string}`
          ? Point
          : Declaration extends `CGRect${string}`
            ? { origin: Point; size: Size }
            : number;

type Prototypes = typeof PROTOTYPES;
type AllPrototypes = Prototypes['CoreFoundation'] &
  Prototypes['CoreGraphics'] &
  Prototypes['ApplicationServices'] &
  Prototypes['Carbon'] &
  Prototypes['CoreMedia'] &
  Prototypes['CoreVideo'];

/** koffi checks the arguments of each call against the prototype. */
export type Frameworks = {
  [Name in keyof AllPrototypes]: (...values: unknown[]) => ResultOf<AllPrototypes[Name]>;
} & Record<keyof typeof CONSTANTS, Pointer>;

export function getFrameworkPath(name: string): string {
  return `/System/Library/Frameworks/${name}.framework/${name}`;
}

export function loadFrameworks(loadLibrary: LibraryLoader): Frameworks {
  const functions = Object.entries(PROTOTYPES).flatMap(([framework, prototypes]) => {
    const library = loadLibrary(getFrameworkPath(framework));
    return Object.entries(prototypes).map(([name, prototype]) => [name, library.func(prototype)]);
  });
  const constants = Object.entries(CONSTANTS).map(([name, framework]) => [
    name,
    koffi.decode(loadLibrary(getFrameworkPath(framework)).symbol(name), 'void *'),
  ]);
  return Object.fromEntries([...functions, ...constants]);
}
