import type {
  DnsRecord,
  HostCommand,
  HostMessage,
  HostRequest,
  HostTraits,
  MessageFunction,
  VpnStatistics,
} from './hostProtocol';
import {resolveFromRecords} from './recordsUpstream';
import {createTunnelController, type TunnelController} from './tunnelController';
import type {TunnelHost} from './tunnelHost';

interface Reply {
  result: unknown;
  bytes: Uint8Array | null;
}

function toArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  const coversBuffer = bytes.byteLength === bytes.buffer.byteLength;
  return (coversBuffer ? bytes : bytes.slice()).buffer as ArrayBuffer;
}

function requireBytes({bytes}: Reply): Uint8Array {
  if (bytes === null) throw new TypeError('The reply carries no bytes');
  return bytes;
}

/** Runs the tunnel's logic over the host's message functions. Returns `receiveFromHost`. */
export function createBridge(sendToHost: MessageFunction): MessageFunction {
  const replyHandlers = new Map<number, (reply: Reply, error?: string) => void>();
  let lastRequestId = 0;
  let controller: TunnelController | null = null;

  function sendCommand(command: HostCommand, bytes?: Uint8Array): void {
    sendToHost(JSON.stringify(command), bytes ? toArrayBuffer(bytes) : null);
  }

  function sendRequest(request: HostRequest, bytes?: Uint8Array): Promise<Reply> {
    return new Promise((resolve, reject) => {
      const id = ++lastRequestId;
      replyHandlers.set(id, (reply, error) => {
        if (error === undefined) resolve(reply);
        else reject(Object.assign(new Error(`${request.type} failed: ${error}`), {name: error}));
      });
      sendCommand({...request, id}, bytes);
    });
  }

  function startTimer(callback: () => void, delayMs: number): () => void {
    const id = ++lastRequestId;
    replyHandlers.set(id, callback);
    sendCommand({type: 'startTimer', id, delayMs: Math.ceil(delayMs)});
    return () => {
      if (replyHandlers.delete(id)) sendCommand({type: 'cancelTimer', timerId: id});
    };
  }

  async function queryRecords(name: string, recordType: number): Promise<DnsRecord[]> {
    const {result} = await sendRequest({type: 'queryRecords', name, recordType});
    return (result as {records: DnsRecord[]}).records;
  }

  function logError(event: string, error: unknown): void {
    sendCommand({
      type: 'log',
      event: `${event}: ${error instanceof Error ? error.name : 'unknown'}`,
    });
  }

  function createHost({upstreamApi, mapsFiles}: HostTraits): TunnelHost {
    return {
      mapsFiles,
      clock: {now: () => Date.now(), startTimer},
      logError,
      writePacket: packet => sendCommand({type: 'writePacket'}, packet),
      showNotification: notification => sendCommand({type: 'showNotification', notification}),
      queryUpstream: query =>
        upstreamApi === 'records'
          ? resolveFromRecords(query, queryRecords)
          : sendRequest({type: 'queryDns'}, query).then(requireBytes),
      async sendHttpRequest(request) {
        const {result, bytes} = await sendRequest({type: 'sendHttpRequest', request});
        return {status: (result as {status: number}).status, body: bytes ?? new Uint8Array()};
      },
      exchangeTcp: (target, request) =>
        sendRequest({type: 'exchangeTcp', ...target}, request).then(requireBytes),
      readFile: async name => (await sendRequest({type: 'readFile', name})).bytes,
      async writeFile(name, bytes) {
        await sendRequest({type: 'writeFile', name}, bytes);
      },
      async setMode(mode) {
        await sendRequest({type: 'setMode', mode});
      },
      readVpnStatistics: async () =>
        (await sendRequest({type: 'readVpnStatistics'})).result as VpnStatistics,
    };
  }

  function handleMessage(message: HostMessage, bytes: Uint8Array | null): void {
    switch (message.type) {
      case 'start':
        controller = createTunnelController(createHost(message));
        return;
      case 'reply': {
        const handleReply = replyHandlers.get(message.id);
        replyHandlers.delete(message.id);
        return handleReply?.({result: message.result, bytes}, message.error);
      }
      case 'packet':
        return bytes === null ? undefined : controller?.handlePacket(bytes);
      case 'network':
        return controller?.handleNetworkState(message.network);
      default:
        return controller?.handleAppMessage(message);
    }
  }

  return (json, buffer) => {
    try {
      handleMessage(JSON.parse(json) as HostMessage, buffer ? new Uint8Array(buffer) : null);
    } catch (error) {
      logError('message_failed', error);
    }
  };
}
