import { useWindowDimensions } from 'react-native';

/** On such a phone a page gives up its picture to keep its words and fields in view. */
export const useIsShortScreen = () => useWindowDimensions().height < 700;
