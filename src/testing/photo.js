import {readFileSync} from 'node:fs';

export const PHOTO_PATH = 'fixtures/photo.png';

export function createPhotoFile() {
  return new File([readFileSync(PHOTO_PATH)], 'photo.png', {type: 'image/png'});
}
