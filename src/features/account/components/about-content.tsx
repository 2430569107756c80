import { BrandMark, CoverBackground, INDEPENDENCE_STATEMENT } from '@/components/commons/brand';
import { ScrollBody } from '@/components/ui/scrolling';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCatalogue } from '@/context/catalogue-context';
import { isDefined } from '@/entities';
import { version } from '@/lib/version.json';

export function AboutContent() {
  const { manifest } = useCatalogue();
  const dataNotices = [manifest.notice, ...manifest.credits].filter(isDefined);
  return (
    <ScrollBody>
      <CoverBackground className="items-center gap-1 rounded-lg p-5">
        <BrandMark size={56} />
        <Text variant="title" tone="gold" className="pt-1 uppercase tracking-[2px]">
          Grandstamp
        </Text>
        <Text variant="caption" tone="on-cover">
          Version {version}
        </Text>
      </CoverBackground>
      <Section title="Independent">
        <Text>{INDEPENDENCE_STATEMENT}</Text>
      </Section>
      <Section title="What the Photo Finder reads">
        <Text>
          Only the date and location of your photos, and only on this phone. To check a photo taken near a
          venue, the app downloads that venue’s schedule for the whole year. A photo is uploaded only when you
          attach it to a log, with its location removed.
        </Text>
      </Section>
      {dataNotices.length > 0 && (
        <Section title="Game data">
          {dataNotices.map((notice) => (
            <Text key={notice}>{notice}</Text>
          ))}
        </Section>
      )}
    </ScrollBody>
  );
}
