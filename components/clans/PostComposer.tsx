import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Composer from '@/components/ui/Composer';
import IconButton from '@/components/ui/IconButton';
import { GUTTER, RADIUS, SPACE } from '@/constants/metrics';
import { usePostDraft } from '@/hooks/use-clans';
import { MAX_POST_LENGTH } from '@/types/clans';

interface PostComposerProps {
  clanId: string;
}

export default function PostComposer({ clanId }: PostComposerProps): ReactNode {
  const { pictureUri, choosePicture, dropPicture, send } = usePostDraft(clanId);
  return (
    <View>
      <Composer
        label="Write a post"
        draftName="post"
        sendLabel="Post"
        maxLength={MAX_POST_LENGTH}
        canSendEmpty={pictureUri !== undefined}
        onSend={send}
        leading={
          <IconButton icon="image-outline" label="Add a picture" tone="accent" onPress={choosePicture} />
        }
      />
      {pictureUri !== undefined && (
        <View style={styles.attachment}>
          <Image source={pictureUri} accessible accessibilityLabel="Chosen picture" style={styles.preview} />
          <IconButton icon="close" label="Remove the picture" tone="muted" onPress={dropPicture} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingBottom: SPACE.sm,
  },
  preview: { width: 64, height: 64, borderRadius: RADIUS.control },
});
