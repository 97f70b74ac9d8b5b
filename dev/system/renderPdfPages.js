const PAGE_SCALE = 1.5;

// Metro cannot bundle PDF.js, which uses import.meta. Loaded as a module, it sets window.pdfjsLib.
const loadPdfJs = () =>
  new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.type = 'module';
    script.src = '/vendor/pdfjs/pdf.min.mjs';
    script.onload = () => resolve(window.pdfjsLib);
    script.onerror = () => reject(new Error(`Failed to load ${script.src}`));
    document.head.append(script);
  });

const renderPage = async page => {
  const viewport = page.getViewport({ scale: PAGE_SCALE });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvasContext: canvas.getContext('2d'), viewport })
    .promise;
  const { items } = await page.getTextContent();
  return {
    imageUrl: canvas.toDataURL(),
    text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''),
  };
};

/** Gives `{ imageUrl, text }` for each page of a PDF. */
export const renderPdfPages = async bytes => {
  const pdfJs = await loadPdfJs();
  pdfJs.GlobalWorkerOptions.workerSrc = '/vendor/pdfjs/pdf.worker.min.mjs';
  // PDF.js transfers the buffer to its worker, so it gets a copy.
  const pdf = await pdfJs.getDocument({ data: bytes.slice() }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await renderPage(await pdf.getPage(pageNumber)));
  }
  await pdf.destroy();
  return pages;
};
