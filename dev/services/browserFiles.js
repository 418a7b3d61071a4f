import { toBlob } from 'html-to-image';

const CAPTURE_PIXEL_RATIO = 3;
const PRINT_SCRIPT = '<script>document.fonts.ready.then(() => print())</script>';

const fileNamesByUri = new Map();

function storeFile(fileName, content) {
  const uri = URL.createObjectURL(new Blob([content]));
  fileNamesByUri.set(uri, fileName);
  return uri;
}

function downloadFile(uri) {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileNamesByUri.get(uri),
  }).click();
}

function chooseFile() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const files = {
  writeCacheFile: async (fileName, text) => storeFile(fileName, text),
};

export const documentPicker = {
  async pickTextFile({ maxBytes }) {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    if (file.size > maxBytes) {
      return { status: 'tooLarge' };
    }
    const bytes = await file.arrayBuffer();
    try {
      const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
      return { status: 'picked', fileName: file.name, text };
    } catch {
      return { status: 'notUtf8' };
    }
  },
};

// A page cannot write a PDF, so the report is an HTML file that opens the print dialog.
export const pdf = {
  createPdf: async ({ html, fileName }) => storeFile(`${fileName}.html`, html + PRINT_SCRIPT),
};

export const viewCapture = {
  async captureView(viewRef, fileName) {
    return storeFile(
      `${fileName}.png`,
      await toBlob(viewRef.current, { pixelRatio: CAPTURE_PIXEL_RATIO }),
    );
  },
};

export const sharing = {
  shareText: async message =>
    window.confirm(`Share this text?\n\n${message}`) ? 'shared' : 'dismissed',
  async shareFiles({ uris }) {
    uris.forEach(downloadFile);
    return 'shared';
  },
};

let hasPhotoPermission = false;

export const photoLibrary = {
  async savePhoto(uri) {
    hasPhotoPermission ||= window.confirm('Allow Lapcrown to add to your photos?');
    if (!hasPhotoPermission) {
      return 'denied';
    }
    downloadFile(uri);
    return 'saved';
  },
  openSettings: async () => window.alert('On a phone, this opens Lapcrown’s page in Settings.'),
};
