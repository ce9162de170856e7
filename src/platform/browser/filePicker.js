/** Resolve to the File that the user chooses among the types in `accept`, or to null. */
export function chooseFile(accept) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export async function pickSpreadsheet() {
  const file = await chooseFile('.csv,.tsv,.txt,.xlsx');
  // A copy in memory stays readable if the user saves the spreadsheet again during the preview.
  const copyFile = async () => new File([await file.arrayBuffer()], file.name);
  return file && {name: file.name, size: file.size, copyFile};
}
