import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SetupStep, SETUP_STEP_NAMES } from '@/components/help/SetupStep';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FadeInView } from '@/components/ui/FadeInView';
import { StateMessage } from '@/components/ui/StateMessage';
import { useScreenLayout } from '@/hooks/useScreenLayout';

export function NoComputers(): ReactElement {
  const { t } = useTranslation('home');
  const { hasTwoColumns } = useScreenLayout();
  const helpLink = (
    <Button
      variant="link"
      label={t('openHelp')}
      trailingIcon="arrow-forward"
      onPress={() => router.navigate('/help')}
    />
  );
  return (
    <FadeInView>
      <View className={`items-center gap-5 ${hasTwoColumns ? 'flex-row' : ''}`}>
        <View className={hasTwoColumns ? 'flex-1' : 'w-full'}>
          <StateMessage icon="laptop-outline" title={t('empty.title')} message={t('empty.message')}>
            {hasTwoColumns && helpLink}
          </StateMessage>
        </View>
        <View className={`gap-2 ${hasTwoColumns ? 'flex-1' : 'w-full max-w-[560px]'}`}>
          {SETUP_STEP_NAMES.map((name) => (
            <Card key={name} className="px-4">
              <SetupStep name={name} />
            </Card>
          ))}
        </View>
        {!hasTwoColumns && helpLink}
      </View>
    </FadeInView>
  );
}
