import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface SectionProps {
  title: string;
  footer?: string;
  /** Each child is a row. */
  children: ReactNode;
}

/** A labelled card of rows, with a divider between them. */
export function Section({ title, footer, children }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      <Text variant="label" tone="accent" role="heading" className="uppercase tracking-[0.6px]">
        {title}
      </Text>
      <Card className="px-4">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="h-px bg-divider" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" tone="muted">
          {footer}
        </Text>
      )}
    </View>
  );
}
