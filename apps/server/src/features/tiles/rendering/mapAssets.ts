import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const ICON_DIRECTORY = path.dirname(require.resolve('@mapbox/maki/icons/triangle.svg'));

export const FONT_PATHS = [
  require.resolve('@expo-google-fonts/source-sans-3/500Medium/SourceSans3_500Medium.ttf'),
  require.resolve('@expo-google-fonts/source-sans-3/500Medium_Italic/SourceSans3_500Medium_Italic.ttf'),
  require.resolve('@expo-google-fonts/source-sans-3/700Bold/SourceSans3_700Bold.ttf'),
  require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
];

/** DejaVu Sans supplies the scripts that Source Sans lacks. */
export const FACE_NAMES_BY_FONT_SET = {
  regular: ['Source Sans 3 Medium', 'DejaVu Sans Book'],
  italic: ['Source Sans 3 Medium Italic', 'DejaVu Sans Book'],
  bold: ['Source Sans 3 Bold', 'DejaVu Sans Bold'],
};
