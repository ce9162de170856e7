function chooseFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createPhotoPicker() {
  const previewUris = [];

  async function pickPhoto() {
    const file = await chooseFile();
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
