import escapeHtml from 'escape-html';

import { fitImage } from './documentLayout';
import { LINE_ICON_PATHS, LINE_ICON_SIZE } from './lineIcons';
import { QUOTE_CSS } from './quoteHtmlStyles';
import { renderWheelSvg } from './wheelDrawing';

const LOGO_BOUNDS = { width: 170, height: 68 };
const WHEEL_SIZE_PX = 68;
const PHOTOS_PER_ROW = 3;

const markAsMarkup = markup => ({ markup });

const serializeValue = value =>
  Array.isArray(value)
    ? value.map(serializeValue).join('')
    : value?.markup ?? escapeHtml(value ?? '');

/** A template tag that escapes every value except the results of other `buildMarkup` templates. */
const buildMarkup = (strings, ...values) =>
  markAsMarkup(
    strings.map((text, index) => text + serializeValue(values[index])).join(''),
  );

const renderDetails = (details = []) =>
  details.map(text => buildMarkup`<p class="text">${text}</p>`);

const renderLogo = (logo, url) => {
  const { width, height } = fitImage(logo, LOGO_BOUNDS);
  return buildMarkup`<img alt="" src="${url}" style="width: ${width}px; height: ${height}px">`;
};

const renderHeader = ({ logo, shop, heading }, imageUrls) => buildMarkup`
  <header class="row">
    ${imageUrls[logo?.id] && renderLogo(logo, imageUrls[logo.id])}
    <div class="grow"><b>${shop.name}</b>${renderDetails(shop.details)}</div>
    <div class="number"><p class="label">${heading.label}</p><b>${
  heading.number
}</b></div>
  </header>`;

const renderFact = ({ label, value, details }) => buildMarkup`
  <div><p class="label">${label}</p><b>${value}</b>${renderDetails(
  details,
)}</div>`;

const renderDrawing = drawing => {
  if (drawing.kind === 'wheel') {
    return markAsMarkup(renderWheelSvg(drawing, WHEEL_SIZE_PX));
  }
  return buildMarkup`
    <svg width="${LINE_ICON_SIZE}" height="${LINE_ICON_SIZE}">
      <rect width="100%" height="100%" rx="12" fill="currentColor" fill-opacity="0.11"/>
      <path d="${
        LINE_ICON_PATHS[drawing.kind]
      }" fill="none" stroke="currentColor" stroke-width="1.7" stroke-linejoin="round"/>
    </svg>`;
};

const renderFinishRow = ({ colorHex, text }) => buildMarkup`
  <p><span class="dot" style="background: ${
    colorHex ?? 'none'
  }"></span>${text}</p>`;

const renderLine = ({
  drawing,
  title,
  amount,
  finishRows,
  details,
}) => buildMarkup`
  <div class="line"><div class="row">
    <div class="drawing">${renderDrawing(drawing)}</div>
    <div class="grow">
      <div class="row"><b class="grow text">${title}</b><b class="amount">${amount}</b></div>
      ${finishRows.map(renderFinishRow)}
      ${renderDetails(details)}
    </div>
  </div></div>`;

const renderTotalRow = ({ key, label, amount }) => buildMarkup`
  <div class="row ${key}"><span class="grow">${label}</span><b class="amount">${amount}</b></div>`;

const renderTextSection = (section, className) =>
  section &&
  buildMarkup`
    <section class="${className}"><p class="label">${section.label}</p><p class="text">${section.text}</p></section>`;

const renderPhoto = url => buildMarkup`<img alt="" src="${url}">`;

// The label is inside the first row's block, so a page never ends with the label alone.
const renderPhotos = ({ label, items }, imageUrls) => {
  const urls = items.map(({ id }) => imageUrls[id]).filter(Boolean);
  const rows = [];
  for (let start = 0; start < urls.length; start += PHOTOS_PER_ROW) {
    const heading =
      start === 0 ? buildMarkup`<p class="label">${label}</p>` : null;
    const photos = urls.slice(start, start + PHOTOS_PER_ROW).map(renderPhoto);
    rows.push(
      buildMarkup`<div class="photo-row">${heading}<div class="row">${photos}</div></div>`,
    );
  }
  return rows.length > 0 ? buildMarkup`<section>${rows}</section>` : null;
};

const renderFontFace = ({ weight, url }) =>
  `@font-face { font-family: Manrope; font-weight: ${weight}; src: url(${url}); }`;

/** `imageUrls` maps a photo id to its data URL; an image without one is left out. */
export const renderQuoteHtml = (document, { imageUrls, fonts }) =>
  buildMarkup`<!DOCTYPE html>
  <html lang="en">
    <head>
      <meta charset="utf-8">
      <title>${document.share.subject}</title>
      <style>${markAsMarkup(
        fonts.map(renderFontFace).join('') + QUOTE_CSS,
      )}</style>
    </head>
    <body style="--accent: ${document.accentColor}">
      ${renderHeader(document, imageUrls)}
      <div class="row facts">
        <div class="grow">${renderFact(document.customer)}</div>
        ${document.dates.map(renderFact)}
      </div>
      ${document.lines.map(renderLine)}
      <div class="totals">${document.totalRows.map(renderTotalRow)}</div>
      ${renderTextSection(document.note, 'note')}
      ${renderPhotos(document.photos, imageUrls)}
      ${renderTextSection(document.terms, 'terms')}
    </body>
  </html>`.markup;
