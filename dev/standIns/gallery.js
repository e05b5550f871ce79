import { createImage } from './temporaryFiles';

/** Opens the browser's file chooser and resolves at most `limit` files. */
export const chooseImageFiles = limit =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = limit > 1;
    input.onchange = () => resolve([...input.files].slice(0, limit));
    input.oncancel = () => resolve([]);
    input.click();
  });

export const gallery = {
  pickImages: async ({ limit }) =>
    (await chooseImageFiles(limit)).map(createImage),
};
