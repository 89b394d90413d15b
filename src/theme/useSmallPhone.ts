import { useWindowDimensions } from 'react-native';

/** On a phone this small, pictures and headlines give up room to the controls. */
export function useSmallPhone(): boolean {
  const { width, height } = useWindowDimensions();
  return width < 375 || height < 720;
}
