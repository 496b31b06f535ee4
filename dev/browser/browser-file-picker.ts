import type { FilePicker } from '@/utils/files/file-picker';
import { SAMPLE_PHOTOS } from './sample-photos';

const OWN_PHOTO_VALUE = 'own';

function pickComputerFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Resolves to a sample's URI, OWN_PHOTO_VALUE, or '' after Cancel. */
function showSampleDialog(): Promise<string> {
  const sampleButtons = SAMPLE_PHOTOS.map(
    ({ fileName, uri }) => `<button value="${uri}"><img src="${uri}" alt="" width="110"><br>${fileName}</button>`,
  );
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.innerHTML = `
    <form method="dialog" style="display: grid; grid-template-columns: 1fr 1fr; grid-auto-rows: minmax(56px, auto); gap: 8px">
      ${sampleButtons.join('')}
      <button value="${OWN_PHOTO_VALUE}">From this computer…</button>
      <button value="">Cancel</button>
    </form>`;
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

export const browserFilePicker: FilePicker = {
  pickPhoto: async () => {
    const choice = await showSampleDialog();
    if (choice !== OWN_PHOTO_VALUE) return choice || null;
    const file = await pickComputerFile('image/*');
    return file ? URL.createObjectURL(file) : null;
  },

  pickFile: async (mimeType) => {
    const file = await pickComputerFile(mimeType);
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    return {
      uri,
      name: file.name,
      sizeBytes: file.size,
      readText: () => file.text(),
      deleteCopy: () => URL.revokeObjectURL(uri),
    };
  },
};
