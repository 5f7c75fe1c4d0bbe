import type { StorageProblem } from '@/stores/types';

import { useIdentityStore, useSettingsStore, useTrustStore } from './appContext';

/** Returns the first problem among the stored documents, or null. */
export function useStorageProblem(): StorageProblem | null {
  const identityProblem = useIdentityStore((state) => state.problem);
  const trustProblem = useTrustStore((state) => state.problem);
  const settingsProblem = useSettingsStore((state) => state.problem);
  return identityProblem ?? trustProblem ?? settingsProblem;
}
