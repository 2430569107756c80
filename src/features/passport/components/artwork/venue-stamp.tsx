import { memo } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { DISPLAY_FONT, useThemeColors } from '@/components/ui/theme';
import type { LocalDate, Sport, Stamp, VenueSummary } from '@/entities';
import { formatLocalDate } from '@/lib/format';

import { fitFontSize, getStampDesign, layoutStampName, STAMP_OUTLINES, truncateText } from './stamp-design';

const CENTER = 60;
const MAX_CITY_LENGTH = 20;
const STAR_PATH = 'M60 19.5l1.1 2.6 2.8.2-2.1 1.9.6 2.7-2.4-1.4-2.4 1.4.6-2.7-2.1-1.9 2.8-.2Z';

function StampText({
  y,
  fontSize,
  color,
  children,
}: {
  y: number;
  fontSize: number;
  color: string;
  children: string;
}) {
  return (
    <SvgText x={CENTER} y={y} fontSize={fontSize} fill={color} fontFamily={DISPLAY_FONT} textAnchor="middle">
      {children}
    </SvgText>
  );
}

function VenueLettering({ venue, color }: { venue: VenueSummary; color: string }) {
  const { lines, fontSize } = layoutStampName(venue.name);
  const city = truncateText(venue.city.toUpperCase(), MAX_CITY_LENGTH);
  const firstBaseline = 58 - ((lines.length - 1) * fontSize * 0.95) / 2 + fontSize * 0.35;
  return (
    <>
      <StampText y={37} fontSize={fitFontSize(city, 70, 10.5)} color={color}>
        {city}
      </StampText>
      {lines.map((line, index) => (
        <StampText key={index} y={firstBaseline + index * fontSize * 0.95} fontSize={fontSize} color={color}>
          {line}
        </StampText>
      ))}
    </>
  );
}

interface StampDrawingProps {
  venue: VenueSummary;
  sport: Sport;
  firstVisitDate: LocalDate | undefined;
  visitCount: number;
  hasPlusSign: boolean;
}

const StampDrawing = memo(function StampDrawing({
  venue,
  sport,
  firstVisitDate,
  visitCount,
  hasPlusSign,
}: StampDrawingProps) {
  const colors = useThemeColors();
  const outline = STAMP_OUTLINES[sport];

  if (!firstVisitDate) {
    const color = colors['paper-muted'];
    return (
      <G transform="translate(6 6) scale(0.9)">
        <Path
          d={outline}
          fill="none"
          stroke={color}
          strokeOpacity={0.55}
          strokeWidth={1.2}
          strokeDasharray="4 4"
        />
        <VenueLettering venue={venue} color={color} />
        {hasPlusSign && (
          <Path d="M55 88h10M60 83v10" stroke={color} strokeWidth={1.5} strokeLinecap="round" />
        )}
      </G>
    );
  }

  const { ink, innerBorder, tiltDegrees, specklePath } = getStampDesign(venue.id);
  const color = colors[ink];
  return (
    <G transform={`rotate(${tiltDegrees} ${CENTER} ${CENTER})`} strokeLinecap="round" strokeLinejoin="round">
      <Path d={outline} fill={color} fillOpacity={0.06} stroke={color} strokeWidth={3} />
      <Path
        d={outline}
        fill="none"
        stroke={color}
        transform="translate(4.8 4.8) scale(0.92)"
        {...innerBorder}
      />
      <Path d={STAR_PATH} fill={color} />
      <VenueLettering venue={venue} color={color} />
      <Path d={specklePath} stroke={colors.paper} strokeWidth={0.8} strokeOpacity={0.75} />
      <Path d="M33 77h54v12H33Z" fill={color} />
      <StampText y={86.6} fontSize={10} color={colors.paper}>
        {formatLocalDate(firstVisitDate).toUpperCase()}
      </StampText>
      <StampText y={99.5} fontSize={9.5} color={color}>
        {visitCount === 1 ? '1 VISIT' : `${visitCount} VISITS`}
      </StampText>
    </G>
  );
});

interface VenueStampProps {
  stamp: Stamp;
  /** Defaults to the sport of the first game at the venue. */
  sport?: Sport;
  /** Marks an unvisited venue as one where a game can be logged. */
  hasPlusSign?: boolean;
}

/** Fills its parent. */
export function VenueStamp({ stamp: { venue, games }, sport, hasPlusSign = false }: VenueStampProps) {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-2 -2 124 124">
      <StampDrawing
        venue={venue}
        sport={sport ?? games[0]?.league.sport ?? 'other'}
        firstVisitDate={games[0]?.date}
        visitCount={games.length}
        hasPlusSign={hasPlusSign}
      />
    </Svg>
  );
}
