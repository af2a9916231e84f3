import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';
import { useColors } from '../../context/theme/ThemeContext';
import { FONTS } from '../../context/theme/tokens';
import { DIAGRAM_WIDTH, LABEL_FONT_SIZE, type Diagram, type Shape } from '../../utils/diagrams/shapes';

export function DiagramView({ diagram }: { diagram: Diagram }): ReactNode {
  return (
    <View accessible role="img" aria-label={diagram.description} style={styles.frame}>
      {/* Yoga applies aspectRatio before maxWidth, so on one view the drawing would be too tall on a tablet. */}
      <View style={{ aspectRatio: DIAGRAM_WIDTH / diagram.height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${diagram.height}`}>
          {diagram.shapes.map((shape, index) => (
            <ShapeView key={index} {...shape} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

/** A shape's properties are primitives, so only the shapes that an input changes render again. */
const ShapeView = memo(function ShapeView(shape: Shape): ReactNode {
  const colors = useColors();
  if (shape.kind === 'text') {
    return (
      <Text
        x={shape.x}
        y={shape.y}
        fill={colors[shape.color]}
        fontSize={shape.fontSize ?? LABEL_FONT_SIZE}
        fontFamily={shape.isBold ? FONTS.semiBold : FONTS.regular}
        textAnchor={shape.anchor}
      >
        {shape.text}
      </Text>
    );
  }
  const paint = {
    fill: shape.fill ? colors[shape.fill] : 'none',
    stroke: shape.stroke && colors[shape.stroke],
    strokeWidth: shape.strokeWidth,
    strokeDasharray: shape.isDashed ? '4 3' : undefined,
    opacity: shape.opacity,
  };
  switch (shape.kind) {
    case 'rect':
      return <Rect x={shape.x} y={shape.y} width={shape.width} height={shape.height} rx={shape.radius} {...paint} />;
    case 'line':
      return <Line x1={shape.x1} y1={shape.y1} x2={shape.x2} y2={shape.y2} {...paint} />;
    case 'circle':
      return <Circle cx={shape.x} cy={shape.y} r={shape.radius} {...paint} />;
    case 'path':
      return <Path d={shape.data} {...paint} />;
  }
});

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: 460, alignSelf: 'center' } });
