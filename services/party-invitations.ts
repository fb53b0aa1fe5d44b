import { collectInvitations } from './parties-api';
import { pushGateway } from './push-gateway';
import { showEachOnce } from './show-once';

const START_FORMAT = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
} as const;

export const deliverPartyInvitations = showEachOnce({
  storageName: 'shown-invitations',
  collect: collectInvitations,
  show({ id, friend, episode, startsAt }) {
    const start = new Date(startsAt).toLocaleString(undefined, START_FORMAT);
    return pushGateway.deliver({
      id: `party-${id}`,
      title: `Watch party with ${friend.username}`,
      body: `${episode.titleName} E${episode.number}, ${start}`,
      page: '/parties',
      topic: 'parties',
    });
  },
});
