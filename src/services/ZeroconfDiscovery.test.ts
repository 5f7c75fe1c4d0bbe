import { native } from './testing/nativeModules';

import { Platform } from 'react-native';

import { REGISTRATION_DELAY_MS } from './testing/NativeZeroconf';
import { ZeroconfDiscovery } from './ZeroconfDiscovery';

const INSTANCE_NAME = 'outboard-tablet';

let discovery;
let listener;

function advertiseName(name) {
  discovery.advertise({ instanceName: INSTANCE_NAME, port: 27_461, txt: { name } });
}

function completeRegistrations() {
  return jest.advanceTimersByTimeAsync(10 * REGISTRATION_DELAY_MS);
}

beforeEach(() => {
  discovery = new ZeroconfDiscovery();
  listener = { onResolve: jest.fn(), onRemove: jest.fn(), onError: jest.fn() };
  discovery.startBrowsing(listener);
});

afterEach(() => discovery.stop());

describe('advertising', () => {
  it('publishes the tablet service with its TXT values unchanged', async () => {
    advertiseName('書斎 👩‍👩‍👧 مكتب');
    await completeRegistrations();
    expect(native.zeroconf.publications).toEqual([
      { type: 'outboard', name: INSTANCE_NAME, port: 27_461, txt: { name: '書斎 👩‍👩‍👧 مكتب' } },
    ]);
  });

  it('replaces a published service under the same instance name', async () => {
    advertiseName('Old');
    await completeRegistrations();
    advertiseName('New');
    await completeRegistrations();
    expect(native.zeroconf.publications).toMatchObject([
      { name: INSTANCE_NAME, txt: { name: 'New' } },
    ]);
  });

  it('publishes only the last of several calls made during a registration', async () => {
    advertiseName('First');
    await jest.advanceTimersByTimeAsync(1);
    advertiseName('Second');
    discovery.stop();
    advertiseName('Last');
    await completeRegistrations();
    expect(native.zeroconf.publications).toMatchObject([
      { name: INSTANCE_NAME, txt: { name: 'Last' } },
    ]);
  });

  it('withdraws a service whose registration was pending at stop', async () => {
    advertiseName('Studio');
    await jest.advanceTimersByTimeAsync(1);
    discovery.stop();
    await completeRegistrations();
    expect(native.zeroconf.publications).toEqual([]);
  });

  it('withdraws a service that was renamed at registration', async () => {
    native.zeroconf.conflictingNames.add(INSTANCE_NAME);
    advertiseName('Studio');
    await completeRegistrations();
    discovery.stop();
    await completeRegistrations();
    expect(native.zeroconf.publications).toEqual([]);
  });

  it('withdraws a service that was renamed later', async () => {
    advertiseName('Studio');
    await completeRegistrations();
    native.zeroconf.renamePublication(`${INSTANCE_NAME} (2)`);
    discovery.stop();
    await completeRegistrations();
    expect(native.zeroconf.publications).toEqual([]);
  });

  it('publishes again after the system dropped the service', async () => {
    advertiseName('Old');
    await completeRegistrations();
    native.zeroconf.publications = [];
    advertiseName('New');
    await completeRegistrations();
    expect(native.zeroconf.publications).toMatchObject([{ txt: { name: 'New' } }]);
  });

  it('reports a failed registration once', async () => {
    native.zeroconf.registrationErrorCode = -65_555;
    advertiseName('Studio');
    await completeRegistrations();
    expect(listener.onError.mock.calls).toEqual([['failed']]);
  });
});

describe('browsing', () => {
  const computer = { name: 'outboard-computer', port: 27_462, txt: { os: 'mac' } };

  it('browses for computers', () => {
    expect(native.zeroconf.scannedType).toBe('outboard-host');
  });

  it('reports the IPv4 addresses of a service, not its host name', () => {
    const addresses = ['fe80::1', '192.168.1.100'];
    native.zeroconf.emitScanEvent('Resolved', { ...computer, host: 'mac.local.', addresses });
    expect(listener.onResolve).toHaveBeenCalledWith({
      instanceName: computer.name,
      addresses: ['192.168.1.100'],
      port: computer.port,
      txt: computer.txt,
    });
  });

  it('reports a removal by instance name', () => {
    native.zeroconf.emitScanEvent('Remove', { name: computer.name });
    expect(listener.onRemove).toHaveBeenCalledWith(computer.name);
  });

  it('reports nothing after stop', () => {
    discovery.stop();
    native.zeroconf.emitScanEvent('Resolved', { ...computer, addresses: ['192.168.1.100'] });
    expect(native.zeroconf.scannedType).toBeNull();
    expect(listener.onResolve).not.toHaveBeenCalled();
  });

  it.each([
    [-65_570, 'permission-denied'],
    [7, 'permission-denied'],
    [-65_555, 'failed'],
  ])('reports error code %i as %s', (code, expectedError) => {
    native.zeroconf.emitScanEvent('Error', { code });
    expect(listener.onError).toHaveBeenCalledWith(expectedError);
  });

  it('ignores a computer that does not resolve', () => {
    advertiseName('Studio');
    native.zeroconf.emitScanEvent('Error', { code: 'TIMEOUT', serviceName: computer.name });
    expect(listener.onError).not.toHaveBeenCalled();
  });
});

describe('checkPermission', () => {
  it('checks under a service type that computers do not list', async () => {
    await expect(discovery.checkPermission()).resolves.toBe('granted');
    const [serviceType] = native.zeroconf.checkLocalNetworkAccess.mock.calls[0];
    expect(serviceType).toBe(Platform.OS === 'ios' ? '_outboard-probe._tcp' : undefined);
  });

  it('gives unknown when the check fails', async () => {
    native.zeroconf.checkLocalNetworkAccess.mockRejectedValue(new Error('Check failed'));
    await expect(discovery.checkPermission()).resolves.toBe('unknown');
  });
});
