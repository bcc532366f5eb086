import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { TOUCH_TARGET } from '../../theme';

/**
 * Drives the ScrollView that takes `scrollProps`. Each page starts at its top, and the field in
 * use stays above the keyboard. `reveal(view)` brings a view into sight, and `endsReached` counts
 * how often this page was scrolled near an end that it had not been near before.
 */
export function usePageScroll(pageId) {
  const scrollView = useRef(null);
  const viewport = useRef({ top: 0, height: 0 });
  const [ends, setEnds] = useState({});

  const reveal = useCallback((view) => {
    view?.measureLayout(scrollView.current.getInnerViewRef(), (x, y, width, height) => {
      const { top, height: visible } = viewport.current;
      const bottom = y + height + TOUCH_TARGET;
      if (y < top || bottom > top + visible)
        scrollView.current?.scrollTo({ y: Math.max(0, Math.min(y, bottom - visible)) });
    });
  }, []);

  useLayoutEffect(() => {
    if (viewport.current.top) scrollView.current.scrollTo({ y: 0, animated: false });
    viewport.current.top = 0;
  }, [pageId]);

  useEffect(() => () => setEnds((last) => (last.count ? {} : last)), [pageId]);

  function onLayout({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    // A browser does this by itself.
    if (hasShrunk && Platform.OS !== 'web') reveal(TextInput.State.currentlyFocusedInput());
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize } }) {
    viewport.current.top = contentOffset.y;
    const { height } = contentSize;
    if (contentOffset.y + 3 * viewport.current.height > height && height !== ends.height)
      setEnds({ height, count: (ends.count ?? 0) + 1 });
  }

  return {
    scrollProps: { ref: scrollView, onLayout, onScroll, scrollEventThrottle: 50 },
    reveal,
    endsReached: ends.count ?? 0,
  };
}
