import type {HttpRequest} from '../blocklist/backendClient';

/**
 * The messages between the filter bundle and its native host. The host defines the global function
 * `sendToHost`, and the bundle defines `receiveFromHost`. The host never calls the bundle from
 * inside `sendToHost`.
 */
export type MessageFunction = (json: string, bytes: ArrayBuffer | null) => void;

export type TunnelMode =
  /** Only DNS enters the tunnel, and the bundle answers it. */
  | {
      kind: 'filter';
      statusText: string;
      ipv4Address: string;
      /** For iOS, which asks a resolver for AAAA records only if its interface has IPv6. */
      ipv6Address: string;
      dnsAddress: string;
      mtu: number;
      excludedApps: string[];
    }
  /** All traffic enters WireGuard. The host adds the private key. */
  | {
      kind: 'vpn';
      statusText: string;
      addresses: string[];
      dnsAddress: string;
      mtu: number;
      excludedApps: string[];
      serverPublicKey: string;
      endpoint: string;
      allowedIps: string[];
      keepaliveSeconds: number;
    }
  /** No traffic enters the tunnel, but the bundle keeps running. */
  | {kind: 'idle'; statusText: string}
  /** Android ends its service. iOS treats it as `idle`, since on-demand would restart it. */
  | {kind: 'stopped'};

export interface TunnelNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  kind: 'block' | 'problem';
  title: string;
  body: string;
  url: string;
}

export interface NetworkState {
  /** Null while offline. It changes with the network and after a captive portal sign-in. */
  id: string | null;
  isPrivateDnsStrict: boolean;
  isLockdownEnabled: boolean;
}

/** WireGuard's counters, which restart from zero when the host restarts its backend. */
export interface VpnStatistics {
  receivedBytes: number;
  sentBytes: number;
}

export interface DnsRecord {
  name: string;
  type: number;
  ttl: number;
  /** Uncompressed RDATA in base64. */
  data: string;
}

export interface TcpTarget {
  localAddress: string;
  host: string;
  port: number;
  timeoutMs: number;
}

/** Commands that the host answers with a `reply`, each sent with a unique `id`. */
export type HostRequest =
  | {type: 'startTimer'; delayMs: number}
  /** Sends a DNS message as bytes, and replies with the response. For `upstreamApi: 'message'`. */
  | {type: 'queryDns'}
  /** Replies with `{records: DnsRecord[]}`, CNAME chain first. For `upstreamApi: 'records'`. */
  | {type: 'queryRecords'; name: string; recordType: number}
  /** Replies with `{status}` and the body as bytes. */
  | {type: 'sendHttpRequest'; request: HttpRequest}
  /** Sends bytes through the VPN, and replies with all bytes received until the server closes. */
  | ({type: 'exchangeTcp'} & TcpTarget)
  /** Replies with the file's bytes, which the bundle must not modify, or with none. */
  | {type: 'readFile'; name: string}
  /** Replaces the file atomically and tells the app. */
  | {type: 'writeFile'; name: string}
  | {type: 'setMode'; mode: TunnelMode}
  | {type: 'readVpnStatistics'};

export type HostCommand =
  | (HostRequest & {id: number})
  | {type: 'cancelTimer'; timerId: number}
  | {type: 'writePacket'}
  | {type: 'showNotification'; notification: TunnelNotification}
  | {type: 'log'; event: string};

/** The app's messages, which the host passes on unread. */
export type AppMessage =
  /** Applies the stored configuration and writes the state, whose byte count may be a minute old. */
  {type: 'update'} | {type: 'removeAcknowledgedEvents'} | {type: 'reloadBlocklist'};

export interface HostTraits {
  upstreamApi: 'message' | 'records';
  mapsFiles: boolean;
}

export type HostMessage =
  | AppMessage
  /** Always first. The bundle selects a mode after the first `network`. */
  | ({type: 'start'} & HostTraits)
  | {type: 'network'; network: NetworkState}
  /** An IP packet from the TUN device, as bytes. */
  | {type: 'packet'}
  | {type: 'reply'; id: number; result?: unknown; error?: string};
