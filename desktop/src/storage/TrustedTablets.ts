import type { AuthenticatedTablet } from '@outboard/protocol';

import { DEFAULT_TABLET_SETTINGS, type TabletSettings, type TrustedTablet } from './formats';
import { StoredValue } from './StoredValue';

/** The tablets that this computer's user has paired. */
export class TrustedTablets extends StoredValue<TrustedTablet[]> {
  /** The only lookup that decides trust. */
  findByFingerprint(fingerprint: string): TrustedTablet | undefined {
    return this.value.find((tablet) => tablet.fingerprint === fingerprint);
  }

  /** Any device can claim an id, so this only says which key to expect. */
  findById(id: string): TrustedTablet | undefined {
    return this.value.find((tablet) => tablet.id === id);
  }

  /** Trusts `tablet`, in place of an entry that has its id and an earlier key. */
  recordConnection(tablet: AuthenticatedTablet): Promise<void> {
    const now = new Date().toISOString();
    return this.update((tablets) => {
      const previousEntry = this.findByFingerprint(tablet.fingerprint);
      const entry = { ...DEFAULT_TABLET_SETTINGS, pairedAt: now, ...previousEntry };
      // Only a new key passed a prompt, so a trusted one cannot remove an entry by claiming its id.
      const replacedEntry = previousEntry ?? this.findById(tablet.id);
      return [
        ...tablets.filter((other) => other !== replacedEntry),
        { ...entry, ...tablet, lastConnectedAt: now },
      ];
    });
  }

  updateSettings(fingerprint: string, changes: Partial<TabletSettings>): Promise<void> {
    return this.update((tablets) =>
      tablets.map((tablet) =>
        tablet.fingerprint === fingerprint ? { ...tablet, ...changes } : tablet,
      ),
    );
  }

  forget(fingerprint: string): Promise<void> {
    return this.update((tablets) => tablets.filter((tablet) => tablet.fingerprint !== fingerprint));
  }
}
