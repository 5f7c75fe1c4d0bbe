import type { DisplayMode } from '@outboard/protocol';
import { type ReactElement, useState } from 'react';

import type { DisplayInfo } from '../../../src/control/api';
import { DisplayDialog } from './DisplayDialog';

export interface ModeChoice {
  mode: DisplayMode;
  displayId?: string;
}

/** Returns `chooseMode`, which first asks which display to mirror when there are several. */
export function useModeChoice(
  displays: DisplayInfo[],
  onChoice: (choice: ModeChoice) => void,
): { chooseMode(mode: DisplayMode): void; displayDialog: ReactElement | null } {
  const [isAsking, setIsAsking] = useState(false);

  function chooseMode(mode: DisplayMode): void {
    if (mode === 'mirror' && displays.length > 1) setIsAsking(true);
    else onChoice({ mode });
  }

  function handleSelect(displayId: string): void {
    setIsAsking(false);
    onChoice({ mode: 'mirror', displayId });
  }

  return {
    chooseMode,
    displayDialog: isAsking ? (
      <DisplayDialog
        displays={displays}
        onSelect={handleSelect}
        onClose={() => setIsAsking(false)}
      />
    ) : null,
  };
}
