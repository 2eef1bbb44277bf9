import vm from 'node:vm';

export interface EngineMessage {
  json: string;
  bytes: Uint8Array | null;
}

export interface Delivery {
  /** What the bundle passed to `sendToHost`, in order. */
  commands: EngineMessage[];
  /** The CPU time of the call, with its promise jobs and garbage collection. */
  elapsedMs: number;
}

/** A JavaScript engine that has evaluated the bundle, with no global but the language's own. */
export interface Engine {
  mapsFiles: boolean;
  /** Calls `receiveFromHost`. Deliveries run in the order of the calls. */
  deliver(message: EngineMessage): Promise<Delivery>;
  close(): void;
}

export type StartEngine = (source: string) => Promise<Engine>;

/** Unlike the wall clock, it leaves out the other processes of a busy machine. */
export function getCpuTimeMs(): number {
  const {user, system} = process.cpuUsage();
  return (user + system) / 1000;
}

const RECEIVE_SCRIPT = new vm.Script(
  'receiveFromHost(message.json, message.bytes && new Uint8Array(message.bytes).buffer)',
);

/** A fresh V8 context has none of Node's globals. */
export const startNodeEngine: StartEngine = source => {
  let commands: EngineMessage[] = [];
  const sendToHost = (json: string, buffer: ArrayBuffer | null) => {
    commands.push({json, bytes: buffer && new Uint8Array(buffer).slice()});
  };
  const context = vm.createContext({sendToHost, message: null}, {microtaskMode: 'afterEvaluate'});
  vm.runInContext(source, context);

  return Promise.resolve({
    mapsFiles: false,
    deliver(message) {
      commands = [];
      context.message = message;
      const startedAt = getCpuTimeMs();
      RECEIVE_SCRIPT.runInContext(context);
      return Promise.resolve({commands, elapsedMs: getCpuTimeMs() - startedAt});
    },
    close() {
      context.message = null;
    },
  });
};
