import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppState } from '@/domain/services';

/** iOS reports `unknown` early in a launch. */
function toAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const lifecycle: AppLifecycle = {
  getState: () => toAppState(NativeAppState.currentState),
  subscribe(onChange) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      onChange(toAppState(status)),
    );
    return () => subscription.remove();
  },
};
