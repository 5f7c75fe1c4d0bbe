/**
 * Two hosts on a private subnet with no route to anything else. Needs Linux, root, iproute2 and
 * nftables.
 */
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

export const INTERFACE_NAME = 'eth0';
export const COMPUTER_ADDRESS = '10.77.0.1';
export const TABLET_ADDRESS = '10.77.0.2';

const PREFIX_LENGTH = 24;
const MULTICAST_RANGE = '224.0.0.0/4';
const FIREWALL_TABLE = 'inet outboard';
const MDNS_PORT = 5353;

async function runCommand(command: string, ...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args);
  return stdout;
}

/** One host. Its only interfaces are loopback and INTERFACE_NAME. */
export class NetworkNamespace {
  /** Put before a command to run it on this host. `ip` execs it, so the process id is the same. */
  readonly commandPrefix: [string, ...string[]];

  private constructor(
    readonly name: string,
    public address: string,
  ) {
    this.commandPrefix = ['ip', 'netns', 'exec', name];
  }

  static async create(role: string, address: string): Promise<NetworkNamespace> {
    const name = `outboard-${role}-${randomBytes(4).toString('hex')}`;
    await runCommand('ip', 'netns', 'add', name);
    const namespace = new NetworkNamespace(name, address);
    await namespace.run('ip', 'link', 'set', 'lo', 'up');
    return namespace;
  }

  /** Runs a command on this host to completion and returns its standard output. */
  run(...command: string[]): Promise<string> {
    return runCommand(...this.commandPrefix, ...command);
  }

  /** Brings the interface up with `address` as its only address, as a new DHCP lease does. */
  async setAddress(address: string): Promise<void> {
    await this.run('ip', '-4', 'address', 'flush', 'dev', INTERFACE_NAME);
    await this.run('ip', 'address', 'add', `${address}/${PREFIX_LENGTH}`, 'dev', INTERFACE_NAME);
    await this.run('ip', 'link', 'set', INTERFACE_NAME, 'up');
    await this.run('ip', 'route', 'replace', MULTICAST_RANGE, 'dev', INTERFACE_NAME);
    this.address = address;
  }

  /** Adds a second address, without changing `address`. */
  async addAddress(address: string): Promise<void> {
    await this.run('ip', 'address', 'add', `${address}/${PREFIX_LENGTH}`, 'dev', INTERFACE_NAME);
  }

  /** Silently drops the packets from the other host that match an nftables expression. */
  async dropIncomingPackets(match = ''): Promise<void> {
    const commands = [
      `add table ${FIREWALL_TABLE}`,
      `add chain ${FIREWALL_TABLE} input { type filter hook input priority 0; }`,
      `add rule ${FIREWALL_TABLE} input iifname ${INTERFACE_NAME} ${match} drop`,
    ];
    await this.run('nft', commands.join('; '));
  }

  /** Drops incoming UDP except mDNS, as a firewall does. */
  blockUdp(): Promise<void> {
    return this.dropIncomingPackets(`udp dport != ${MDNS_PORT}`);
  }

  async clearFirewall(): Promise<void> {
    await this.run('nft', 'flush', 'ruleset');
  }

  /** Stop the host's processes first: the kernel keeps a namespace while one runs in it. */
  async close(): Promise<void> {
    await runCommand('ip', 'netns', 'delete', this.name);
  }
}

export interface NetworkNamespaces {
  computer: NetworkNamespace;
  tablet: NetworkNamespace;
  /** Silently drops every packet in both directions. */
  partition(): Promise<void>;
  /** Ends a partition and every other block. */
  clearFirewalls(): Promise<void>;
  close(): Promise<void>;
}

/** Creates the interface INTERFACE_NAME on both hosts, and the link between them. */
type ConnectHosts = (computer: NetworkNamespace, tablet: NetworkNamespace) => Promise<void>;

const connectWithVeth: ConnectHosts = async (computer, tablet) => {
  const peer = ['peer', 'name', INTERFACE_NAME, 'netns', tablet.name];
  await computer.run('ip', 'link', 'add', 'name', INTERFACE_NAME, 'type', 'veth', ...peer);
};

/** Creates a computer and a tablet that exchange unicast and multicast packets. */
export async function createNetworkNamespaces(
  connectHosts = connectWithVeth,
): Promise<NetworkNamespaces> {
  const computer = await NetworkNamespace.create('computer', COMPUTER_ADDRESS);
  const tablet = await NetworkNamespace.create('tablet', TABLET_ADDRESS);
  const updateHosts = async (update: (host: NetworkNamespace) => Promise<void>): Promise<void> => {
    await Promise.all([update(computer), update(tablet)]);
  };
  const close = (): Promise<void> => updateHosts((host) => host.close());

  try {
    await connectHosts(computer, tablet);
    await updateHosts((host) => host.setAddress(host.address));
  } catch (error) {
    await close();
    throw error;
  }
  return {
    computer,
    tablet,
    partition: () => updateHosts((host) => host.dropIncomingPackets()),
    clearFirewalls: () => updateHosts((host) => host.clearFirewall()),
    close,
  };
}
