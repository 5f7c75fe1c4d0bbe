import type { ReactElement } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface KeyCapProps extends Omit<PressableProps, 'children'> {
  /** Read by screen readers. Also printed on the key, unless it has a `legend` or an `icon`. */
  label: string;
  legend?: string;
  icon?: IconName;
  /** Given for a sticky modifier only. */
  isHeld?: boolean;
}

export function KeyCap({ label, legend, icon, isHeld, ...props }: KeyCapProps): ReactElement {
  const tone = isHeld ? 'onAccent' : 'primary';
  const fillClass = isHeld ? 'bg-accent' : 'bg-control';
  return (
    <Pressable
      role={isHeld === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isHeld}
      className="grow"
      {...props}
    >
      {({ pressed }) => (
        <View
          className={`min-h-touch min-w-touch items-center justify-center rounded-[10px] px-2 ${fillClass}`}
          style={{ opacity: pressed ? 0.6 : 1 }}
        >
          {icon ? (
            <Icon name={icon} size={18} tone={tone} />
          ) : (
            <Text font="medium" tone={tone} maxFontSizeMultiplier={1.3}>
              {legend ?? label}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  );
}
