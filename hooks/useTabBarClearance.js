import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TAB_BAR_HEIGHT } from '../constants/layout';

/** The bottom padding that keeps a tab's content clear of the floating tab bar. */
export const useTabBarClearance = () => useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + SPACE.xl;
