import { flushEvents, native, TABLET_ADDRESS } from './testing/nativeModules';

import { udpSockets } from './udpSockets';

const COMPUTER_ADDRESS = '192.168.1.100';

async function openSockets() {
  const onTabletDatagram = jest.fn();
  const onComputerDatagram = jest.fn();
  const tablet = await udpSockets.openSocket(onTabletDatagram);
  const computer = await native.network
    .createSockets(COMPUTER_ADDRESS)
    .openSocket(onComputerDatagram);

  async function sendToTablet(datagram) {
    computer.send(datagram, { address: TABLET_ADDRESS, port: tablet.port });
    await flushEvents();
  }

  async function sendToComputer(datagram) {
    tablet.send(datagram, { address: COMPUTER_ADDRESS, port: computer.port });
    await flushEvents();
  }

  return { tablet, computer, onTabletDatagram, onComputerDatagram, sendToTablet, sendToComputer };
}

it('chooses its own port, because Android reports port 0 as 0', async () => {
  const socket = await udpSockets.openSocket(jest.fn());
  expect(socket.port).toBeGreaterThanOrEqual(49_152);
});

it('tries another port after a conflict, and closes the failed sockets', async () => {
  native.udp.failingBindCount = 2;
  await udpSockets.openSocket(jest.fn());
  expect(native.network.boundPortCount).toBe(1);
  expect(native.udp.openIds.size).toBe(1);
});

it('rejects when no port can be bound', async () => {
  native.udp.failingBindCount = Infinity;
  await expect(udpSockets.openSocket(jest.fn())).rejects.toThrow('Could not bind UDP port');
  expect(native.udp.openIds.size).toBe(0);
});

it('delivers a plain Uint8Array with its source', async () => {
  const { computer, onTabletDatagram, sendToTablet } = await openSockets();
  await sendToTablet(Uint8Array.of(1, 2, 3));
  const [datagram, source] = onTabletDatagram.mock.calls[0];
  expect(datagram).toStrictEqual(Uint8Array.of(1, 2, 3));
  expect(source).toMatchObject({ address: COMPUTER_ADDRESS, port: computer.port });
});

it('decodes datagrams with the native base64 decoder, as its patch arranges', async () => {
  const { sendToTablet } = await openSockets();
  await sendToTablet(Uint8Array.of(1, 2, 3));
  expect(native.decodeBase64).toHaveBeenCalledWith('AQID', false);
});

it('sends exactly the bytes of a view', async () => {
  const { onComputerDatagram, sendToComputer } = await openSockets();
  await sendToComputer(Uint8Array.of(1, 2, 3, 4, 5).subarray(2));
  expect(onComputerDatagram.mock.calls[0][0]).toEqual(Uint8Array.of(3, 4, 5));
});

it('stays open after a failed send', async () => {
  const { sendToComputer } = await openSockets();
  native.udp.isSendFailing = true;
  await sendToComputer(Uint8Array.of(1));
  expect(native.udp.openIds.size).toBe(1);
});

it('ignores a send and a second close once closed', async () => {
  const { tablet, sendToComputer } = await openSockets();
  const send = jest.spyOn(native.udp, 'send');
  tablet.close();
  tablet.close();
  await sendToComputer(Uint8Array.of(1));
  expect(send).not.toHaveBeenCalled();
});
