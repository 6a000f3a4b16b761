// In a browser the safe-area frame is measured once, and misses a rotation or resize.
export { useWindowDimensions as useScreenSize } from 'react-native';
