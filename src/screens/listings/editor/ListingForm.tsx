import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { OfflineBanner } from '@/components/QueryState';
import { RequestErrorBanner } from '@/components/RequestErrorBanner';
import { useLeaveConfirmation } from '@/components/useLeaveConfirmation';
import { useIsOnline } from '@/core/deviceState';
import type { DraftValues, ValidListing } from '@/core/listings/form';
import type { UploadProgress } from '@/core/listings/publishing';
import { useListingDraft, type ListingDraft } from '@/db/listingDrafts';
import { Button } from '@/ui/Button';
import { playSuccessHaptic } from '@/ui/haptics';
import { ProportionBar } from '@/ui/ProportionBar';
import { BottomBar, ScrollScreen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { useDiscardDraft } from '../useDiscardDraft';
import { ListingFields } from './ListingFields';
import { PhotosField } from './PhotosField';
import { useListingForm } from './useListingForm';
import { usePhotoPicker } from './usePhotoPicker';

const stopConfirmations = {
  addingPhotos: {
    title: 'Stop adding photos?',
    message: 'Your draft keeps the photos that are already shown.',
    confirmLabel: 'Stop',
  },
  publishing: {
    title: 'Stop publishing?',
    message: 'Your draft is saved, and you can publish it later.',
    confirmLabel: 'Stop',
  },
};

type ListingFormProps = { draftId: string; initialDraft: ListingDraft; submitLabel: string };

export function ListingForm({ draftId, initialDraft, submitLabel }: ListingFormProps): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasStoredDraft = Boolean(useListingDraft(draftId));
  const discardDraft = useDiscardDraft(draftId);
  const [controller] = useState(() => new AbortController());
  const { signal } = controller;
  const { form, publication, uploadProgress } = useListingForm(draftId, initialDraft, signal);
  const photoPicker = usePhotoPicker(form, signal);
  const isBusy = publication.isPending || photoPicker.isPending;
  const task = publication.isPending ? 'publishing' : 'addingPhotos';

  // A task that outlived its editor would change the draft while the next editor has it open.
  useLeaveConfirmation(isBusy ? stopConfirmations[task] : null, () => controller.abort());
  // An effect, because leaving needs confirmation until the render after the publication.
  useEffect(() => {
    if (publication.isSuccess) navigation.dispatch(StackActions.popTo('MyListings'));
  }, [publication.isSuccess, navigation]);

  function publishForm(listing: ValidListing): void {
    Keyboard.dismiss();
    publication.mutate(listing, { onSuccess: () => playSuccessHaptic() });
  }

  // A text field is revealed by receiving the focus, which the photos at the top cannot.
  function revealPhotosError({ photos }: FieldErrors<DraftValues>): void {
    if (photos) scrollRef.current?.scrollTo({ y: 0 });
  }

  async function discardAndClose(): Promise<void> {
    if (await discardDraft()) navigation.goBack();
  }

  return (
    <>
      <ScrollScreen ref={scrollRef}>
        {/* A change during publishing would be deleted with the draft. */}
        <Column gap="xl" style={{ pointerEvents: publication.isPending ? 'none' : 'auto' }}>
          <PhotosField form={form} picker={photoPicker} />
          <ListingFields form={form} />
        </Column>
      </ScrollScreen>
      <BottomBar>
        {isOnline ? (
          <RequestErrorBanner error={publication.error} />
        ) : (
          <OfflineBanner message="Keep writing, and publish when you reconnect." />
        )}
        {uploadProgress && <UploadIndicator {...uploadProgress} />}
        <Row gap="sm">
          {hasStoredDraft && (
            <Button variant="danger" label="Discard" disabled={isBusy} onPress={discardAndClose} />
          )}
          <Button
            fill
            label={submitLabel}
            isLoading={publication.isPending}
            disabled={isBusy || !isOnline}
            onPress={() => void form.handleSubmit(publishForm, revealPhotosError)()}
          />
        </Row>
        {hasStoredDraft && (
          <Text variant="footnote" color="textSecondary" align="center">
            Draft saved on this device
          </Text>
        )}
      </BottomBar>
    </>
  );
}

function UploadIndicator({ photoNumber, photoCount, fraction }: UploadProgress): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="captionStrong" aria-live="polite">
        {`Uploading photo ${photoNumber} of ${photoCount}`}
      </Text>
      <ProportionBar
        parts={[
          { value: fraction, color: 'accent' },
          { value: 1 - fraction, color: 'fill' },
        ]}
      />
    </Column>
  );
}
