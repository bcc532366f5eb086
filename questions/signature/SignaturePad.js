import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { tempFiles } from '../../device/tempFiles';
import { colors } from '../../theme';
import { fromBase64 } from '../../utils/base64';

// Strokes are kept in the sheet's own units, so turning the phone only scales them.
const SHEET = { width: 600, height: 400 };
// These end up in the file, so they do not follow the theme.
const PAPER = 'white';
const PEN = { stroke: 'black', strokeWidth: 4, strokeLinecap: 'round', strokeLinejoin: 'round' };

/** A sheet to draw on, as large as fits. A stroke is SVG path text. Its ref has `toFile`. */
export default function SignaturePad({ label, strokes, setStrokes, ref }) {
  const drawing = useRef(null);
  const origin = useRef(null);
  const [scale, setScale] = useState(0);

  useImperativeHandle(ref, () => ({
    async toFile() {
      const png = await new Promise((resolve) => drawing.current.toDataURL(resolve));
      const mime = 'image/png';
      return { uri: await tempFiles.create([fromBase64(png)], mime), mime };
    },
  }));

  const fit = ({ nativeEvent: { layout } }) =>
    setScale(Math.min(layout.width / SHEET.width, layout.height / SHEET.height, 1));

  const pointOf = ({ pageX, pageY }) =>
    [pageX - origin.current.x, pageY - origin.current.y].map((at) => (at / scale).toFixed(1));

  function startStroke({ nativeEvent: touch }) {
    // Once a finger leaves the sheet, Android measures locationX from whatever lies under it.
    origin.current = { x: touch.pageX - touch.locationX, y: touch.pageY - touch.locationY };
    const dot = `M${pointOf(touch)}l0.1,0`;
    setStrokes((drawn) => [...drawn, dot]);
  }

  function extendStroke({ nativeEvent: touch }) {
    const line = `L${pointOf(touch)}`;
    setStrokes((drawn) => drawn.map((path, at) => (at === drawn.length - 1 ? path + line : path)));
  }

  return (
    <View onLayout={fit} style={styles.room}>
      <View
        accessible
        role="img"
        aria-label={label}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startStroke}
        onResponderMove={extendStroke}
        style={styles.sheet}
      >
        <Svg
          ref={drawing}
          width={SHEET.width * scale}
          height={SHEET.height * scale}
          viewBox={`0 0 ${SHEET.width} ${SHEET.height}`}
        >
          <Rect {...SHEET} fill={PAPER} />
          {strokes.map((path, at) => (
            <Path key={at} d={path} fill="none" {...PEN} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheet: {
    pointerEvents: 'box-only',
    touchAction: 'none',
    userSelect: 'none',
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.outline,
  },
});
