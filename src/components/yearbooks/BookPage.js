import { StyleSheet, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { FONT_FAMILIES } from '../../utils/theme.js';
import { renderArtwork } from '../../utils/yearbookArtwork.js';
import { PRINT_COLORS } from '../../utils/yearbookThemes.js';
import MediaThumbnail from '../media/MediaThumbnail.js';

/** Draws a page's `elements` as they are printed and trimmed, scaled to `width`. */
export default function BookPage({ elements, pageSize: { bleed, ...size }, width }) {
  const scale = width / (size.width - 2 * bleed);
  const height = (size.height - 2 * bleed) * scale;
  // A transform scales around the centre.
  const position = { left: (width - size.width) / 2, top: (height - size.height) / 2 };

  return (
    <View style={[styles.paper, { width, height }]}>
      <View style={[styles.element, size, position, { transform: [{ scale }] }]}>
        {elements.map((element, index) => (
          <PageElement key={index} element={element} />
        ))}
      </View>
    </View>
  );
}

function PageElement({ element }) {
  const { type, left, top, width, height, color } = element;
  const boxStyle = [styles.element, { left, top, width, height }];
  if (type === 'rectangle') return <View style={[boxStyle, { backgroundColor: color }]} />;
  if (type === 'photo') return <MediaThumbnail item={element.photo} style={boxStyle} />;
  if (type === 'artwork') {
    return (
      <View style={boxStyle}>
        <SvgXml xml={String(renderArtwork(element.month, element.colors))} />
      </View>
    );
  }

  const { text, fontSize, weight, align, letterSpacing, isRotated } = element;
  const font = { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight: height, letterSpacing };
  return (
    <Text
      allowFontScaling={false}
      style={[boxStyle, font, { color, textAlign: align }, isRotated && styles.rotated]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  paper: {
    overflow: 'hidden',
    backgroundColor: PRINT_COLORS.paper,
    boxShadow: '0 1px 4px rgba(0,0,0,0.16)',
  },
  element: { position: 'absolute' },
  rotated: { transform: [{ rotate: '90deg' }] },
});
