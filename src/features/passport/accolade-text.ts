import type { Accolade, ReferenceIndex } from '@/entities';

export function getAccoladeTitle({ type, subjectId }: Accolade, reference: ReferenceIndex): string {
  switch (type) {
    case 'milestone':
      return subjectId === '1' ? 'First game' : `${subjectId} games`;
    case 'league':
      return `Every ${reference.leaguesById.get(subjectId)?.name ?? 'league'} venue`;
    case 'special':
      return 'Special moment';
    case 'venue':
      return 'New venue';
  }
}
