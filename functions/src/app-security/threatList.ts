import type {ThreatIndicators} from '@porchlight/core/apps/threatIndicators';
import {
  appThreatListSchema,
  EMPTY_APP_THREAT_LIST,
  type AppThreatList,
} from '@porchlight/core/schemas/appThreatList';
import type {Dependencies} from '../shared/dependencies';
import {parseDocument} from '../shared/documents';
import {computeSha256} from '../shared/keyedHash';

/** The document id is the format version. */
const DOCUMENT_PATH = 'app_threat_lists/v1';
/** Both limits keep the list within one Firestore document and its index entries. */
const MAX_ENTRY_COUNT = 10_000;
const MAX_LIST_BYTES = 900_000;

export async function readThreatList({firestore}: Dependencies): Promise<AppThreatList> {
  const snapshot = await firestore.doc(DOCUMENT_PATH).get();
  return parseDocument(snapshot, appThreatListSchema) ?? EMPTY_APP_THREAT_LIST;
}

/** Replaces the list. An empty or oversized `indicators` throws and keeps the previous list. */
export async function replaceThreatList(
  {firestore}: Dependencies,
  indicators: ThreatIndicators,
): Promise<void> {
  const entryCount = indicators.packages.length + indicators.certificates.length;
  const json = JSON.stringify(indicators);
  if (entryCount === 0 || entryCount > MAX_ENTRY_COUNT || json.length > MAX_LIST_BYTES) {
    throw new RangeError(
      `The list must have 1 to ${MAX_ENTRY_COUNT} entries in at most ${MAX_LIST_BYTES} bytes, ` +
        `received ${entryCount} entries in ${json.length} bytes`,
    );
  }
  const version = computeSha256(json);
  await firestore.doc(DOCUMENT_PATH).set({version, ...indicators} satisfies AppThreatList);
}
