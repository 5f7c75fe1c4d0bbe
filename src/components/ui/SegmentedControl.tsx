import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

export interface SegmentedControlProps<Value> {
  /** Screen readers prefix each option with it. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="flex-row rounded-full bg-inset px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.label}
            role="radio"
            aria-label={`${label}: ${option.label}`}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            containerStyle={{ flexGrow: 1 }}
            className="min-h-touch min-w-touch py-1"
          >
            <View
              className={`grow items-center justify-center rounded-full px-3.5 py-1 ${isSelected ? 'bg-accent' : 'bg-inset'}`}
            >
              <Text
                variant="detail"
                font="semibold"
                tone={isSelected ? 'onAccent' : 'secondary'}
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </Text>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}
