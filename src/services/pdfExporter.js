import { getPageLayout } from '../domain/documentLayout';
import { renderQuoteHtml } from '../domain/quoteHtml';

const FONT_FILES = [
  { weight: 500, fileName: 'Manrope-Medium.ttf' },
  { weight: 700, fileName: 'Manrope-Bold.ttf' },
];
// About 300 dots an inch at the printed sizes.
const PHOTO_ENCODING = {
  mimeType: 'image/jpeg',
  format: 'jpg',
  maxSide: 720,
  quality: 72,
};
const LOGO_ENCODING = {
  mimeType: 'image/png',
  format: 'png',
  maxSide: 480,
  quality: 100,
};

// Fonts and images are inlined, because the PDF renderer on iOS cannot load local files.
export const createPdfExporter = ({
  adapters: { files, images, locale, pdf },
  photoService,
  directoryUri,
}) => {
  const loadFont = async ({ weight, fileName }) => ({
    weight,
    url: `data:font/ttf;base64,${await files.readFontBase64(fileName)}`,
  });

  /** Resolves null for a missing or unreadable file, which never blocks sharing. */
  const loadImageUrl = async (photo, sourceUri, { mimeType, ...encoding }) => {
    if (!sourceUri) {
      return null;
    }
    const resizedUri = `${directoryUri}/${photo.fileName}`;
    try {
      await images.saveResized(sourceUri, resizedUri, encoding);
      return `data:${mimeType};base64,${await files.readBase64(resizedUri)}`;
    } catch {
      return null;
    }
  };

  const loadImageUrls = async ({ logo, photos }) => {
    const allPhotos = [logo, ...photos.items].filter(Boolean);
    const sourceUris = await Promise.all(
      allPhotos.map(photo => photoService.getFileUri(photo)),
    );
    const imageUrls = {};
    // One at a time: each photo takes about 12 MB while it is decoded.
    for (const [index, photo] of allPhotos.entries()) {
      imageUrls[photo.id] = await loadImageUrl(
        photo,
        sourceUris[index],
        photo === logo ? LOGO_ENCODING : PHOTO_ENCODING,
      );
    }
    return imageUrls;
  };

  const exportPdf = async (document, targetUri) => {
    const [fonts, imageUrls] = await Promise.all([
      Promise.all(FONT_FILES.map(loadFont)),
      loadImageUrls(document),
    ]);
    await pdf.renderToFile(
      renderQuoteHtml(document, { fonts, imageUrls }),
      targetUri,
      getPageLayout(locale.getCountry()),
    );
  };

  return { exportPdf };
};
