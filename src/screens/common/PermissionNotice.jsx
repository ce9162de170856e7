import {Notice} from '../../components';
import {usePlatform} from '../../platform';

const MESSAGES = {
  camera: 'Shoplark isn’t allowed to use the camera',
  gallery: 'Shoplark isn’t allowed to see your photos',
};

/** Explains a denied permission, links to the system settings and names the `alternative`. */
export function PermissionNotice({resource, alternative}) {
  const {openSystemSettings} = usePlatform();
  return (
    <Notice
      tone="warning"
      icon={resource === 'camera' ? 'camera-off-outline' : 'image-off-outline'}
      message={MESSAGES[resource]}
      detail={`Allow it in Settings, or ${alternative}.`}
      action={openSystemSettings && {label: 'Open Settings', onPress: openSystemSettings}}
    />
  );
}
