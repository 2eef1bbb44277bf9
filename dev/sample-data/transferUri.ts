import {base64} from '@scure/base';
import Pbf from 'pbf';

/** Enum fields take their protobuf values. */
interface TransferEntry {
  secret?: Uint8Array;
  name?: string;
  issuer?: string;
  algorithm?: number;
  digits?: number;
  type?: number;
}

function writeEntry(entry: TransferEntry, writer: Pbf): void {
  writer.writeBytesField(1, entry.secret ?? new TextEncoder().encode('12345678901234567890'));
  writer.writeStringField(2, entry.name ?? 'ann');
  writer.writeStringField(3, entry.issuer ?? 'Shop');
  writer.writeVarintField(4, entry.algorithm ?? 1);
  writer.writeVarintField(5, entry.digits ?? 1);
  writer.writeVarintField(6, entry.type ?? 2);
}

/** Encodes one QR code of a Google Authenticator transfer. */
export function createTransferUri(
  entries: TransferEntry[],
  {batchCount = 1, batchIndex = 0, exportId = 7} = {},
): string {
  const writer = new Pbf();
  entries.forEach(entry => writer.writeMessage(1, writeEntry, entry));
  writer.writeVarintField(2, 1);
  writer.writeVarintField(3, batchCount);
  writer.writeVarintField(4, batchIndex);
  writer.writeVarintField(5, exportId);
  return `otpauth-migration://offline?data=${encodeURIComponent(base64.encode(writer.finish()))}`;
}
