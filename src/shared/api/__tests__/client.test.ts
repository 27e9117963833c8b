import { createFakeServer, respondWithError } from '@/shared/testing/fakeServer';

import { ConnectionError, createApiClient, unwrapResponse } from '..';

const apiUrl = 'https://api.dueleaf.example';

function requestHealth(handler) {
  const { fetch } = createFakeServer({ 'GET /health': handler });
  return unwrapResponse(createApiClient({ apiUrl, fetch, token: 'secret' }).GET('/health'));
}

test('a request carries the bearer token', async () => {
  await expect(requestHealth(({ token }) => ({ token }))).resolves.toEqual({ token: 'secret' });
});

test('a 204 resolves with no data', async () => {
  await expect(requestHealth(() => undefined)).resolves.toBeUndefined();
});

test("the API's error body becomes an ApiError", async () => {
  await expect(requestHealth(respondWithError(409, 'limit_reached'))).rejects.toMatchObject({
    name: 'ApiError',
    status: 409,
    code: 'limit_reached',
  });
});

test.each([
  [200, '<html>Accept the terms</html>'],
  [200, ''],
  [403, '<html>Blocked</html>'],
  [404, '{"code": 404, "message": "No route"}'],
  [404, '{"code": "NotFound", "message": "No route"}'],
  [502, 'Bad Gateway'],
])('status %i with the body %j becomes a ConnectionError', async (status, body) => {
  await expect(requestHealth(() => new Response(body, { status }))).rejects.toThrow(
    ConnectionError,
  );
});

test('a request with no answer is aborted at its timeout', async () => {
  const fetch = (_request, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  const request = unwrapResponse(createApiClient({ apiUrl, fetch }).withTimeout(1).GET('/health'));

  await expect(request).rejects.toThrow(ConnectionError);
});

describe('a file that is shorter than its Content-Length', () => {
  const data = new ArrayBuffer(2);

  function unwrapFile(headers) {
    return unwrapResponse(Promise.resolve({ data, response: new Response('PK', { headers }) }));
  }

  test('becomes a ConnectionError', async () => {
    await expect(unwrapFile({ 'Content-Length': '100' })).rejects.toThrow(ConnectionError);
  });

  test('is accepted when the response was compressed', async () => {
    const headers = { 'Content-Length': '100', 'Content-Encoding': 'gzip' };

    await expect(unwrapFile(headers)).resolves.toBe(data);
  });
});
