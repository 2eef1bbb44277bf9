import {execFileSync, spawn} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {Delivery, Engine, EngineMessage} from './engine';

const FRAME_KINDS = {noBytes: 0, inlineBytes: 1, mappedFile: 2, done: 3};
const HEADER_BYTES = 12;
/** iOS maps every file and download; small ones are not worth a file here. */
const MIN_MAPPED_BYTES = 64 * 1024;
const LIBRARY_NAME = 'libjavascriptcoregtk-4.0.so.18';
const MEMORY_SAMPLE_INTERVAL_MS = 2;

export interface JavaScriptCoreEngine extends Engine {
  /** The largest sample of the process's anonymous memory, which excludes mapped files. */
  getPeakMemoryBytes(): number;
}

function encodeFrame(kind: number, json: string, bytes: Uint8Array): Buffer {
  const text = Buffer.from(json);
  const header = Uint32Array.of(kind, text.length, bytes.length);
  return Buffer.concat([new Uint8Array(header.buffer), text, bytes]);
}

/** Returns a function that takes the chunks of a stream and calls `onFrame` for each whole frame. */
function createFrameReader(
  onFrame: (kind: number, message: EngineMessage) => void,
): (chunk: Buffer) => void {
  let pending = Buffer.alloc(0);
  return chunk => {
    pending = Buffer.concat([pending, chunk]);
    while (pending.length >= HEADER_BYTES) {
      const kind = pending.readUInt32LE(0);
      const jsonEnd = HEADER_BYTES + pending.readUInt32LE(4);
      const frameEnd = jsonEnd + pending.readUInt32LE(8);
      if (pending.length < frameEnd) return;
      const bytes =
        kind === FRAME_KINDS.inlineBytes
          ? new Uint8Array(pending.subarray(jsonEnd, frameEnd))
          : null;
      onFrame(kind, {json: pending.toString('utf8', HEADER_BYTES, jsonEnd), bytes});
      pending = pending.subarray(frameEnd);
    }
  };
}

/**
 * JavaScriptCore, the engine of the iOS extension, in a child process and without its JIT, which iOS
 * denies to extensions. It needs Linux, `cc` and Debian's libjavascriptcoregtk-4.0-18.
 */
export function startJavaScriptCoreEngine(source: string): Promise<JavaScriptCoreEngine> {
  const directory = mkdtempSync(path.join(tmpdir(), 'porchlight-jsc-'));
  const programFile = path.join(directory, 'host');
  const bundleFile = path.join(directory, 'filter.js');
  writeFileSync(bundleFile, source);
  execFileSync('cc', [
    path.join(__dirname, 'javaScriptCoreHost.c'),
    `-l:${LIBRARY_NAME}`,
    '-o',
    programFile,
  ]);
  const child = spawn(programFile, [bundleFile], {
    env: {JSC_useJIT: 'false'},
    stdio: ['pipe', 'pipe', 'inherit'],
  });

  const deliveries: {resolve: (delivery: Delivery) => void; reject: (error: Error) => void}[] = [];
  let commands: EngineMessage[] = [];
  let mappedFileCount = 0;
  let peakMemoryBytes = 0;

  function sampleMemory(): void {
    const status = readFileSync(`/proc/${child.pid}/status`, 'utf8');
    peakMemoryBytes = Math.max(
      peakMemoryBytes,
      1024 * Number(/RssAnon:\s*(\d+)/.exec(status)?.[1] ?? 0),
    );
  }
  const sampleTimer = setInterval(sampleMemory, MEMORY_SAMPLE_INTERVAL_MS);

  child.stdout.on(
    'data',
    createFrameReader((kind, message) => {
      if (kind !== FRAME_KINDS.done) return void commands.push(message);
      deliveries.shift()?.resolve({commands, elapsedMs: Number(message.json)});
      commands = [];
    }),
  );
  child.on('exit', (code, signal) => {
    clearInterval(sampleTimer);
    rmSync(directory, {recursive: true});
    if (code === 0) return;
    deliveries
      .splice(0)
      .forEach(({reject}) => reject(new Error(`The host exited with ${code ?? signal}`)));
  });

  function createFrame({json, bytes}: EngineMessage): Buffer {
    if (bytes === null) return encodeFrame(FRAME_KINDS.noBytes, json, new Uint8Array());
    if (bytes.length < MIN_MAPPED_BYTES) return encodeFrame(FRAME_KINDS.inlineBytes, json, bytes);
    const mappedFile = path.join(directory, `mapped-${++mappedFileCount}`);
    writeFileSync(mappedFile, bytes);
    return encodeFrame(FRAME_KINDS.mappedFile, json, Buffer.from(mappedFile));
  }

  return Promise.resolve({
    mapsFiles: true,
    deliver: message =>
      new Promise((resolve, reject) => {
        deliveries.push({resolve, reject});
        child.stdin.write(createFrame(message));
      }),
    getPeakMemoryBytes: () => peakMemoryBytes,
    close: () => void child.stdin.end(),
  });
}
