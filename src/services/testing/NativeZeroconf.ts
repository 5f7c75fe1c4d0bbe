import { DeviceEventEmitter } from 'react-native';

/** Registration probes the network for a name conflict first. */
export const REGISTRATION_DELAY_MS = 750;

interface Publication {
  type: string;
  name: string;
  port: number;
  txt: Record<string, string>;
}

/** The native module of react-native-zeroconf, with the behaviour of its Java and Objective-C. */
export class NativeZeroconf {
  publications: Publication[] = [];
  /** Instance names that other devices use. */
  conflictingNames = new Set<string>();
  /** The error code of each registration while it is set. */
  registrationErrorCode: number | null = null;
  scannedType: string | null = null;
  checkLocalNetworkAccess = jest.fn(async (_type?: string) => 'granted');

  private scanId: string | undefined = undefined;

  reset() {
    Object.assign(this, new NativeZeroconf());
  }

  scan(scanId: string, type: string) {
    this.scanId = scanId;
    this.scannedType = type;
  }

  stop() {
    this.scannedType = null;
  }

  async registerService(
    type: string,
    _protocol: string,
    _domain: string,
    requestedName: string,
    port: number,
    txtEntries: [string, string][],
  ) {
    await new Promise((resolve) => setTimeout(resolve, REGISTRATION_DELAY_MS));
    if (this.registrationErrorCode !== null) {
      const error = { code: this.registrationErrorCode, serviceName: requestedName };
      DeviceEventEmitter.emit('RNZeroconfError', error);
      throw new Error(`Publishing service ${requestedName} failed`);
    }
    const isNameInUse =
      this.conflictingNames.has(requestedName) ||
      this.publications.some(({ name }) => name === requestedName);
    const name = isNameInUse ? `${requestedName} (2)` : requestedName;
    const publication = { type, name, port, txt: Object.fromEntries(txtEntries) };
    this.publications.push(publication);
    DeviceEventEmitter.emit('RNZeroconfServiceRegistered', publication);
    return { ...publication };
  }

  /** Knows only the names of completed registrations. */
  async unregisterService(name: string) {
    const index = this.publications.findIndex((publication) => publication.name === name);
    if (index === -1) throw new Error(`Service ${name} is not published`);
    return this.publications.splice(index, 1)[0];
  }

  /** iOS renames a published service when a conflict appears later. */
  renamePublication(name: string) {
    this.publications[0].name = name;
    DeviceEventEmitter.emit('RNZeroconfServiceRegistered', this.publications[0]);
  }

  emitScanEvent(name: 'Resolved' | 'Remove' | 'Error', event: object) {
    DeviceEventEmitter.emit(`RNZeroconf${name}`, { ...event, scanId: this.scanId });
  }
}
