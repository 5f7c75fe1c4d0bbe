import type { DocumentFormat } from '@outboard/protocol';
import { z } from 'zod';

export const MIN_POINTER_SPEED = 0.5;
export const MAX_POINTER_SPEED = 3;
export const ACCENT_NAMES = ['sky', 'teal', 'green', 'orange', 'red', 'pink'] as const;
export const LANGUAGES = ['en', 'es', 'fr', 'de'] as const;

/** A missing or invalid field takes its default, and the other fields are kept. */
export const settingsSchema = z.object({
  preferredCodec: z.enum(['auto', 'h265', 'h264']).catch('auto'),
  preferredTransport: z.enum(['auto', 'rtp', 'tcp']).catch('auto'),
  maxFps: z.literal([30, 60]).catch(60),
  pointerSpeed: z.number().min(MIN_POINTER_SPEED).max(MAX_POINTER_SPEED).catch(1.5),
  statsDefault: z.boolean().catch(false),
  keepAwake: z.boolean().catch(true),
  directTouch: z.boolean().catch(false),
  accent: z.enum(ACCENT_NAMES).catch('sky'),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  hasSeenGestureGuide: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const SETTINGS_FORMAT: DocumentFormat<Settings> = {
  key: 'outboard.settings',
  version: 1,
  schema: settingsSchema,
};
