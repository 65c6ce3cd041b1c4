export async function localFile(uri, { name, type }) {
  const blob = await (await fetch(uri)).blob();
  return { uri, name, type, size: blob.size, part: new File([blob], name, { type }) };
}

// A browser keeps picked files in memory only.
export async function removeLocalCopies() {}
