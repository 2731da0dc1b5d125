import { useState } from 'react';
import { z } from 'zod';

import { useRecord, useUpdateRecord } from './recordHooks';
import { createRecordStore } from './recordStore';

const messageDraftStore = createRecordStore({
  name: 'messageDrafts',
  schemaVersion: 1,
  schema: z.string(),
});

/** Like useState, for the composer's text, which is also stored on the device. */
export function useMessageDraft(
  userId: number,
  threadId: string,
): [text: string, setText: (text: string) => void] {
  const id = `${userId}/${threadId}`;
  const { data: storedText } = useRecord(messageDraftStore, id);
  const { mutate: updateRecord } = useUpdateRecord(messageDraftStore);
  // A controlled input needs its new value synchronously.
  const [typedText, setTypedText] = useState<string>();

  function setText(text: string): void {
    setTypedText(text);
    updateRecord({ id, update: () => text || null });
  }

  return [typedText ?? storedText ?? '', setText];
}
