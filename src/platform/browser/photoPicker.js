import {chooseFile} from './filePicker';

export function createPhotoPicker() {
  const previewUris = [];

  async function pickPhoto() {
    const file = await chooseFile('image/jpeg,image/png,image/webp');
    if (file === null) {
      return null;
    }
    previewUris.push(URL.createObjectURL(file));
    return {file, previewUri: previewUris.at(-1)};
  }

  async function revokePreviews() {
    previewUris.splice(0).forEach(uri => URL.revokeObjectURL(uri));
  }

  return {photoPicker: {sources: ['gallery'], pickPhoto}, revokePreviews};
}
