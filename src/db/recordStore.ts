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

export type RecordStore<Value> = {
  name: string;
  /** Resolves to null if the record is absent, and rejects if it is unreadable. */
  getRecord: (id: string) => Promise<Value | null>;
  listRecords: () => Promise<RecordList<Value>>;
  saveRecord: (id: string, value: Value) => Promise<void>;
  deleteRecord: (id: string) => Promise<void>;
};

type RecordStoreOptions<Value> = {
  name: string;
  /** Written with each record. A release that raises it must also convert the earlier versions. */
  schemaVersion: number;
  schema: z.ZodType<Value>;
};

/** Stores each record under its own key, so that one unreadable record does not affect another. */
export function createRecordStore<Value>({
  name,
  schemaVersion,
  schema,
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

  return {
    name,
    getRecord,
    listRecords,
    saveRecord: async (id, value) => {
      // Validating first keeps a faulty write from replacing a readable record.
      const json = JSON.stringify(envelopeSchema.parse({ schemaVersion, value }));
      const byteCount = new TextEncoder().encode(json).length;
      if (byteCount > MAX_RECORD_BYTES) {
        throw new RecordTooLargeError(
          `${keyPrefix}${id} has ${byteCount} bytes; the limit is ${MAX_RECORD_BYTES}`,
        );
      }
      await AsyncStorage.setItem(keyPrefix + id, json);
    },
    deleteRecord: (id) => AsyncStorage.removeItem(keyPrefix + id),
  };
}
