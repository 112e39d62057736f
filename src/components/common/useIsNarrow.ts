import { useWindowDimensions } from 'react-native';

const NARROW_UNDER = 370;

/** On the smallest phones, bars and tables give up some of their room to names. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < NARROW_UNDER;
