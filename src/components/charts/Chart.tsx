import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { fonts } from '@/theme/tokens';

import { type Drawing, LABEL_FONT_SIZE } from './drawing';

interface ChartProps {
  /** The text equivalent. Omit it only when adjacent text states the same values. */
  description?: string;
  layOut(width: number): Drawing;
  style?: StyleProp<ViewStyle>;
}

/** Draws a geometry at the width that the layout gives it. */
export function Chart({ description, layOut, style }: ChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { height, paths, labels } = layOut(width);
  return (
    <View
      accessible={!!description}
      role="img"
      aria-label={description}
      aria-hidden={!description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[{ height }, style]}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {paths.map(({ data, fill, stroke, ...pathProps }, index) => (
            <Path
              key={index}
              d={data}
              fill={fill ? colors[fill] : 'none'}
              stroke={stroke && colors[stroke]}
              strokeLinejoin="round"
              {...pathProps}
            />
          ))}
          {labels.map(({ text, x, y, anchor }, index) => (
            <SvgText
              key={index}
              x={x}
              y={y}
              textAnchor={anchor}
              fill={colors.muted}
              fontFamily={fonts.medium}
              fontSize={LABEL_FONT_SIZE}
            >
              {text}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
}
