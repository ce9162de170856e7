import {useState} from 'react';

import {PermissionNotice} from './PermissionNotice';
import {Button, Columns, ErrorNotice, ProgressBar, Stack, Text} from '../../components';
import {PermissionDeniedError, usePlatform} from '../../platform';
import {useUploadFile} from '../../services/api/files';

const SOURCES = {
  camera: {
    label: 'Take photo',
    replaceLabel: 'Retake',
    icon: 'camera-outline',
    alternative: 'choose a photo from the gallery',
  },
  gallery: {
    label: 'Choose photo',
    replaceLabel: 'Replace',
    icon: 'image-outline',
    alternative: 'take a photo with the camera',
  },
};

/** Picks a photo, uploads it for `purpose`, and calls `onUploaded(path)`. Show it with PhotoUploadControls. */
export function usePhotoUpload({purpose, onUploaded}) {
  const {photoPicker} = usePlatform();
  const upload = useUploadFile();
  const [photo, setPhoto] = useState(null);
  const [pickError, setPickError] = useState(null);
  const [progress, setProgress] = useState(0);

  function startUpload(pickedPhoto) {
    if (pickedPhoto !== null) {
      setPhoto(pickedPhoto);
      setProgress(0);
      upload.mutate(
        {file: pickedPhoto.file, purpose, onProgress: setProgress},
        {onSuccess: ({path}) => onUploaded(path)},
      );
    }
  }

  return {
    pickPhoto(source) {
      setPickError(null);
      photoPicker.pickPhoto(source).then(startUpload, setPickError);
    },
    retryUpload: () => startUpload(photo),
    previewUri: photo?.previewUri,
    isUploading: upload.isPending,
    progress,
    pickError,
    uploadError: upload.error,
  };
}

export function PhotoUploadControls({upload, hasPhoto = false}) {
  const {sources} = usePlatform().photoPicker;
  const {pickError} = upload;
  if (upload.isUploading) {
    return (
      <Stack gap="sm">
        <Text variant="caption">Uploading photo…</Text>
        <ProgressBar label="Photo upload" progress={upload.progress} />
      </Stack>
    );
  }
  return (
    <Stack gap="md">
      <Columns>
        {sources.map(source => (
          <Button
            key={source}
            variant="secondary"
            label={hasPhoto ? SOURCES[source].replaceLabel : SOURCES[source].label}
            icon={SOURCES[source].icon}
            onPress={() => upload.pickPhoto(source)}
          />
        ))}
      </Columns>
      {pickError instanceof PermissionDeniedError ? (
        <PermissionNotice
          resource={pickError.resource}
          alternative={SOURCES[pickError.resource].alternative}
        />
      ) : (
        <ErrorNotice error={pickError} />
      )}
      <ErrorNotice error={upload.uploadError} onRetry={upload.retryUpload} />
    </Stack>
  );
}
