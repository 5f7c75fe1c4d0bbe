import type { OperatingSystem } from '@outboard/protocol';
import type { ReactElement } from 'react';

import { Icon, type IconName, type IconProps } from './Icon';

export const OS_ICON_NAMES: Record<OperatingSystem, IconName> = {
  mac: 'logo-apple',
  windows: 'logo-windows',
  linux: 'logo-tux',
};

interface OsIconProps extends Omit<IconProps, 'name'> {
  os: OperatingSystem;
}

export function OsIcon({ os, ...props }: OsIconProps): ReactElement {
  return <Icon name={OS_ICON_NAMES[os]} {...props} />;
}
