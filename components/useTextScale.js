import { useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE } from '../device/textScale';

/** How much the user has enlarged text: 2 at 200%. */
export const useTextScale = () => useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;
