import { useState } from 'react';
import { View } from 'react-native';

export const players = [];

/** Follows expo-video's VideoPlayer: a source is ready only after `replaceAsync`, which `statusChange` reports. */
function createPlayer() {
  const listeners = new Set<[string, (event: object) => void]>();
  const player = {
    status: 'idle',
    currentTime: 0,
    playing: false,
    source: null,
    availableSubtitleTracks: [],
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    addListener(name, listener) {
      const entry: [string, (event: object) => void] = [name, listener];
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    async replaceAsync(source) {
      Object.assign(player, { source, currentTime: 0, status: 'readyToPlay' });
      player.emit('statusChange', { status: player.status });
    },
    emit(event: string, payload: object) {
      for (const [name, listener] of [...listeners]) if (name === event) listener(payload);
    },
  };
  players.push(player);
  return player;
}

export const useVideoPlayer = () => useState(createPlayer)[0];
export const VideoView = (props) => <View testID="video" {...props} />;
