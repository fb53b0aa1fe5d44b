import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import ReportSheet from '@/components/safety/ReportSheet';
import Button from '@/components/ui/Button';
import QueryView from '@/components/ui/QueryView';
import Spinner from '@/components/ui/Spinner';
import StateMessage from '@/components/ui/StateMessage';
import { LIST_END_SPACE, SPACE } from '@/constants/metrics';
import { useLocalClock } from '@/hooks/use-local-clock';
import { useConversation, type UnsentMessage } from '@/hooks/use-messages';
import { usePlayerState } from '@/store/player-store';
import type { Chat, Message } from '@/types/chats';
import MessageLine from './MessageLine';
import { sentAt } from './sent-at';
import UnsentLine from './UnsentLine';

interface MessageListProps {
  chat: Chat;
}

export default function MessageList({ chat }: MessageListProps): ReactNode {
  const { lines, history } = useConversation(chat);
  const clock = useLocalClock();
  const hasMiniPlayer = usePlayerState(({ request, isMini }) => request !== undefined && isMini);
  const [reportedId, setReportedId] = useState<string>();
  const list = useRef<FlatList<Message | UnsentMessage>>(null);

  // Sending brings the newest end into view; a message from the friend does not interrupt reading.
  const newest = lines?.[0];
  const justWrittenId = newest && 'draft' in newest ? newest.draft.clientId : undefined;
  useEffect(() => void (justWrittenId && list.current?.scrollToOffset({ offset: 0 })), [justWrittenId]);

  const fetchOlder = (): void => void (history.hasNextPage && !history.isFetching && history.fetchNextPage());
  const olderToCome = history.isFetchNextPageError ? (
    <Button kind="plain" label="Load older messages" onPress={fetchOlder} />
  ) : (
    <Spinner />
  );
  return (
    <>
      <QueryView query={{ ...history, data: lines }}>
        {(data) =>
          data.length === 0 ? (
            <StateMessage
              icon="chat-outline"
              title="No messages"
              detail={chat.canSend ? `Say hello to ${chat.member.username}.` : undefined}
            />
          ) : (
            // FlashList 2 cannot be inverted, and older pages have to arrive without moving what is in view.
            <FlatList
              ref={list}
              inverted
              data={data}
              initialNumToRender={20}
              keyExtractor={(line) => ('draft' in line ? line.draft.clientId : line.id)}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, hasMiniPlayer && styles.aboveMiniPlayer]}
              onEndReachedThreshold={1}
              onEndReached={fetchOlder}
              ListFooterComponent={history.hasNextPage && !history.isPaused ? olderToCome : null}
              renderItem={({ item }) =>
                'draft' in item ? (
                  <UnsentLine unsent={item} />
                ) : (
                  <MessageLine
                    message={item}
                    friend={chat.member}
                    time={sentAt(clock, item.createdAt)}
                    onReport={setReportedId}
                  />
                )
              }
            />
          )
        }
      </QueryView>
      {reportedId && (
        <ReportSheet
          target={{ targetType: 'message', targetId: reportedId }}
          onClose={() => setReportedId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACE.sm },
  // The list is upside down, so its top is at the foot of the screen.
  aboveMiniPlayer: { paddingTop: LIST_END_SPACE },
});
