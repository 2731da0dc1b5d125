import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { listingLimits } from '@/core/listings/limits';
import { Button } from '@/ui/Button';
import { RadioList } from '@/ui/RadioList';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { useShowToast } from '@/ui/Toast';

import { RequestErrorBanner } from './RequestErrorBanner';

type AbuseReportSheetProps<Reason extends string> = {
  title: string;
  reasonLabels: Record<Reason, string>;
  sendReport: (report: { reason: Reason; comment: string }) => Promise<unknown>;
  onClose: () => void;
};

export function AbuseReportSheet<Reason extends string>({
  title,
  reasonLabels,
  sendReport,
  onClose,
}: AbuseReportSheetProps<Reason>): ReactNode {
  const showToast = useShowToast();
  const [selectedReason, setSelectedReason] = useState<Reason>();
  const [comment, setComment] = useState('');
  const mutation = useMutation({
    mutationFn: (reason: Reason) => sendReport({ reason, comment }),
    onSuccess: () => {
      onClose();
      showToast({ message: 'Report sent. Thank you.' });
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <RadioList<Reason>
        labels={reasonLabels}
        value={selectedReason}
        onChange={setSelectedReason}
      />
      <TextField
        multiline
        label="Details (optional)"
        hint="Only moderators see your name and these details."
        maxLength={listingLimits.maxCommentLength}
        value={comment}
        onChangeText={setComment}
      />
      <RequestErrorBanner error={mutation.error} />
      <Button
        label="Send report"
        disabled={!selectedReason}
        isLoading={mutation.isPending}
        onPress={() => selectedReason && mutation.mutate(selectedReason)}
      />
    </Sheet>
  );
}
