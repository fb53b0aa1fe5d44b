import type { ReactNode } from 'react';
import DownloadButton from '@/components/downloads/DownloadButton';
import { useTitleDetail } from '@/hooks/use-catalogue';

interface ReleaseDownloadProps {
  titleId: string;
  episodeId: string;
}

/** A download keeps the title's and the episode's details, which a schedule row does not carry. */
export default function ReleaseDownload({ titleId, episodeId }: ReleaseDownloadProps): ReactNode {
  const title = useTitleDetail(titleId).data;
  const episode = title?.episodes.find((one) => one.id === episodeId);
  return title && episode ? <DownloadButton title={title} episode={episode} /> : null;
}
