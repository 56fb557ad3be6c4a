import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import type { Material } from '@/lib/catalog/types';
import type { Drawing, Shape } from '@/lib/drawing/shapes';
import type { DrawingBackground } from '@/lib/theme/types';
import { FONT_FAMILIES } from '@/lib/theme/typography';
import { useTheme } from '@/providers/ThemeProvider';

interface DrawingViewProps {
  drawing: Drawing;
  background: DrawingBackground;
  /** Colours the balusters. */
  material?: Material;
  /** Without one the drawing is decorative, and hidden from screen readers. */
  accessibilityLabel?: string;
}

function renderShape(shape: Shape, color: string, key: number) {
  switch (shape.kind) {
    case 'fill':
      return <Path key={key} d={shape.path} fill={color} />;
    case 'stroke':
      return <Path key={key} d={shape.path} fill="none" stroke={color} strokeWidth={shape.width} />;
    case 'text':
      return (
        <SvgText
          key={key}
          transform={`translate(${shape.x} ${shape.y}) rotate(${shape.rotationDeg})`}
          fill={color}
          fontFamily={FONT_FAMILIES.condensedSemiBold}
          fontSize={shape.size}
          textAnchor="middle"
        >
          {shape.text}
        </SvgText>
      );
  }
}

export const DrawingView = memo(function DrawingView({
  drawing,
  background,
  material = 'wood',
  accessibilityLabel,
}: DrawingViewProps) {
  const { palette, materials } = useTheme().drawing[background];
  const colors = { ...palette, baluster: materials[material] };
  const isDecorative = accessibilityLabel === undefined;

  return (
    <View
      role="img"
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      aria-label={accessibilityLabel}
    >
      <Svg width={drawing.width} height={drawing.height}>
        {drawing.shapes.map((shape, index) => renderShape(shape, colors[shape.paint], index))}
      </Svg>
    </View>
  );
});
