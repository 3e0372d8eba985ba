/** @type {import('../../src/app/services').DocumentPicker} */
export const documentPicker = {
  pickDocument: ({ extensions }) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = extensions.map((extension) => `.${extension}`).join(',');
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ name: file.name, size: file.size, type: file.type || null, formPart: file });
      };
      input.click();
    }),
};

/** @type {import('../../src/app/services').FileExporter} */
export const fileExporter = {
  async saveFile({ name, type, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
