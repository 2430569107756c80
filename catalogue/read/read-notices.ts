import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { collapseWhitespace, normalizeText } from '@/entities';

function readSectionParagraphs(markdown: string, heading: string): string[] {
  const sections = markdown.split(/^#+ /m).map((section) => section.split(/\r?\n/));
  const [, ...lines] = sections.find(([title = '']) => normalizeText(title) === normalizeText(heading)) ?? [];
  return lines
    .map((line) => line.replace(/^>\s?/, '').trim())
    .join('\n')
    .split(/\n{2,}/)
    .map(collapseWhitespace)
    .filter(Boolean);
}

/** Reads the user-facing sections of the optional SOURCES.md in `directory`. */
export function readNotices(directory: string): { credits: string[]; notice?: string } {
  const file = path.join(directory, 'SOURCES.md');
  const markdown = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return {
    credits: readSectionParagraphs(markdown, 'Credit notices'),
    notice: readSectionParagraphs(markdown, 'Notice to fans').join(' ') || undefined,
  };
}
