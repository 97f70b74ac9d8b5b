import { buildWheelLine } from '../../dev/seed/lineItemBuilders';
import {
  buildTestDocument,
  renderTestHtml,
} from '../../tests/support/documentBuilders';

it('escapes markup in every text that users type', () => {
  const text = '"><script>';
  const document = buildTestDocument({
    shop: {
      name: text,
      address: text,
      taxLabel: text,
      taxNumber: text,
      terms: text,
      accentColor: text,
    },
    customer: { name: text, phone: text },
    quote: {
      note: text,
      adjustmentNote: text,
      adjustmentCents: 1,
      lineItems: [
        buildWheelLine({ description: text, color: text, colorHex: text }),
      ],
    },
  });

  expect(renderTestHtml(document)).not.toContain('<script');
});

it('prints a text-only header when the logo file is missing', () => {
  expect(
    renderTestHtml(
      buildTestDocument({
        shop: { logo: { id: 'logo', width: 4, height: 3 } },
      }),
    ),
  ).not.toContain('<img');
});
