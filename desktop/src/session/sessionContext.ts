import { hostname } from 'node:os';

import {
  type ComputerIdentity,
  deriveKeyPair,
  hexToBytes,
  peerNameSchema,
} from '@outboard/protocol';

import type { InputWatchdog } from '../input/InputWatchdog';
import type { EncoderCandidate } from '../media/encoders';
import { LocalNetwork } from '../network/LocalNetwork';
import type { Platform } from '../platforms/platform';
import type { Storage } from '../storage/openStorage';
import type { TrustedTablets } from '../storage/TrustedTablets';
import { VirtualDisplayPool } from './VirtualDisplayPool';

/** What all sessions of one process share. */
export interface SessionContext {
  platform: Platform;
  encoders: EncoderCandidate[];
  inputWatchdog?: InputWatchdog;
  identity: ComputerIdentity;
  trustedTablets: TrustedTablets;
  network: LocalNetwork;
  virtualDisplays: VirtualDisplayPool;
}

export interface ComputerOptions {
  platform: Platform;
  /** The encoders that work, best first. */
  encoders: EncoderCandidate[];
  /** Only for the real platform, which is the one that the watchdog's process opens. */
  inputWatchdog?: InputWatchdog;
  /** The name that tablets show. The default is the host name. */
  computerName?: string;
  network?: LocalNetwork;
}

function getHostName(): string {
  return peerNameSchema.catch('Computer').parse(hostname().split('.')[0]);
}

export function createSessionContext(options: ComputerOptions, storage: Storage): SessionContext {
  const {
    platform,
    encoders,
    computerName = getHostName(),
    network = new LocalNetwork(),
  } = options;
  return {
    platform,
    encoders,
    network,
    inputWatchdog: options.inputWatchdog,
    identity: {
      id: storage.identity.id,
      name: computerName,
      os: platform.os,
      codecs: [...new Set(encoders.map((encoder) => encoder.codec))],
      keyPair: deriveKeyPair(hexToBytes(storage.identity.privateKey)),
    },
    trustedTablets: storage.trustedTablets,
    virtualDisplays: new VirtualDisplayPool(platform),
  };
}
