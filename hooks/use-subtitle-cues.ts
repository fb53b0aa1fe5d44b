import { useQuery } from '@tanstack/react-query';
import { parseCues, type Cue } from '@/rules/cues';
import { fetchSubtitleFile } from '@/services/playback-api';

interface SubtitleCues {
  cues: Cue[];
  hasFailed: boolean;
  retry(): void;
}

export function useSubtitleCues(url: string | undefined): SubtitleCues {
  const { data, isError, refetch } = useQuery({
    queryKey: ['cues', url],
    queryFn: async () => (url === undefined ? [] : parseCues(await fetchSubtitleFile(url))),
    staleTime: Infinity,
    networkMode: 'always',
    retry: 1,
  });
  return { cues: data ?? [], hasFailed: isError, retry: () => void refetch() };
}
