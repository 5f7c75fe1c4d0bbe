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
  /** Divides the parent's width equally. Otherwise each option is as wide as its label. */
  isFullWidth?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isFullWidth = false,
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
            containerStyle={isFullWidth && { flex: 1 }}
            className="min-h-touch min-w-touch py-1"
          >
            <View
              className={`min-h-9 items-center justify-center rounded-full py-1 ${isFullWidth ? '' : 'px-3.5'} ${isSelected ? 'bg-accent' : 'bg-inset'}`}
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
