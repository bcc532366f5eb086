import { useEffect, useRef, useState } from 'react';

const POINTING_MS = 1500;

/**
 * Whether a new row would move a list under its reader: it is scrolled, or a pointer or finger is
 * on its way to a row. `listProps` go to the list, and `frameProps` to a View around it.
 */
export function useReading() {
  const list = useRef(null);
  const timer = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isPointing, setIsPointing] = useState(false);
  useEffect(() => () => clearTimeout(timer.current), []);

  function point() {
    setIsPointing(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIsPointing(false), POINTING_MS);
  }

  return {
    isReading: isScrolled || isPointing,
    frameProps: { onPointerMove: point, onTouchStart: point },
    listProps: {
      ref: list,
      onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y >= 1),
    },
    goToTop() {
      list.current.scrollToOffset({ offset: 0, animated: false });
      setIsScrolled(false);
      setIsPointing(false);
    },
  };
}
