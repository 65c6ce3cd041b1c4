export function holdFile(bytes, type) {
  const uri = URL.createObjectURL(new Blob([bytes], { type }));
  return {
    uri,
    open: async () => window.open(uri, '_blank', 'noopener'),
    release: () => URL.revokeObjectURL(uri),
  };
}
