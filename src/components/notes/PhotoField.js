import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { getPendingPhoto, pickPhoto } from '../../device/photoPicker';
import { useAction } from '../../hooks/useAction';
import { wordError } from '../../i18n/errors';
import Button from '../common/Button';
import Field from '../common/fields/Field';
import Row from '../common/Row';
import NotePhoto from './NotePhoto';

/** Edits the note form's `pickedUri` and `photoPath` values. */
export default function PhotoField({ form }) {
  const { t } = useTranslation();
  const { colors, radius } = useTheme();
  const { pickedUri, photoPath } = form.values;
  const hasPhoto = Boolean(pickedUri ?? photoPath);
  const [pickError, setPickError] = useState(null);

  const [attachPhoto] = useAction(async (getPhotoUri) => {
    const uri = await getPhotoUri();
    setPickError(null);
    if (uri) form.set({ pickedUri: uri });
  }, setPickError);

  // Android may kill the app while the camera is open; the photo is then delivered on restart.
  const attachPendingPhoto = useEffectEvent(() => attachPhoto(getPendingPhoto));
  useEffect(() => {
    attachPendingPhoto();
  }, []);

  return (
    <Field optional label={t('notes.fields.photo')} error={pickError && wordError(pickError)}>
      {hasPhoto && (
        <NotePhoto
          pickedUri={pickedUri}
          photoPath={photoPath}
          contentFit="contain"
          style={{ aspectRatio: 1, borderRadius: radius.sm, backgroundColor: colors.sunken }}
        />
      )}
      <Row $gap="sm" $wrap>
        <Button
          small
          look="secondary"
          icon="camera-outline"
          label={t('notes.takePhoto')}
          onPress={() => attachPhoto(() => pickPhoto('camera'))}
        />
        <Button
          small
          look="secondary"
          icon="image-outline"
          label={t('notes.choosePhoto')}
          onPress={() => attachPhoto(() => pickPhoto('library'))}
        />
        {hasPhoto && (
          <Button
            small
            look="secondary"
            icon="trash-outline"
            label={t('notes.removePhoto')}
            onPress={() => form.set({ pickedUri: null, photoPath: null })}
          />
        )}
      </Row>
    </Field>
  );
}
