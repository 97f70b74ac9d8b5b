import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import {
  buildFixedLine,
  buildPartLine,
  buildWheelLine,
} from '../../../dev/seed/lineItemBuilders';
import {
  buildTestDocument,
  renderTestHtml,
} from '../../../tests/support/documentBuilders';
import i18n from '../../i18n';
import QuoteDocumentView from './QuoteDocumentView';

const ENTITIES = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
};
const IMAGE_URIS = { photo: 'file:///photo.jpg' };

const DOCUMENT = buildTestDocument({
  shop: {
    name: 'Łukasz',
    address: '1 Mill Rd\nLeeds',
    taxNumber: 'GB1',
    currency: 'INR',
    taxRatePct: 18,
    terms: 'One\nTwo\nThree',
  },
  customer: { name: 'Иван 王伟', phone: '555 0142', email: 'ivan@example.com' },
  quote: {
    lineItems: [
      buildWheelLine({
        color: 'Gloss Black',
        sectionColors: { lip: 'Candy Red' },
      }),
      buildPartLine({ description: 'B&M 18" lip <raw>' }),
      buildFixedLine(),
    ],
    photos: [{ id: 'photo' }],
    adjustmentCents: -3000,
    depositPct: 50,
    note: 'Ready in five days',
  },
});

const listViewTexts = node =>
  typeof node === 'string'
    ? [node]
    : (node.children ?? []).flatMap(listViewTexts);

const listHtmlTexts = html =>
  html
    .slice(html.indexOf('<body'))
    .split(/<[^>]*>/)
    .map(text => text.trim().replace(/&[#\w]+;/g, entity => ENTITIES[entity]))
    .filter(Boolean);

it('shows the same text in the same order as the PDF', () => {
  const view = render(
    <I18nextProvider i18n={i18n}>
      <QuoteDocumentView document={DOCUMENT} imageUris={IMAGE_URIS} />
    </I18nextProvider>,
  );

  expect(listViewTexts(view.toJSON())).toEqual(
    listHtmlTexts(renderTestHtml(DOCUMENT, IMAGE_URIS)),
  );
});

it.each([
  'B&M 18" lip <raw>',
  'Łukasz',
  'Иван 王伟',
  '₹45.00',
  'One\nTwo\nThree',
])('prints %p as typed', text => {
  expect(listHtmlTexts(renderTestHtml(DOCUMENT))).toContain(text);
});
