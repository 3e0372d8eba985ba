import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const textFontUrls = import.meta.glob('../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** Registers each font under its file name, as the native projects do. */
export async function loadFonts() {
  const fontFaces = [
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`),
    ...Object.entries(textFontUrls).map(
      ([file, url]) => new FontFace(file.match(/([^/]+)\.ttf$/)[1], `url(${url})`),
    ),
  ];
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
}
