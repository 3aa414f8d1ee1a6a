import { screen } from '@testing-library/react-native';

/** The uris that expo-image is showing. A photo is decorative, so it has no role or name to be found by. */
export function shownPhotos(): string[] {
  const images = screen.container.queryAll(({ type }) => type.includes('ExpoImage'));
  return images.map(({ props }) => props.source[0].uri);
}
