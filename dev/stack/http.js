/** Fetches `url` and returns the body as text. Rejects on any status but 2xx. */
export async function fetchText(url, options) {
  const requestLine = `${options?.method ?? 'GET'} ${url}`;
  const response = await fetch(url, options).catch((error) => {
    throw new Error(`${requestLine} failed: ${error.cause?.code ?? error.message}.`, { cause: error });
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${requestLine} failed with status ${response.status}.`);
  return text;
}

export function isResponding(url) {
  return fetchText(url).then(
    () => true,
    () => false,
  );
}
