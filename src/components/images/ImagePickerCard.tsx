import type { ReactElement } from 'react';
import { Image, Linking, StyleSheet } from 'react-native';

import { type ImageLimits, type ImagePickFailure, useImagePicker } from '@/hooks/useImagePicker';
import { WHITE } from '@/theme/colors';
import { radius } from '@/theme/tokens';
import type { UploadFile } from '@/types/files';

import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { Column } from '../layout/Flex';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';

const FAILURE_MESSAGES: Record<ImagePickFailure, string> = {
  denied: 'Photo access is off. Allow it in your phone’s settings to choose an image.',
  tooLarge: 'This image is too large. Crop it or choose another one.',
  unreadable: 'This image could not be used. Choose a PNG or JPG.',
};

const SETTINGS_ACTION = { label: 'Open settings', onPress: () => Linking.openSettings() };

interface ImagePickerCardProps {
  title: string;
  limits: ImageLimits;
  imageUri: string | null;
  /** Receives null when the user removes the image. */
  onChange(file: UploadFile | null): void;
}

export function ImagePickerCard({
  title,
  limits,
  imageUri,
  onChange,
}: ImagePickerCardProps): ReactElement {
  const { failure, pickImage } = useImagePicker(limits, onChange);
  return (
    <Column gap="sm">
      <ListCard>
        <ListRow
          title={title}
          subtitle={`PNG or JPG, up to ${limits.maxMegabytes} MB`}
          leading={
            imageUri ? (
              <Image source={{ uri: imageUri }} resizeMode="contain" style={styles.thumbnail} />
            ) : (
              <IconCircle icon="image-outline" />
            )
          }
          trailing={
            <Text variant="label" color="brand">
              {imageUri ? 'Change' : 'Choose'}
            </Text>
          }
          accessory={
            imageUri ? (
              <IconButton
                icon="trash-can-outline"
                label={`Remove ${title.toLowerCase()}`}
                color="muted"
                onPress={() => onChange(null)}
              />
            ) : null
          }
          onPress={pickImage}
        />
      </ListCard>
      {failure && (
        <Banner
          tone="warning"
          message={FAILURE_MESSAGES[failure]}
          action={failure === 'denied' ? SETTINGS_ACTION : undefined}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { backgroundColor: WHITE, borderRadius: radius.field, height: 40, width: 40 },
});
