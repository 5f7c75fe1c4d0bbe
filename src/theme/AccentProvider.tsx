import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { View } from 'react-native';

import { type Accent, accents, getAccentVariables } from './tokens';

const AccentContext = createContext<Accent>(accents.sky);

interface AccentProviderProps {
  accent: Accent;
  children: ReactNode;
}

/** Fills its parent, and supplies `accent` to the `accent` classes and to useAccent. */
export function AccentProvider({ accent, children }: AccentProviderProps): ReactElement {
  const variables = useMemo(() => vars(getAccentVariables(accent)), [accent]);
  return (
    <AccentContext value={accent}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </AccentContext>
  );
}

/** Returns the accent's colours, for props that take no class. */
export function useAccent(): Accent {
  return use(AccentContext);
}
