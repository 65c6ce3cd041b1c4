export function applyAppearance({ scheme, background, language }) {
  const page = document.documentElement;
  page.lang = language;
  Object.assign(page.style, { colorScheme: scheme, backgroundColor: background });
}
