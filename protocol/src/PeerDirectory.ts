/** mDNS libraries report a service once, so a TCP probe at this interval refreshes it. */
export const PROBE_INTERVAL_MS = 5_000;
/** A peer leaves the list this long after its last sighting. */
export const PEER_EXPIRY_MS = 15_000;
/** Bounds the memory and the probes that a flood of records can cause. */
export const MAX_PEER_COUNT = 128;
export const MAX_ADDRESS_COUNT = 8;

/** A service as an mDNS library resolves it. */
export interface ResolvedService {
  instanceName: string;
  addresses: string[];
  port: number;
  txt: unknown;
}

export interface Peer<Advertisement> {
  advertisement: Advertisement;
  /** Only those that pass the subnet rule. The one that last answered a probe is first. */
  addresses: [string, ...string[]];
  port: number;
  lastSeen: Date;
}

export interface PeerDirectoryOptions<Advertisement> {
  parseTxt: (txt: unknown) => Advertisement | null;
  isAddressAllowed: (address: string) => boolean;
  /** Connects and closes. Resolves to whether the connection opened, and never rejects. */
  probeAddress: (address: string, port: number) => Promise<boolean>;
  onChange: (peers: Peer<Advertisement>[]) => void;
}

interface Entry<Advertisement> {
  peer: Peer<Advertisement>;
  /** Null once the peer expired. It is still probed, because mDNS will not report it again. */
  expiryTimer: ReturnType<typeof setTimeout> | null;
}

/** The list of nearby peers. A sighting is a resolved service or a successful probe. */
export class PeerDirectory<Advertisement extends { id: string }> {
  private readonly entries = new Map<string, Entry<Advertisement>>();
  /** A probe can outlast the interval: Android queues connection attempts on two threads. */
  private readonly peersBeingProbed = new Set<Peer<Advertisement>>();
  private readonly probeTimer = setInterval(() => void this.probePeers(), PROBE_INTERVAL_MS);

  constructor(private readonly options: PeerDirectoryOptions<Advertisement>) {}

  addService({ instanceName, port, txt, ...service }: ResolvedService): void {
    const advertisement = this.options.parseTxt(txt);
    const [firstAddress, ...otherAddresses] = service.addresses
      .filter(this.options.isAddressAllowed)
      .slice(0, MAX_ADDRESS_COUNT);
    if (!advertisement || !firstAddress || port < 1 || port > 65_535) return;
    if (!this.entries.has(instanceName) && !this.reserveEntry()) return;
    this.recordSighting(instanceName, {
      advertisement,
      addresses: [firstAddress, ...otherAddresses],
      port,
    });
  }

  removeService(instanceName: string): void {
    const entry = this.entries.get(instanceName);
    if (!entry) return;
    clearTimeout(entry.expiryTimer ?? undefined);
    this.entries.delete(instanceName);
    this.publishPeers();
  }

  async probePeers(): Promise<void> {
    const probes = [...this.entries].map(async ([instanceName, { peer }]) => {
      if (this.peersBeingProbed.has(peer)) return;
      this.peersBeingProbed.add(peer);
      await this.probePeer(instanceName, peer);
      this.peersBeingProbed.delete(peer);
    });
    await Promise.all(probes);
  }

  close(): void {
    clearInterval(this.probeTimer);
    for (const entry of this.entries.values()) clearTimeout(entry.expiryTimer ?? undefined);
    this.entries.clear();
  }

  /** Returns whether another entry fits, deleting an expired one if necessary. */
  private reserveEntry(): boolean {
    if (this.entries.size < MAX_PEER_COUNT) return true;
    const expired = [...this.entries].find(([, entry]) => entry.expiryTimer === null);
    return expired !== undefined && this.entries.delete(expired[0]);
  }

  private async probePeer(instanceName: string, peer: Peer<Advertisement>): Promise<void> {
    for (const address of peer.addresses.filter(this.options.isAddressAllowed)) {
      const isReachable = await this.options.probeAddress(address, peer.port);
      const wasReplaced = this.entries.get(instanceName)?.peer !== peer;
      if (wasReplaced) return;
      if (isReachable) {
        const otherAddresses = peer.addresses.filter((other) => other !== address);
        this.recordSighting(instanceName, { ...peer, addresses: [address, ...otherAddresses] });
        return;
      }
    }
  }

  private recordSighting(instanceName: string, peer: Omit<Peer<Advertisement>, 'lastSeen'>): void {
    clearTimeout(this.entries.get(instanceName)?.expiryTimer ?? undefined);
    const entry: Entry<Advertisement> = {
      peer: { ...peer, lastSeen: new Date() },
      expiryTimer: setTimeout(() => {
        entry.expiryTimer = null;
        this.publishPeers();
      }, PEER_EXPIRY_MS),
    };
    this.entries.set(instanceName, entry);
    this.publishPeers();
  }

  private publishPeers(): void {
    // A name conflict leaves two instances with one id. The later instance is the current one.
    const peersById = new Map<string, Peer<Advertisement>>();
    for (const { peer, expiryTimer } of this.entries.values()) {
      if (expiryTimer !== null) peersById.set(peer.advertisement.id, peer);
    }
    this.options.onChange([...peersById.values()]);
  }
}
