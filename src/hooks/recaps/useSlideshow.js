import { useEffect, useState } from 'react';

const MIN_SLIDE_DURATION_MS = 4000;
const READING_MS_PER_CHARACTER = 60;
// Covers the time that a video needs to start.
const VIDEO_MARGIN_MS = 2000;

/** Advances through `slides` until the last one. The list can change while it plays. */
export function useSlideshow(slides) {
  const [requestedIndex, setIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const index = Math.min(requestedIndex, slides.length - 1);
  const isLastSlide = index === slides.length - 1;
  const durationMs = getSlideDurationMs(slides[index]);

  useEffect(() => {
    if (isPaused || isLastSlide) return undefined;
    const timerId = setTimeout(() => setIndex(index + 1), durationMs);
    return () => clearTimeout(timerId);
  }, [index, isPaused, isLastSlide, durationMs]);

  return { index, isLastSlide, isPaused, setIndex, setIsPaused };
}

function getSlideDurationMs({ text, item }) {
  const videoDurationMs = item?.type === 'video' ? item.durationSec * 1000 + VIDEO_MARGIN_MS : 0;
  return Math.max(MIN_SLIDE_DURATION_MS, text.length * READING_MS_PER_CHARACTER, videoDurationMs);
}
