import { useState, type ReactNode } from 'react';
import MemberMenu, { type MenuAction } from '@/components/friends/MemberMenu';
import PostCard from '@/components/friends/PostCard';
import QueryList from '@/components/ui/QueryList';
import { useUserId } from '@/hooks/use-account';
import { useClanChange, useClanPosts } from '@/hooks/use-clans';
import { moderates } from '@/rules/clans';
import type { Clan, ClanPost } from '@/types/clans';
import ClanSummary from './ClanSummary';
import PostComposer from './PostComposer';
import PostPicture from './PostPicture';

interface ClanFeedProps {
  clan: Clan;
}

export default function ClanFeed({ clan }: ClanFeedProps): ReactNode {
  const userId = useUserId();
  const posts = useClanPosts(clan.id);
  const { mutate } = useClanChange(clan.id);
  const [chosen, setChosen] = useState<ClanPost>();

  function actionsFor({ id, author }: ClanPost): MenuAction[] {
    if (author.id !== userId && !moderates(clan.role)) return [];
    const warning = {
      title: 'Remove this post?',
      detail: 'It is removed for everyone.',
      confirmLabel: 'Remove',
    };
    return [
      {
        label: 'Remove post',
        icon: 'delete-outline',
        warning,
        onPress: () => mutate({ action: 'removePost', postId: id }),
      },
    ];
  }
  return (
    <>
      {/* At the top, beside the newest post and clear of the mini-player. */}
      <PostComposer clanId={clan.id} />
      <QueryList
        query={posts}
        keyExtractor={(post) => post.id}
        ListHeaderComponent={<ClanSummary clan={clan} />}
        empty={{ icon: 'forum-outline', title: 'No posts yet', detail: 'Write the first one above.' }}
        renderItem={({ item }) => (
          <PostCard post={item} kind="post" onMenu={() => setChosen(item)}>
            {item.mediaUrl !== null && (
              <PostPicture key={item.id} url={item.mediaUrl} authorName={item.author.username} />
            )}
          </PostCard>
        )}
      />
      {chosen && (
        <MemberMenu
          member={chosen.author}
          content={{ targetType: 'clanPost', targetId: chosen.id }}
          actions={actionsFor(chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
