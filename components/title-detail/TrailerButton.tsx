import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import Button from '@/components/ui/Button';
import { showError } from '@/hooks/notices';
import { closePlayer } from '@/store/player-store';
import { isOwnTrailer } from '@/types/catalogue';

interface TrailerButtonProps {
  titleId: string;
  url: string;
}

export default function TrailerButton({ titleId, url }: TrailerButtonProps): ReactNode {
  const playsHere = isOwnTrailer(url);
  function watch(): void {
    if (!playsHere) return void Linking.openURL(url).catch(showError);
    // The mini-player would talk over it. Closing saves its position.
    closePlayer();
    router.push(`/trailer/${titleId}`);
  }
  return (
    <Button
      kind="tonal"
      icon={playsHere ? 'movie-open-play-outline' : 'open-in-new'}
      label="Watch the trailer"
      onPress={watch}
    />
  );
}
