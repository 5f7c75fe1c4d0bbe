import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side where they fit, and otherwise stacked. A rotation remounts neither. */
export function Columns({ first, second }: ColumnsProps): ReactElement {
  const { hasTwoColumns } = useScreenLayout();
  const columnClass = hasTwoColumns ? 'flex-1 gap-6' : 'gap-6';
  return (
    <View className={hasTwoColumns ? 'flex-row gap-6' : 'gap-6'}>
      <View className={columnClass}>{first}</View>
      <View className={columnClass}>{second}</View>
    </View>
  );
}
