import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/common/usePalette.js';
import { calculateDotCount, DOT_RINGS, getArcPoint, getMonthPosition } from './geometry.js';

const STAR_PATH = 'M0-5.4 1.5-2 5.1-1.7 2.4.8 3.2 4.4 0 2.5-3.2 4.4-2.4.8-5.1-1.7-1.5-2Z';

/** The SVG dots of a year: memories beside the track, and a larger star on it for milestones. */
export default function MonthDots({ months, arc, maxMonthCount }) {
  const palette = usePalette();
  const dotCounts = months.map((month) => calculateDotCount(month.memoryCount, maxMonthCount));

  // Round line caps draw the dots, so a ring is one native node however many it has.
  function buildRingPath(ringIndex) {
    const commands = dotCounts.map((dotCount, monthIndex) => {
      const { x, y } = getArcPoint(
        arc,
        getMonthPosition(monthIndex),
        DOT_RINGS[ringIndex].distance,
      );
      return dotCount > ringIndex ? `M${x} ${y}h0.01` : '';
    });
    return commands.join('');
  }

  return (
    <>
      {DOT_RINGS.slice(0, Math.max(...dotCounts)).map(({ diameter, opacity }, ringIndex) => (
        <Path
          key={ringIndex}
          d={buildRingPath(ringIndex)}
          stroke={palette.accent}
          strokeOpacity={opacity}
          strokeWidth={diameter}
          strokeLinecap="round"
        />
      ))}
      {months.map(({ milestoneCount }, monthIndex) => {
        if (milestoneCount === 0) return null;
        const { x, y } = getArcPoint(arc, getMonthPosition(monthIndex));
        return (
          <G key={monthIndex} transform={`translate(${x} ${y})`}>
            <Circle r={10} fill={palette.accent} stroke={palette.background} strokeWidth={2} />
            <Path d={STAR_PATH} fill={palette.onAccent} />
          </G>
        );
      })}
    </>
  );
}
