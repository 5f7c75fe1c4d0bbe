import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useScreenLayout } from '@/hooks/useScreenLayout';

const GROUP_LENGTH = 3;

export function PairingCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('pairing');
  const { isCompact } = useScreenLayout();
  const digits = [...code];
  return (
    <View
      className={`flex-row ${isCompact ? 'gap-1.5' : 'gap-2.5'}`}
      testID="pairing-code"
      accessible
      // With spaces, a screen reader speaks six digits and not one number.
      aria-label={t('codeLabel', { digits: digits.join(' ') })}
    >
      {digits.map((digit, index) => (
        <Card
          key={index}
          className={`flex-1 items-center ${isCompact ? 'py-2' : 'py-[18px]'} ${index === GROUP_LENGTH ? 'ml-4' : ''}`}
        >
          <Text variant="code" tone="accent">
            {digit}
          </Text>
        </Card>
      ))}
    </View>
  );
}
