import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StateMessage } from '@/components/ui/StateMessage';
import type { TrustedComputer } from '@/domain/trust';
import { useTrustStore } from '@/hooks/appContext';

export type ForgetTarget = TrustedComputer | 'all';

interface ForgetConfirmationProps {
  target: ForgetTarget;
  /** Called after either answer. */
  onDone(): void;
}

/** The content of a sheet that asks before it forgets `target`. */
export function ForgetConfirmation({ target, onDone }: ForgetConfirmationProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const forgetComputer = useTrustStore((state) => state.forgetComputer);
  const forgetAllComputers = useTrustStore((state) => state.forgetAllComputers);

  function handleForget(): void {
    if (target === 'all') forgetAllComputers();
    else forgetComputer(target.publicKeyFingerprint);
    onDone();
  }

  return (
    <StateMessage
      icon="trash-outline"
      tint="danger"
      title={target === 'all' ? t('forget.allTitle') : t('forget.title', { name: target.name })}
      message={target === 'all' ? t('forget.allMessage') : t('forget.message')}
    >
      <View className="w-full">
        <ButtonRow>
          <Button size="large" variant="secondary" label={t('common:cancel')} onPress={onDone} />
          <Button
            size="large"
            variant="danger"
            label={t('forget.confirm')}
            onPress={handleForget}
          />
        </ButtonRow>
      </View>
    </StateMessage>
  );
}
