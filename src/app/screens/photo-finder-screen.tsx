import { PhotoFinder } from '@/features/photo-finder';

import { useLinks } from '../navigation/use-links';
import { StackFrame } from '../screen-frame';

export function PhotoFinderScreen() {
  const { openLog, openManualEntry } = useLinks();
  return (
    <StackFrame title="Photo Finder" subtitle="Your photos stay on this phone">
      <PhotoFinder onOpenLog={openLog} onEnterManually={openManualEntry} />
    </StackFrame>
  );
}
