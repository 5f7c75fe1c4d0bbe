import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';

import { GlassPanel } from './GlassPanel';
import { Layer } from './Layer';

/** Shown briefly at the start of a session, to teach the swipe. */
export function ToolbarHandle({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation('display');
  return (
    <Layer className="items-center">
      <SpringPressable testID="toolbar-handle" aria-label={t('toolbar.show')} onPress={onPress}>
        <GlassPanel className="min-h-touch flex-row items-center gap-2 rounded-full px-4 py-2">
          <Icon name="chevron-down" size={18} tone="accent" />
          <Text variant="detail" font="medium" className="shrink">
            {t('toolbar.handle')}
          </Text>
        </GlassPanel>
      </SpringPressable>
    </Layer>
  );
}
