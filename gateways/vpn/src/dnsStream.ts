/** Over TCP, each DNS message follows its 2-byte length (RFC 1035, section 4.2.2). */
const LENGTH_BYTES = 2;

export function frameMessage(message: Uint8Array): Buffer {
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeUInt16BE(message.length);
  return Buffer.concat([length, message]);
}

export async function* readMessages(stream: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let buffered = Buffer.alloc(0);
  for await (const chunk of stream) {
    buffered = Buffer.concat([buffered, chunk]);
    while (buffered.length >= LENGTH_BYTES) {
      const endOffset = LENGTH_BYTES + buffered.readUInt16BE();
      if (buffered.length < endOffset) break;
      yield buffered.subarray(LENGTH_BYTES, endOffset);
      buffered = buffered.subarray(endOffset);
    }
  }
}
