/** Sample data for scenarios and screen tests. Call these before the app starts. */
import { type DocumentFormat, openStoredDocument } from '@outboard/protocol';

import { loadIdentity } from '@/domain/identity';
import { DEFAULT_SETTINGS, type Settings, SETTINGS_FORMAT } from '@/domain/settings';
import { TRUST_FORMAT } from '@/domain/trust';

import type { FakeServices } from '../fakes/createFakeServices';
import { FakeComputer } from '../fakes/FakeComputer';

const DAY_MS = 86_400_000;

export const LONG_TABLET_NAME = 'Besprechungsraum Nordflügel 📐 12';
export const LONG_COMPUTER_NAME = 'Marketing-Workstation-Second-Floor-East-Wing-DESKTOP-4F7K2Q9';

/** Updates a stored document. `update` receives null if there is none. */
async function updateDocument<Value>(
  { storage }: FakeServices,
  format: DocumentFormat<Value>,
  update: (value: Value | null) => Value,
): Promise<void> {
  const document = await openStoredDocument(storage, format);
  await document.save(update(document.value));
}

export async function seedDisplayName(services: FakeServices, displayName: string): Promise<void> {
  const { profile, profileDocument } = await loadIdentity(services);
  await profileDocument.save({ ...profile, displayName });
}

export function seedSettings(services: FakeServices, changes: Partial<Settings>): Promise<void> {
  return updateDocument(services, SETTINGS_FORMAT, (settings) => ({
    ...(settings ?? DEFAULT_SETTINGS),
    ...changes,
  }));
}

/** Stores `computer` as trusted, and as last connected `idleDayCount` days ago. */
export async function seedTrust(
  services: FakeServices,
  computer: FakeComputer,
  idleDayCount = 0,
): Promise<void> {
  const { id, name, os } = computer.identity;
  const entry = {
    id,
    name,
    os,
    publicKeyFingerprint: await computer.getFingerprint(),
    pairedAt: new Date(Date.now() - (idleDayCount + 30) * DAY_MS).toISOString(),
    lastConnectedAt: new Date(Date.now() - idleDayCount * DAY_MS).toISOString(),
  };
  await updateDocument(services, TRUST_FORMAT, (computers) => [...(computers ?? []), entry]);
}

/** Advertises three computers, two of them trusted. The first has the name `firstName`. */
export async function seedOffice(
  services: FakeServices,
  firstName = 'MacBook Pro',
): Promise<FakeComputer[]> {
  const laptop = new FakeComputer(services, { name: firstName });
  const desktop = new FakeComputer(services, { name: 'Office PC', os: 'windows' });
  const computers = [laptop, desktop, new FakeComputer(services, { name: 'Mac mini' })];
  await seedTrust(services, laptop);
  await seedTrust(services, desktop, 3);
  await Promise.all(computers.map((computer) => computer.startAdvertising()));
  return computers;
}
