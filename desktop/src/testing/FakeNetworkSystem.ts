import { once } from 'node:events';

import { connectTcp } from '../network/tcp';

/** Has the subnets that a test gives it. It dials only 127.0.0.1; any other address is silent. */
export class FakeNetworkSystem {
  subnets = [{ address: '192.0.2.1', prefixLength: 24 }];
  dialledAddresses = [];

  listSubnets = () => this.subnets;

  connectTcp = async (address, port, timeoutMs, signal) => {
    this.dialledAddresses.push(address);
    if (address === '127.0.0.1') return connectTcp(address, port, timeoutMs, signal);
    let timer;
    await Promise.race([
      new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs))),
      once(signal, 'abort'),
    ]);
    clearTimeout(timer);
    throw new Error(`No connection to ${address}:${port}`);
  };
}
