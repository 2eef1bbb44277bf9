import {newQuickJSWASMModule, RELEASE_SYNC} from 'quickjs-emscripten';
import {getCpuTimeMs, type Engine, type EngineMessage} from './engine';

/** FilterEngine.kt sets the same limit. */
const MAX_STACK_BYTES = 512 * 1024;
const PAGE_BYTES = 4096;

export interface QuickJsEngine extends Engine {
  /** The pages of the WebAssembly heap that hold data. Freed memory keeps its data, so it counts. */
  getPeakMemoryBytes(): number;
}

function measureUsedBytes(heap: ArrayBuffer): number {
  let usedBytes = 0;
  for (let offset = 0; offset < heap.byteLength; offset += PAGE_BYTES) {
    if (new Uint8Array(heap, offset, PAGE_BYTES).some(byte => byte !== 0)) usedBytes += PAGE_BYTES;
  }
  return usedBytes;
}

/** QuickJS, the engine of the Android service, compiled to WebAssembly. */
export async function startQuickJsEngine(source: string): Promise<QuickJsEngine> {
  const wasmModule = await newQuickJSWASMModule(RELEASE_SYNC);
  const runtime = wasmModule.newRuntime({maxStackSizeBytes: MAX_STACK_BYTES});
  const context = runtime.newContext();
  let commands: EngineMessage[] = [];

  context
    .newFunction('sendToHost', (json, buffer) => {
      const isNull = context.sameValue(buffer, context.null);
      const bytes = isNull
        ? null
        : context.getArrayBuffer(buffer).consume(view => view.value.slice());
      commands.push({json: context.getString(json), bytes});
    })
    .consume(sendToHost => context.setProp(context.global, 'sendToHost', sendToHost));
  context.unwrapResult(context.evalCode(source, 'filter.js', {type: 'global'})).dispose();
  const receiveFromHost = context.getProp(context.global, 'receiveFromHost');

  return {
    mapsFiles: false,
    deliver({json, bytes}) {
      commands = [];
      const startedAt = getCpuTimeMs();
      const text = context.newString(json);
      const buffer =
        bytes === null ? context.null : context.newArrayBuffer(new Uint8Array(bytes).buffer);
      context
        .unwrapResult(context.callFunction(receiveFromHost, context.undefined, text, buffer))
        .dispose();
      text.dispose();
      buffer.dispose();
      context.unwrapResult(runtime.executePendingJobs());
      return Promise.resolve({commands, elapsedMs: getCpuTimeMs() - startedAt});
    },
    getPeakMemoryBytes: () => measureUsedBytes(wasmModule.getWasmMemory().buffer),
    // The module belongs to this engine alone, so garbage collection frees all of it.
    close: () => receiveFromHost.dispose(),
  };
}
