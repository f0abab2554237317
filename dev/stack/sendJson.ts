/** Sends `body` as JSON, and throws unless the response status is 2xx. */
export async function sendJson(
  method: 'POST' | 'PATCH',
  url: string,
  body: object,
): Promise<Response> {
  const response = await fetch(url, {
    method,
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${url} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response;
}
