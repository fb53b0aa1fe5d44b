import { useState, type ReactNode } from 'react';
import Composer from '@/components/ui/Composer';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import DiscardDialog from '@/components/ui/DiscardDialog';
import PickerPage from '@/components/ui/PickerPage';
import QueryList from '@/components/ui/QueryList';
import { useLocalClock } from '@/hooks/use-local-clock';
import { useReelComments } from '@/hooks/use-reel-comments';
import { MAX_REEL_COMMENT_LENGTH, type ReelComment } from '@/types/reels';
import CommentRow from './CommentRow';
import PostOptions from './PostOptions';

interface CommentsSheetProps {
  reelId: string;
  onClose(): void;
}

export default function CommentsSheet({ reelId, onClose }: CommentsSheetProps): ReactNode {
  const { comments, post, remove } = useReelComments(reelId);
  const clock = useLocalClock();
  const [chosen, setChosen] = useState<ReelComment>();
  const [hasDraft, setHasDraft] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const closeOptions = (): void => setChosen(undefined);
  return (
    <PickerPage asSheet title="Comments" onClose={hasDraft ? () => setLeaving(true) : onClose}>
      <QueryList
        query={comments}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => (
          <CommentRow comment={item} clock={clock} onOptions={() => setChosen(item)} />
        )}
        empty={{ icon: 'comment-outline', title: 'No comments yet', detail: 'Write the first one.' }}
      />
      <Composer
        label="Add a comment"
        maxLength={MAX_REEL_COMMENT_LENGTH}
        onSend={post}
        onDraftChange={setHasDraft}
      />
      {chosen && (
        <PostOptions
          target={{ targetType: 'comment', targetId: chosen.id }}
          author={chosen.author}
          onClose={closeOptions}
          deletion={
            <ConfirmDialog
              destructive
              title="Delete this comment?"
              confirmLabel="Delete"
              onConfirm={() => {
                remove(chosen.id);
                closeOptions();
              }}
              onCancel={closeOptions}
            />
          }
        />
      )}
      {isLeaving && <DiscardDialog what="comment" onDiscard={onClose} onKeep={() => setLeaving(false)} />}
    </PickerPage>
  );
}
