import { Dimensions } from 'react-native';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

export function setWindowSize(size, fontScale = 1) {
  const metrics = { ...size, scale: 2, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}
