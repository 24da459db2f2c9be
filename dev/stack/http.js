/** Fetches `url` and returns the body as text. Rejects on any status but 2xx. */
export async function fetchText(url, options) {
  const response = await fetch(url, options);
  const text = await response.text();
  if (!response.ok) throw new Error(`${options?.method ?? 'GET'} ${url} failed with status ${response.status}.`);
  return text;
}

export function isResponding(url) {
  return fetchText(url).then(
    () => true,
    () => false,
  );
}
