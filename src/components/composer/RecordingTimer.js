import { useEffect, useState } from 'react';
import { formatDuration } from '../../utils/formatters.js';
import MediaBadge from '../media/MediaBadge.js';

const TICK_INTERVAL_MS = 250;

/** Only displays the time. The camera itself stops at `maxDurationSec`. */
export default function RecordingTimer({ isRunning, maxDurationSec }) {
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    if (!isRunning) return;
    const startMs = performance.now();
    const timerId = setInterval(
      () => setElapsedSec(Math.floor((performance.now() - startMs) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timerId);
  }, [isRunning]);

  return (
    <MediaBadge
      role="timer"
      icon={isRunning && 'ellipse'}
      iconColor="recording"
      text={`${formatDuration(Math.min(elapsedSec, maxDurationSec))} / ${formatDuration(maxDurationSec)}`}
    />
  );
}
