/** The stored documents. The control page imports this file, so it has no `node:` import. */
import {
  createLenientArraySchema,
  type DocumentFormat,
  type DocumentProblem,
  hex32Schema,
  peerNameSchema,
} from '@outboard/protocol';
import { z } from 'zod';

import { type AccentName, accents } from '../../../src/theme/tokens';

export const LANGUAGES = ['en', 'es', 'fr', 'de'] as const;

/** With a problem, changes apply until the companion exits and the file stays untouched. */
export interface StorageProblem {
  path: string;
  problem: DocumentProblem | 'save-failed';
}

export const resolutionSchema = z.enum(['native', 'half']);
export const accentSchema = z.enum(Object.keys(accents) as AccentName[]);
export const languageSchema = z.enum(['system', ...LANGUAGES]);

/** Tablets trust the key, so they accept it under a replacement for an invalid id. */
const identitySchema = z.object({
  id: z.guid().catch(() => crypto.randomUUID()),
  privateKey: hex32Schema,
});

const tabletSettingsSchema = z.object({
  resolution: resolutionSchema.catch('native'),
  /** The companion discards the tablet's input. */
  isViewOnly: z.boolean().catch(false),
  /** Extends onto the tablet each time its app opens, and accepts its start requests. */
  connectsAutomatically: z.boolean().catch(false),
});

const trustedTabletSchema = tabletSettingsSchema.extend({
  fingerprint: hex32Schema,
  id: z.string().catch(''),
  name: peerNameSchema.catch('Tablet'),
  pairedAt: z.iso.datetime().nullable().catch(null),
  lastConnectedAt: z.iso.datetime().nullable().catch(null),
});

const preferencesSchema = z.object({
  accent: accentSchema.catch('sky'),
  language: languageSchema.catch('system'),
});

export type Resolution = z.infer<typeof resolutionSchema>;
export type StoredIdentity = z.infer<typeof identitySchema>;
export type TabletSettings = z.infer<typeof tabletSettingsSchema>;
export type TrustedTablet = z.infer<typeof trustedTabletSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_TABLET_SETTINGS: TabletSettings = tabletSettingsSchema.parse({});
export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

export const IDENTITY_FORMAT: DocumentFormat<StoredIdentity> = {
  key: 'identity',
  version: 1,
  schema: identitySchema,
};

export const TRUSTED_TABLETS_FORMAT: DocumentFormat<TrustedTablet[]> = {
  key: 'trusted-tablets',
  version: 1,
  schema: createLenientArraySchema(trustedTabletSchema),
};

export const PREFERENCES_FORMAT: DocumentFormat<Preferences> = {
  key: 'preferences',
  version: 1,
  schema: preferencesSchema,
};
