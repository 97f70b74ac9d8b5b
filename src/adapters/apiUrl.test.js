import { parseApiUrl } from './apiUrl';

const RELEASE = { isRelease: true };
const DEBUG = { isRelease: false };

describe('parseApiUrl', () => {
  it('accepts HTTPS in a release build', () => {
    expect(parseApiUrl('https://api.example.com', RELEASE)).toBe(
      'https://api.example.com',
    );
  });

  it('accepts HTTP in a debug build', () => {
    expect(parseApiUrl('http://localhost:8000', DEBUG)).toBe(
      'http://localhost:8000',
    );
  });

  it('removes a trailing slash', () => {
    expect(parseApiUrl('https://example.com/api/', RELEASE)).toBe(
      'https://example.com/api',
    );
  });

  it.each(['http://api.example.com', 'https://', '', undefined])(
    'rejects %p in a release build',
    value => {
      expect(() => parseApiUrl(value, RELEASE)).toThrow(
        'COATBOOK_API_URL must be an https:// URL in a release build',
      );
    },
  );

  it('names the value that it rejects', () => {
    expect(() => parseApiUrl('localhost:8000', DEBUG)).toThrow(
      'received "localhost:8000"',
    );
  });
});
