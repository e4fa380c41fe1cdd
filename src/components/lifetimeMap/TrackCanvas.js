import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/common/usePalette.js';
import { ARC_END, buildTrackPath, DOT_MARGIN, getTodayPosition, MAP_WIDTH } from './geometry.js';

const TRACK_WIDTH = 4;
const DASH_LENGTH = 0.1;
const TARGET_DASH_PERIOD = 8;

/** Draws the track of `year`, solid until today and dotted after it. `children` are SVG elements. */
export default function TrackCanvas({ year, arc, scale, children }) {
  const palette = usePalette();
  // Android holds a bitmap per canvas, so each covers only its own side of the page.
  const margin = year.status === 'future' ? TRACK_WIDTH : DOT_MARGIN;
  const width = TRACK_WIDTH + Math.abs(arc.centerX) + arc.radiusX + margin;
  const height = arc.height + 2 * margin;
  const left = arc.direction > 0 ? -TRACK_WIDTH : TRACK_WIDTH - width;
  // A whole number of periods keeps the spacing even where two years meet.
  const trackLength = 2 * Math.abs(arc.centerX) + (Math.PI * (arc.radiusX + arc.radiusY)) / 2;
  const dashPeriod = trackLength / Math.round(trackLength / TARGET_DASH_PERIOD);
  const strokeProps = { fill: 'none', strokeLinecap: 'round' };

  return (
    <View
      aria-hidden
      style={[styles.canvas, { left: (MAP_WIDTH / 2 + left) * scale, top: -margin * scale }]}
    >
      <Svg
        width={width * scale}
        height={height * scale}
        viewBox={`${left} ${-margin} ${width} ${height}`}
      >
        {year.status !== 'past' && (
          <Path
            {...strokeProps}
            d={buildTrackPath(arc, ARC_END)}
            stroke={palette.outline}
            strokeWidth={2.5}
            strokeDasharray={[DASH_LENGTH, dashPeriod - DASH_LENGTH]}
            strokeDashoffset={dashPeriod / 2}
          />
        )}
        {year.status !== 'future' && (
          <Path
            {...strokeProps}
            d={buildTrackPath(arc, year.status === 'past' ? ARC_END : getTodayPosition(year))}
            stroke={palette.accent}
            strokeWidth={TRACK_WIDTH}
          />
        )}
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute', pointerEvents: 'none' } });
