const HTTPS_URL = /^https:\/\/[^\s/]\S*$/;
const HTTP_OR_HTTPS_URL = /^https?:\/\/[^\s/]\S*$/;

/** Validates COATBOOK_API_URL and returns it without a trailing slash. */
export const parseApiUrl = (value, { isRelease }) => {
  const pattern = isRelease ? HTTPS_URL : HTTP_OR_HTTPS_URL;
  if (!pattern.test(value ?? '')) {
    const expected = isRelease
      ? 'an https:// URL in a release build'
      : 'an http:// or https:// URL';
    const received = JSON.stringify(value);
    throw new Error(
      `COATBOOK_API_URL must be ${expected}, received ${received}. See docs/phone-builds.md.`,
    );
  }
  return value.replace(/\/+$/, '');
};
