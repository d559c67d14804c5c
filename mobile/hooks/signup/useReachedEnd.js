import { useRef, useState } from 'react';

// The margin under the last line, and the fractions of a pixel by which a scroll stops short.
const SLACK = 24;

/** Whether the end of a ScrollView with these `scrollProps` has been on screen. Content that fits never scrolls. */
export function useReachedEnd() {
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const measured = useRef({ frame: 0, content: 0, offset: 0 });

  function measure(sizes) {
    const { frame, content, offset } = Object.assign(measured.current, sizes);
    if (frame > 0 && content > 0 && offset + frame >= content - SLACK) setHasReachedEnd(true);
  }

  const scrollProps = {
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => measure({ frame: nativeEvent.layout.height }),
    onContentSizeChange: (_width, content) => measure({ content }),
    onScroll: ({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y }),
  };
  return { hasReachedEnd, scrollProps };
}
