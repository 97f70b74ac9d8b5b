import { randomUUID } from 'crypto';

import { encodeTestImage } from '../support/testImages';

export const FIRST_PAGE = { cursor: 0, limit: 100 };

export const buildLogin = overrides => ({
  email: `${randomUUID()}@example.com`,
  password: 'powder-coat-123',
  ...overrides,
});

export const buildUpload = ({ bytes = encodeTestImage(), ...fields } = {}) => ({
  photoId: randomUUID(),
  quoteId: randomUUID(),
  file: new File([bytes], 'photo.jpg', { type: 'image/jpeg' }),
  ...fields,
});

export const buildChange = overrides => ({
  kind: 'customer',
  id: randomUUID(),
  changeId: randomUUID(),
  baseRevision: 0,
  schemaVersion: 1,
  deleted: false,
  data: { name: 'Harbor Auto Body' },
  ...overrides,
});
