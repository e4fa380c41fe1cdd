import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette.js';
import { groupByKey } from '../../utils/collections.js';
import { getArcPoint, getMonthPosition, listMemoryDots } from './geometry.js';

const DOT_DIAMETER = 7;
const OPACITY_BY_ROW = [0.9, 0.7, 0.52, 0.38, 0.26];
const STAR_PATH = 'M0-5.4 1.5-2 5.1-1.7 2.4.8 3.2 4.4 0 2.5-3.2 4.4-2.4.8-5.1-1.7-1.5-2Z';

/** The SVG dots of a year: memories beside the track, and a larger star on it for milestones. */
export default function MonthDots({ months, arc, maxMonthCount }) {
  const palette = usePalette();
  const dotsByRow = groupByKey(listMemoryDots(arc, months, maxMonthCount), (dot) => dot.row);

  return (
    <>
      {/* Round line caps draw the dots, so a row is one native node however many it has. */}
      {[...dotsByRow].map(([row, dots]) => (
        <Path
          key={row}
          d={dots.map(({ x, y }) => `M${x} ${y}h0.01`).join('')}
          stroke={palette.accent}
          strokeOpacity={OPACITY_BY_ROW[row]}
          strokeWidth={DOT_DIAMETER}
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
