import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {createStore} from 'zustand';
import {logFailure, runDetached} from './log';
import {memoizeByObject} from './memoize';
import type {ReadonlyStore} from './store';

/** The AsyncStorage entries under one prefix, read once so that every later read is synchronous. */
export interface Storage {
  getInitialText(key: string): string | undefined;
  writeText(key: string, text: string): Promise<void>;
  /** Removes every entry and ignores later writes, which late callbacks could still make. */
  destroy(): Promise<void>;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/**
 * Android fails a whole `multiGet` for one entry that is damaged or over 2 MB, which must not keep
 * the app from starting. When no entry is readable the fault is the store's, and this rejects.
 */
async function readEntries(keys: string[]): Promise<Map<string, string | null>> {
  try {
    return new Map(await AsyncStorage.multiGet(keys));
  } catch (error) {
    logFailure('storage_read_failed', error);
    const results = await Promise.allSettled(
      keys.map(async key => [key, await AsyncStorage.getItem(key)] as const),
    );
    const entries = results.flatMap(result =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    if (entries.length === 0) {
      throw error;
    }
    return new Map(entries);
  }
}

export async function openStorage(scope: string): Promise<Storage> {
  const prefix = `porchlight/${scope}/`;
  const initialTexts = await readEntries(await listKeys(prefix));
  let isDestroyed = false;
  return {
    getInitialText: key => initialTexts.get(prefix + key) ?? undefined,
    async writeText(key, text) {
      if (!isDestroyed) {
        await AsyncStorage.setItem(prefix + key, text);
      }
    },
    async destroy() {
      isDestroyed = true;
      await AsyncStorage.multiRemove(await listKeys(prefix));
    },
  };
}

export interface StoredValueDefinition<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  initialValue: Value;
}

export interface StoredValue<Value> extends ReadonlyStore<Value> {
  /** Changes the state at once, and rejects if it could not be saved. The next write saves it again. */
  write(value: Value): Promise<void>;
  update(getValue: (currentValue: Value) => Value): Promise<void>;
}

function readValue<Value>(storage: Storage, definition: StoredValueDefinition<Value>): Value {
  const {key, version, schema, initialValue} = definition;
  const text = storage.getInitialText(key);
  if (text === undefined) {
    return initialValue;
  }
  try {
    const envelope = z.object({version: z.literal(version), value: z.unknown()});
    return schema.parse(envelope.parse(JSON.parse(text)).value);
  } catch (error) {
    logFailure('stored_value_unreadable', error);
    // The next write replaces the entry, so its text is kept for a later release to recover.
    runDetached('stored_value_copy_failed', storage.writeText(`${key}.unreadable`, text));
    return initialValue;
  }
}

/**
 * Declares a versioned, validated value. Pass the returned getter a session for a value of the
 * signed-in user, which sign-out removes, or the runtime for a value of the phone.
 */
export function defineStoredValue<Value>(
  definition: StoredValueDefinition<Value>,
): (owner: {storage: Storage}) => StoredValue<Value> {
  const getStoredValue = memoizeByObject((storage: Storage): StoredValue<Value> => {
    const store = createStore<Value>(() => readValue(storage, definition));
    async function write(value: Value): Promise<void> {
      store.setState(() => value, true);
      // A subscriber may have written again, so the latest state is saved rather than `value`.
      const text = JSON.stringify({version: definition.version, value: store.getState()});
      await storage.writeText(definition.key, text);
    }
    return {...store, write, update: getValue => write(getValue(store.getState()))};
  });
  return owner => getStoredValue(owner.storage);
}
