import { useWindowDimensions } from 'react-native';

interface PhoneSize {
  /** Headlines drop a size, so that they keep their lines. */
  narrow: boolean;
  /** Pictures give up room to the controls. */
  short: boolean;
}

export function usePhoneSize(): PhoneSize {
  const { width, height } = useWindowDimensions();
  return { narrow: width < 375, short: height < 720 };
}
