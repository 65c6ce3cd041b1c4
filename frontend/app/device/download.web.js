// Some browsers read the file a while after the click.
const KEPT_FOR_MS = 60_000;

export async function saveDownload(url, { name, headers }) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download was answered with ${response.status}`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_FOR_MS);
}
