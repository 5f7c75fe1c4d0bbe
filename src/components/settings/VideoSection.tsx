import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { SegmentedControl, type SegmentedControlProps } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useSetting } from '@/hooks/useSetting';

const CODEC_OPTIONS = [
  { value: 'h265', label: 'H.265' },
  { value: 'h264', label: 'H.264' },
] as const;

const TRANSPORT_OPTIONS = [
  { value: 'rtp', label: 'RTP' },
  { value: 'tcp', label: 'TCP' },
] as const;

const FRAME_RATE_OPTIONS = [
  { value: 30, label: '30' },
  { value: 60, label: '60' },
] as const;

function ChoiceRow<Value>(props: SegmentedControlProps<Value>): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2 py-3">
      <Text className="shrink">{props.label}</Text>
      <SegmentedControl {...props} />
    </View>
  );
}

export function VideoSection(): ReactElement {
  const { t } = useTranslation('settings');
  const [codec, setCodec] = useSetting('preferredCodec');
  const [transport, setTransport] = useSetting('preferredTransport');
  const [maxFps, setMaxFps] = useSetting('maxFps');
  const [statsDefault, setStatsDefault] = useSetting('statsDefault');
  const autoOption = { value: 'auto', label: t('auto') } as const;
  return (
    <Section title={t('sections.video')} footer={t('appliesNextSession')}>
      <ChoiceRow
        label={t('codec')}
        options={[autoOption, ...CODEC_OPTIONS]}
        value={codec}
        onChange={setCodec}
      />
      <ChoiceRow
        label={t('transport')}
        options={[autoOption, ...TRANSPORT_OPTIONS]}
        value={transport}
        onChange={setTransport}
      />
      <ChoiceRow
        label={t('maxFps')}
        options={FRAME_RATE_OPTIONS}
        value={maxFps}
        onChange={setMaxFps}
      />
      <ToggleRow label={t('statsDefault')} isOn={statsDefault} onChange={setStatsDefault} />
    </Section>
  );
}
