import { memo } from 'react';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { DISPLAY_FONT, THEME_COLORS } from '@/components/ui/theme';
import type { AccoladeType } from '@/entities';

import { fitFontSize, truncateText } from './stamp-design';

/** Emblems are opaque, so they keep their colours in dark mode. */
const colors = THEME_COLORS.light;

const EMBLEM_SHAPES = {
  milestone: (
    <>
      <Path d="M25 52L17 77l11-4 7 7 6-23ZM55 52l8 25-11-4-7 7-6-23Z" fill={colors['ink-red']} />
      <Circle cx={40} cy={35} r={30} fill={colors.gold} />
      <Circle cx={40} cy={35} r={26} fill={colors['cover-start']} />
      <Circle
        cx={40}
        cy={35}
        r={22.3}
        fill="none"
        stroke={colors.gold}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeDasharray="0.1 3.9"
      />
    </>
  ),
  league: (
    <>
      <Path d="M40 3l29 9v27c0 19-12 31-29 39C23 70 11 58 11 39V12Z" fill={colors.gold} />
      <Path d="M40 7.5L65 15v24c0 16.5-10 27-25 34.5C25 66 15 55.5 15 39V15Z" fill={colors['ink-blue']} />
      <Path
        d="M32 55l6 6 11-11"
        fill="none"
        stroke={colors.gold}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  ),
  special: (
    <>
      <Path
        d="M7 16h66v16a7 7 0 0 0 0 14v16H7V46a7 7 0 0 0 0-14Z"
        fill={colors['ink-purple']}
        stroke={colors.gold}
        strokeWidth={3.5}
        strokeLinejoin="round"
        transform="rotate(-8 40 39)"
      />
      <Path
        d="M40 24l4.3 9.6 10.4 1.1-7.8 7 2.2 10.3-9.1-5.3-9.1 5.3 2.2-10.3-7.8-7 10.4-1.1Z"
        fill={colors.gold}
        transform="rotate(-8 40 39)"
      />
    </>
  ),
  venue: (
    <>
      <Path d="M16 11h50v56H16Z" fill={colors['ink-green']} transform="rotate(13 40 40)" />
      <Path
        d="M14 9h52v58H14Z"
        fill={colors['ink-red']}
        stroke={colors.gold}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="0.1 5.4"
      />
      <Path
        d="M20 15h40v46H20ZM27 52q3.25-4 6.5 0t6.5 0 6.5 0 6.5 0"
        fill="none"
        stroke={colors.gold}
        strokeWidth={1.3}
      />
    </>
  ),
};

export const AccoladeEmblem = memo(function AccoladeEmblem({
  type,
  label,
  size,
}: {
  type: AccoladeType;
  label: string;
  size: number;
}) {
  const text = truncateText(label.toUpperCase(), 5);
  const fontSize = fitFontSize(text, 34, 28);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 80 80">
      {EMBLEM_SHAPES[type]}
      {type !== 'special' && (
        <SvgText
          x={40}
          y={35 + fontSize * 0.35}
          fontSize={fontSize}
          fontFamily={DISPLAY_FONT}
          fill={colors.gold}
          textAnchor="middle"
        >
          {text}
        </SvgText>
      )}
    </Svg>
  );
});
