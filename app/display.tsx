import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SessionView } from '@/components/display/SessionView';
import { useDisplaySession } from '@/hooks/display/useDisplaySession';
import { useImmersiveScreen } from '@/hooks/display/useImmersiveScreen';

export default function DisplayScreen(): ReactElement {
  const session = useDisplaySession();
  useImmersiveScreen();
  return (
    <View className="flex-1 overflow-hidden bg-black">
      {session && <SessionView session={session} />}
    </View>
  );
}
