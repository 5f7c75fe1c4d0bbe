import type { TrustedComputer } from '@/domain/trust';

import { useTrustStore } from './appContext';

/** For display only: `id` is unauthenticated, and a connection is trusted by its key. */
export function useTrustedComputer(id: string): TrustedComputer | undefined {
  return useTrustStore((state) => state.computers.find((computer) => computer.id === id));
}
