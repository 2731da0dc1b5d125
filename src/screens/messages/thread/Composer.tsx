import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getLengthError } from '@/core/messages/validation';
import { useMessageDraft } from '@/db/messageDrafts';
import { playSelectionHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';
import { Input } from '@/ui/Input';
import { Column, Row } from '@/ui/Stack';
import { FieldError } from '@/ui/TextField';
import { MIN_TOUCH_SIZE } from '@/ui/theme';

type ComposerProps = {
  userId: number;
  threadId: string;
  /** Rejects if the text was not stored for delivery. */
  onSend: (text: string) => Promise<void>;
};

export function Composer({ userId, threadId, onSend }: ComposerProps): ReactNode {
  const [text, setText] = useMessageDraft(userId, threadId);
  // The input has no maxLength, which would silently truncate pasted text.
  const lengthError = getLengthError(text);

  function submitText(): void {
    playSelectionHaptic();
    onSend(text.trim()).catch(() => setText(text));
    setText('');
  }

  return (
    <>
      <FieldError label="Message" error={lengthError} />
      <Row gap="sm" align="flex-end">
        <Column fill>
          <Input
            multiline
            aria-label="Message"
            placeholder="Write a message"
            value={text}
            onChangeText={setText}
            isInvalid={lengthError !== null}
            style={styles.input}
          />
        </Column>
        <IconButton
          variant="primary"
          icon="send"
          label="Send"
          disabled={text.trim() === '' || lengthError !== null}
          onPress={submitText}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 120 } });
