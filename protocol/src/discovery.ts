import { z } from 'zod';

import { createLenientArraySchema } from './lenientArray';
import { type OperatingSystem, operatingSystemSchema } from './messages';
import { peerNameSchema, truncateName } from './names';
import { PROTOCOL_VERSION } from './version';
import { type Codec, codecSchema, type Size } from './video';

/** DNS-SD service types, without the leading underscore and `._tcp`. */
export const TABLET_SERVICE_TYPE = 'outboard';
export const COMPUTER_SERVICE_TYPE = 'outboard-host';

/** Each side listens on any free port when its default is in use. */
export const DEFAULT_TABLET_PORT = 27_461;
export const DEFAULT_COMPUTER_PORT = 27_462;

/** A TXT entry holds 255 bytes, including `name=`. */
const MAX_TXT_NAME_BYTES = 250;

export type TxtRecord = Record<string, string>;

export interface TabletAdvertisement {
  id: string;
  name: string;
  protocolVersion: number;
  codecs: Codec[];
  screenSize: Size;
  /** Changes each time the app comes to the foreground. */
  launchId: string;
}

export interface ComputerAdvertisement {
  id: string;
  name: string;
  protocolVersion: number;
  codecs: Codec[];
  os: OperatingSystem;
}

const commonTxtSchema = z.object({
  id: z.guid(),
  name: peerNameSchema,
  proto: z
    .string()
    .regex(/^\d{1,3}$/)
    .transform(Number),
  // Some mDNS libraries omit an entry whose value is empty.
  codecs: z
    .string()
    .default('')
    .transform((codecs): unknown => codecs.split(','))
    .pipe(createLenientArraySchema(codecSchema)),
});

const tabletTxtSchema = commonTxtSchema.extend({
  screenSize: z
    .string()
    .regex(/^\d{1,5}x\d{1,5}$/)
    .transform((text) => {
      const [width, height] = text.split('x');
      return { width: Number(width), height: Number(height) };
    }),
  launchId: z.string().max(64).default(''),
});

const computerTxtSchema = commonTxtSchema.extend({ os: operatingSystemSchema });

function encodeCommonTxt(peer: { id: string; name: string; codecs: Codec[] }): TxtRecord {
  return {
    id: peer.id,
    name: truncateName(peer.name, MAX_TXT_NAME_BYTES),
    proto: String(PROTOCOL_VERSION),
    codecs: peer.codecs.join(','),
  };
}

export function encodeTabletTxt(tablet: Omit<TabletAdvertisement, 'protocolVersion'>): TxtRecord {
  const { width, height } = tablet.screenSize;
  return {
    ...encodeCommonTxt(tablet),
    screenSize: `${width}x${height}`,
    launchId: tablet.launchId,
  };
}

export function encodeComputerTxt(
  computer: Omit<ComputerAdvertisement, 'protocolVersion'>,
): TxtRecord {
  return { ...encodeCommonTxt(computer), os: computer.os };
}

/** Returns null for an invalid record. TXT data is unauthenticated: use it only for lists. */
export function parseTabletTxt(txt: unknown): TabletAdvertisement | null {
  const result = tabletTxtSchema.safeParse(txt);
  if (!result.success) return null;
  const { proto, ...tablet } = result.data;
  return { ...tablet, protocolVersion: proto };
}

/** Returns null for an invalid record. TXT data is unauthenticated: use it only for lists. */
export function parseComputerTxt(txt: unknown): ComputerAdvertisement | null {
  const result = computerTxtSchema.safeParse(txt);
  if (!result.success) return null;
  const { proto, ...computer } = result.data;
  return { ...computer, protocolVersion: proto };
}

/** Returns the DNS-SD instance name: ASCII and unique. Users see the TXT `name` instead. */
export function getInstanceName(id: string): string {
  return `outboard-${id}`;
}
