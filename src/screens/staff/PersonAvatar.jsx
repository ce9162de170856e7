import {Avatar, IconTile} from '../../components';
import {radii} from '../../theme';

/** The initials of an applicant or employee. The label of a hidden one has none that mean anything. */
export function PersonAvatar({person: {fullName, isHidden}, size}) {
  return isHidden ? (
    <IconTile icon="account-off-outline" tone="neutral" size={size} style={{borderRadius: radii.pill}} />
  ) : (
    <Avatar name={fullName} size={size} />
  );
}
