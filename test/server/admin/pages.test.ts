import {createApiCaller} from '../../support';
import {ADMIN_URL} from './support';

const browser = createApiCaller(undefined, ADMIN_URL);

describe.each(['/', '/delete-account'])('the page at %s', path => {
  test('allows only its own inline script and style, and no framing', async () => {
    const {headers} = await browser.get(path);
    expect(headers['content-security-policy'].split('; ')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        expect.stringMatching(/^script-src 'sha256-\S+'$/),
        expect.stringMatching(/^style-src 'sha256-\S+'$/),
        "frame-ancestors 'none'",
      ]),
    );
  });

  test('answers 304 to a browser that has it', async () => {
    const {headers} = await browser.get(path);
    const response = await browser.get(path, {
      headers: {'If-None-Match': headers.etag},
    });
    expect(response.status).toBe(304);
  });
});
