import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface RowLabelProps {
  label: string;
  description?: string;
}

/** The text of a row. It takes the width that the row's controls leave. */
export function RowLabel({ label, description }: RowLabelProps): ReactElement {
  return (
    <View className="flex-1">
      <Text>{label}</Text>
      {description !== undefined && (
        <Text variant="caption" tone="muted">
          {description}
        </Text>
      )}
    </View>
  );
}
