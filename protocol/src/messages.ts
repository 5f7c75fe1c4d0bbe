import { z } from 'zod';

import { END_REASONS } from './endReasons';
import { createLenientArraySchema } from './lenientArray';
import { receiverReportSchema } from './media/receiverReport';
import {
  codecSchema,
  dimensionSchema,
  displayModeSchema,
  sizeSchema,
  transportSchema,
} from './video';

/** UTF-16 code units in one `text` message. The tablet splits longer text. */
export const MAX_TEXT_LENGTH = 256;
/** Pixels in one relative move or scroll; twice the largest picture dimension. */
export const MAX_POINTER_DELTA = 16_384;

export const MODIFIER_KEYS = ['shift', 'control', 'alt', 'meta'] as const;
export const NAMED_KEYS = [
  'escape',
  'tab',
  'enter',
  'backspace',
  'delete',
  'space',
  'arrowLeft',
  'arrowRight',
  'arrowUp',
  'arrowDown',
] as const;
/** Keys for shortcuts, named by the character that they type. Other input travels as `text`. */
export const CHARACTER_KEYS = [
  'a',
  'b',
  'c',
  'd',
  'e',
  'f',
  'g',
  'h',
  'i',
  'j',
  'k',
  'l',
  'm',
  'n',
  'o',
  'p',
  'q',
  'r',
  's',
  't',
  'u',
  'v',
  'w',
  'x',
  'y',
  'z',
  '0',
  '1',
  '2',
  '3',
  '4',
  '5',
  '6',
  '7',
  '8',
  '9',
  '-',
  '=',
  '[',
  ']',
  ';',
  "'",
  ',',
  '.',
  '/',
  '\\',
  '`',
] as const;

const uint32Schema = z.uint32();
const normalizedSchema = z.number().min(0).max(1);
const deltaSchema = z.number().min(-MAX_POINTER_DELTA).max(MAX_POINTER_DELTA);
const frameRateSchema = z.int().min(1).max(120);
const keySchema = z.enum([...MODIFIER_KEYS, ...NAMED_KEYS, ...CHARACTER_KEYS]);
const pointerButtonSchema = z.enum(['left', 'right']);

/** 32 bytes as lowercase hexadecimal: a key, a nonce or a SHA-256 digest. */
export const hex32Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const operatingSystemSchema = z.enum(['mac', 'windows', 'linux']);

const acceptSchema = z.object({ type: z.literal('accept') });
const endSchema = z.object({
  type: z.literal('end'),
  reason: z.enum(END_REASONS).catch('unknown'),
});

const offerSchema = z.object({
  type: z.literal('offer'),
  offerIndex: uint32Schema,
  /** In preference order, each with the largest size that its decoder sustains. */
  codecs: createLenientArraySchema(z.object({ codec: codecSchema, maxSize: sizeSchema })),
  /** In preference order. */
  transports: createLenientArraySchema(transportSchema),
  nativeSize: sizeSchema,
  halfSize: sizeSchema,
  maxFps: frameRateSchema,
  /** Null when `transports` lacks RTP. */
  rtpPort: z.int().min(1).max(65_535).nullable(),
});

const answerSchema = z.object({
  type: z.literal('answer'),
  offerIndex: uint32Schema,
  mode: displayModeSchema,
  codec: codecSchema,
  transport: transportSchema,
  width: dimensionSchema,
  height: dimensionSchema,
  fps: frameRateSchema,
  ssrc: uint32Schema,
  mediaKey: hex32Schema,
});

export const inputMessageSchema = z.discriminatedUnion('type', [
  /** Normalised to the picture: 0 is its left or top edge, 1 its right or bottom edge. */
  z.object({ type: z.literal('pointerMove'), x: normalizedSchema, y: normalizedSchema }),
  /** In pixels of the picture. */
  z.object({ type: z.literal('pointerMoveBy'), dx: deltaSchema, dy: deltaSchema }),
  z.object({
    type: z.literal('pointerButton'),
    button: pointerButtonSchema,
    isPressed: z.boolean(),
  }),
  /** In pixels of the picture. Positive values reveal content to the right and below. */
  z.object({ type: z.literal('scroll'), dx: deltaSchema, dy: deltaSchema }),
  z.object({ type: z.literal('key'), key: keySchema, isPressed: z.boolean() }),
  z.object({ type: z.literal('text'), text: z.string().min(1).max(MAX_TEXT_LENGTH) }),
]);

/** Control messages that the tablet sends. */
export const tabletMessageSchema = z.discriminatedUnion('type', [
  acceptSchema,
  endSchema,
  /** The last step of the handshake; see handshake/responder.ts. */
  z.object({ type: z.literal('pairingNonce'), nonce: hex32Schema, isPeerTrusted: z.boolean() }),
  z.object({ type: z.literal('ping'), tabletTimeMs: z.number() }),
  offerSchema,
  z.object({ type: z.literal('keyframeRequest'), ssrc: uint32Schema }),
  receiverReportSchema,
  ...inputMessageSchema.options,
]);

/** Control messages that the computer sends. */
export const computerMessageSchema = z.discriminatedUnion('type', [
  acceptSchema,
  endSchema,
  z.object({ type: z.literal('pong'), tabletTimeMs: z.number(), computerTimeMs: z.number() }),
  answerSchema,
  /** The computer stopped the current stream, and another answer will follow. */
  z.object({ type: z.literal('streamStop') }),
  /** Input is enabled until the first of these says otherwise. */
  z.object({ type: z.literal('inputState'), isEnabled: z.boolean() }),
]);

export type TabletMessage = z.infer<typeof tabletMessageSchema>;
export type ComputerMessage = z.infer<typeof computerMessageSchema>;
export type InputMessage = z.infer<typeof inputMessageSchema>;
export type Offer = z.infer<typeof offerSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type Key = z.infer<typeof keySchema>;
export type ModifierKey = (typeof MODIFIER_KEYS)[number];
export type PointerButton = z.infer<typeof pointerButtonSchema>;
export type OperatingSystem = z.infer<typeof operatingSystemSchema>;
