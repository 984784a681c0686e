import { Image } from 'expo-image';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../hooks/useServices';

/** Displays `pickedUri` (not saved yet) if set, else the stored photo named `photoPath`. */
export default function NotePhoto({ pickedUri, photoPath, ...imageProps }) {
  const { t } = useTranslation();
  const { notes } = useServices();
  const loadUri = useCallback(
    async () => pickedUri ?? notes.photoUri(photoPath),
    [notes, pickedUri, photoPath],
  );
  const { value: uri } = useAsyncValue(loadUri);
  // The default disk cache would keep a copy of a deleted note's photo.
  return (
    <Image
      source={uri}
      cachePolicy="memory"
      accessibilityLabel={t('notes.fields.photo')}
      {...imageProps}
    />
  );
}
