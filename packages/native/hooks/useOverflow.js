import { useRef, useState } from 'react';

// Content that overruns by this little hides only its own margin.
const SLACK = 6;

/** Whether a scroll view holds more than it shows, and the props that tell. */
export const useOverflow = () => {
  const heights = useRef({});
  const [overflows, setOverflows] = useState(false);
  const note = (measured) => {
    const { content, shown } = Object.assign(heights.current, measured);
    setOverflows(content > shown + SLACK);
  };
  return [
    overflows,
    {
      onLayout: ({ nativeEvent }) => note({ shown: nativeEvent.layout.height }),
      onContentSizeChange: (_, content) => note({ content }),
    },
  ];
};
