// The package's main entry does not load under Metro, which misresolves its `tslib` import.
import { PageSizes, PDFDocument } from 'pdf-lib/dist/pdf-lib.min';
import { scaleBitmap } from './canvas';

const A4_PIXELS = 'width="794" height="1123"';
const PIXEL_RATIO = 2;

const renderJpeg = async html => {
  const markup = new XMLSerializer().serializeToString(
    new DOMParser().parseFromString(html, 'text/html').documentElement,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${A4_PIXELS}><foreignObject ${A4_PIXELS}>${markup}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const blob = await scaleBitmap(image, PIXEL_RATIO).convertToBlob({
    type: 'image/jpeg',
  });
  return blob.arrayBuffer();
};

/** A script cannot print HTML to a file, so the PDF holds a picture of it. Tests read the stored HTML. */
export const printer = {
  printToPdf: async html => {
    sessionStorage.setItem('printer:html', html);
    const pdf = await PDFDocument.create();
    const page = pdf.addPage(PageSizes.A4);
    page.drawImage(await pdf.embedJpg(await renderJpeg(html)), page.getSize());
    return pdf.save();
  },
};
