/** Sends JSON to the dev server and returns the response's JSON. An error status throws. */
export async function sendRequest(method, path, { body, headers } = {}) {
  const response = await fetch(new URL(path, process.env.E2E_API_URL), {
    method,
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path}: status=${response.status} ${text}`);
  }
  return text ? JSON.parse(text) : null;
}
