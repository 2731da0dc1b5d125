import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** Android stores a larger value but cannot read it back: its cursor window is 2 MB. */
export const MAX_RECORD_BYTES = 1_900_000;

export class RecordTooLargeError extends Error {}

export type RecordList<Value> = {
  records: Value[];
  /** Records that failed to load or to validate. They remain in storage. */
  unreadableIds: string[];
};

/** Receives the stored value, or null if there is none. Returning null deletes the record. */
export type RecordUpdater<Value> = (storedValue: Value | null) => Value | null;

export type RecordStore<Value> = {
  name: string;
  /** Resolves to null if the record is absent, and rejects if it is unreadable. */
  getRecord: (id: string) => Promise<Value | null>;
  listRecords: () => Promise<RecordList<Value>>;
  /** Resolves to the value as stored, after any shrinking. */
  saveRecord: (id: string, value: Value) => Promise<Value>;
  deleteRecord: (id: string) => Promise<void>;
  /** Updates run in order, so that none is lost. */
  updateRecord: (id: string, update: RecordUpdater<Value>) => Promise<Value | null>;
};

type RecordStoreOptions<Value> = {
  name: string;
  /** Written with each record. A release that raises it must also convert the earlier versions. */
  schemaVersion: number;
  schema: z.ZodType<Value>;
  /** Removes dispensable data from a value that is `excessBytes` over the limit. */
  shrinkValue?: (value: Value, excessBytes: number) => Value;
};

/** Stores each record under its own key, so that one unreadable record does not affect another. */
export function createRecordStore<Value>({
  name,
  schemaVersion,
  schema,
  shrinkValue,
}: RecordStoreOptions<Value>): RecordStore<Value> {
  const keyPrefix = `${name}/`;
  const envelopeSchema = z.object({ schemaVersion: z.literal(schemaVersion), value: schema });

  async function getRecord(id: string): Promise<Value | null> {
    const json = await AsyncStorage.getItem(keyPrefix + id);
    return json === null ? null : envelopeSchema.parse(JSON.parse(json)).value;
  }

  async function listRecords(): Promise<RecordList<Value>> {
    const keys = await AsyncStorage.getAllKeys();
    const ids = keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
    const results = await Promise.allSettled(ids.map(getRecord));
    return {
      records: results.flatMap((result) =>
        result.status === 'fulfilled' && result.value !== null ? [result.value] : [],
      ),
      unreadableIds: ids.filter((_id, index) => results[index]?.status === 'rejected'),
    };
  }

  function serializeRecord(value: Value): { value: Value; json: string; excessBytes: number } {
    // Validating first keeps a faulty write from replacing a readable record.
    const json = JSON.stringify(envelopeSchema.parse({ schemaVersion, value }));
    return { value, json, excessBytes: new TextEncoder().encode(json).length - MAX_RECORD_BYTES };
  }

  async function saveRecord(id: string, value: Value): Promise<Value> {
    let record = serializeRecord(value);
    if (record.excessBytes > 0 && shrinkValue) {
      record = serializeRecord(shrinkValue(value, record.excessBytes));
    }
    if (record.excessBytes > 0) {
      throw new RecordTooLargeError(
        `${keyPrefix}${id} is ${record.excessBytes} bytes over the limit of ${MAX_RECORD_BYTES}`,
      );
    }
    await AsyncStorage.setItem(keyPrefix + id, record.json);
    return record.value;
  }

  function deleteRecord(id: string): Promise<void> {
    return AsyncStorage.removeItem(keyPrefix + id);
  }

  // A TanStack mutation scope would hold a queued write while the app is in the background.
  let updateQueue: Promise<unknown> = Promise.resolve();

  function updateRecord(id: string, update: RecordUpdater<Value>): Promise<Value | null> {
    const result = updateQueue.then(async () => {
      const value = update(await getRecord(id));
      await (value === null ? deleteRecord(id) : saveRecord(id, value));
      return value;
    });
    // The caller handles a failure. The next update runs either way.
    updateQueue = result.catch(() => null);
    return result;
  }

  return { name, getRecord, listRecords, saveRecord, deleteRecord, updateRecord };
}
