import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ListingPhoto } from '@/components/ListingPhoto';
import { getPhotoFileName, type DraftPhoto } from '@/core/listings/form';
import { listingLimits } from '@/core/listings/limits';
import { useServices } from '@/core/services';
import { Card } from '@/ui/Card';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Section } from '@/ui/Section';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FieldError } from '@/ui/TextField';
import { createStyles, radius, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { PhotoLabel } from '../PhotoLabel';
import type { ListingFormApi } from './useListingForm';
import type { PhotoPicker } from './usePhotoPicker';

type PhotosFieldProps = { form: ListingFormApi; picker: PhotoPicker };

export function PhotosField({ form, picker }: PhotosFieldProps): ReactNode {
  const styles = useStyles();
  const {
    field: { value: photos, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'photos' });

  function omitPhoto(photo: DraftPhoto): DraftPhoto[] {
    return photos.filter(({ id }) => id !== photo.id);
  }

  function movePhoto(photo: DraftPhoto, index: number): void {
    const otherPhotos = omitPhoto(photo);
    playSelectionHaptic();
    onChange([...otherPhotos.slice(0, index), photo, ...otherPhotos.slice(index)]);
  }

  return (
    <Section title="Photos">
      <Row wrap align="stretch" justify="space-between" style={styles.grid}>
        {photos.map((photo, index) => (
          <Card key={photo.id} style={styles.tile}>
            <View style={styles.preview}>
              {photo.thumbnailUrl ? (
                <ListingPhoto url={photo.thumbnailUrl} needsSession />
              ) : (
                <StoredImage name={getPhotoFileName(photo)} />
              )}
              {index === 0 && <PhotoLabel text="Cover" />}
            </View>
            <Row justify="space-between">
              <IconButton
                icon="chevron-left"
                label={`Move photo ${index + 1} earlier`}
                disabled={index === 0}
                onPress={() => movePhoto(photo, index - 1)}
              />
              <IconButton
                icon="trash-can-outline"
                color="textSecondary"
                label={`Remove photo ${index + 1}`}
                onPress={() => onChange(omitPhoto(photo))}
              />
              <IconButton
                icon="chevron-right"
                label={`Move photo ${index + 1} later`}
                disabled={index === photos.length - 1}
                onPress={() => movePhoto(photo, index + 1)}
              />
            </Row>
          </Card>
        ))}
        {photos.length < listingLimits.maxPhotoCount && (
          <Touchable
            aria-label="Add photos"
            disabled={picker.isPending}
            onPress={picker.addPhotos}
            style={[
              styles.addButton,
              photos.length % 2 === 1 && styles.tile,
              error && styles.invalidAddButton,
            ]}
          >
            {picker.isPending ? (
              <ActivityIndicator />
            ) : (
              <Icon name="image-plus" size={28} color="accent" />
            )}
            <Text variant="bodyStrong" color="accent" align="center">
              Add photos
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${photos.length} of ${listingLimits.maxPhotoCount}`}
            </Text>
          </Touchable>
        )}
      </Row>
      <FieldError label="Photos" error={error?.message} />
    </Section>
  );
}

function StoredImage({ name }: { name: string }): ReactNode {
  const { imageFiles } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['storage', 'imageUri', name],
    queryFn: () => imageFiles.getStoredImageUri(name),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return <Image source={uri} style={StyleSheet.absoluteFill} />;
}

const useStyles = createStyles((colors) => ({
  grid: { rowGap: spacing.sm },
  tile: { width: '49%', padding: 0, gap: 0 },
  preview: { aspectRatio: 3 / 2, backgroundColor: colors.fill },
  addButton: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accentSoft,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  invalidAddButton: { borderColor: colors.danger },
}));
