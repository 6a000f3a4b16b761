import type { ViewStyle } from 'react-native';

/** In a browser, a touch on a handle would otherwise scroll the list. Phones ignore the property. */
export const DRAG_HANDLE_STYLE: ViewStyle & { touchAction: string } = { touchAction: 'none' };

/**
 * The list needs row positions that are independent of its scroll offset, as they are on phones. A browser
 * subtracts the offset of each positioned or transformed ancestor, so the scroll view is neither.
 */
export const DRAG_SCROLLER_STYLE: ViewStyle = { position: 'static', transform: [] };
