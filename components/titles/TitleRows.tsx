import { router } from 'expo-router';
import type { ReactNode } from 'react';
import ImageRow from '@/components/ui/ImageRow';
import SectionHeading from '@/components/ui/SectionHeading';
import type { TitleSummary } from '@/types/titles';

interface TitleRowsProps {
  heading: string;
  titles: TitleSummary[];
}

/** A few titles at the foot of a page, each leading to Title Detail. */
export default function TitleRows({ heading, titles }: TitleRowsProps): ReactNode {
  if (titles.length === 0) return null;
  return (
    <>
      <SectionHeading title={heading} />
      {titles.map(({ id, name, coverUrl, genres }) => (
        <ImageRow
          key={id}
          imageUrl={coverUrl}
          title={name}
          detail={genres.join(' · ') || undefined}
          onPress={() => router.push(`/title/${id}`)}
        />
      ))}
    </>
  );
}
