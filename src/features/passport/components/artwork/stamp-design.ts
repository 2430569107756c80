import type { ColorName } from '@/components/ui/theme';
import { hashText, type Sport } from '@/entities';

/** Outlines in a 120 x 120 view box: home plate, ball, football, rink, hexagon and octagon. */
export const STAMP_OUTLINES: Record<Sport, string> = {
  baseball: 'M12 12H108Q111 12 111 15V91L60 117L9 91V15Q9 12 12 12Z',
  basketball: 'M60 4A56 56 0 1 0 60 116A56 56 0 1 0 60 4Z',
  football: 'M0 60C14 26 34 10 60 10S106 26 120 60C106 94 86 110 60 110S14 94 0 60Z',
  hockey: 'M33 12H87A27 27 0 0 1 114 39V81A27 27 0 0 1 87 108H33A27 27 0 0 1 6 81V39A27 27 0 0 1 33 12Z',
  soccer: 'M60 3L112 29V91L60 117L8 91V29Z',
  other: 'M35 7H85L113 35V85L85 113H35L7 85V35Z',
};

const INKS: ColorName[] = ['ink-red', 'ink-blue', 'ink-green', 'ink-purple', 'ink-rust'];
const INNER_BORDERS = [
  { strokeWidth: 1 },
  { strokeWidth: 1.3, strokeDasharray: '5 3.5' },
  { strokeWidth: 2, strokeDasharray: '0.1 4.5' },
];
const MAX_TILT_DEGREES = 8;
const SPECKLE_COUNT = 70;
/** The mean advance of Barlow Condensed Bold capitals, in em. */
const GLYPH_WIDTH_EM = 0.47;
const MAX_NAME_LINE_LENGTH = 17;

/** Returns the appearance of a venue's stamp. It depends on `venueId` only. */
export function getStampDesign(venueId: string) {
  let state = hashText(venueId) % 2 ** 32;
  function nextFraction(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }
  const nextCoordinate = (min: number, max: number) => (min + nextFraction() * (max - min)).toFixed(1);

  return {
    ink: INKS[Math.floor(nextFraction() * INKS.length)] ?? 'ink-red',
    innerBorder: INNER_BORDERS[Math.floor(nextFraction() * INNER_BORDERS.length)],
    tiltDegrees: Number(nextCoordinate(-MAX_TILT_DEGREES, MAX_TILT_DEGREES)),
    /** Short strokes in the paper's colour, which imitate uneven ink. */
    specklePath: Array.from(
      { length: SPECKLE_COUNT },
      () =>
        `M${nextCoordinate(4, 116)} ${nextCoordinate(4, 116)}l${nextCoordinate(-2, 2)} ${nextCoordinate(-1, 1)}`,
    ).join(''),
  };
}

export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length > maxLength
    ? `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trim()}…`
    : text;
}

function estimateWidthEm(text: string): number {
  return Array.from(text).reduce((width, character) => {
    if (character > '\u2e7f') return width + 1;
    if (character > '\u024f') return width + 0.7;
    return width + ('MW'.includes(character) ? 0.6 : GLYPH_WIDTH_EM);
  }, 0);
}

export function fitFontSize(text: string, maxWidth: number, maxFontSize: number): number {
  return Math.min(maxFontSize, maxWidth / estimateWidthEm(text));
}

function wrapWords(words: string[], maxLineLength: number): string[] {
  const lines: string[] = [];
  for (const word of words) {
    const joined = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && joined.length <= maxLineLength) lines[lines.length - 1] = joined;
    else lines.push(word);
  }
  return lines;
}

/** Wraps a venue name into at most three lines, at the largest font size that fits the stamp. */
export function layoutStampName(name: string): { lines: string[]; fontSize: number } {
  const words = name.toUpperCase().split(' ');
  const layouts = [8, 11, 14, MAX_NAME_LINE_LENGTH].map((maxLineLength) => {
    const [first = '', second = '', ...rest] = wrapWords(words, maxLineLength);
    const fullLines = [first, second, rest.join(' ')].filter(Boolean);
    const lines = fullLines.map((line) => truncateText(line, MAX_NAME_LINE_LENGTH));
    const getFontSize = (candidates: string[]) =>
      Math.min(...candidates.map((line) => fitFontSize(line, 84, Math.min(24, 36 / lines.length))));
    return { lines, fontSize: getFontSize(lines), untruncatedFontSize: getFontSize(fullLines) };
  });
  return layouts.reduce((best, layout) =>
    layout.untruncatedFontSize > best.untruncatedFontSize ? layout : best,
  );
}
