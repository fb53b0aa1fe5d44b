import { collectInvitations } from './parties-api';
import { pushGateway } from './push-gateway';

const START_FORMAT = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
} as const;

/** Shows the invitations that the server has not yet given to this device. */
export async function deliverPartyInvitations(): Promise<void> {
  for (const { id, friend, episode, startsAt } of await collectInvitations()) {
    const start = new Date(startsAt).toLocaleString(undefined, START_FORMAT);
    await pushGateway.deliver({
      id: `party-${id}`,
      title: `Watch party with ${friend.username}`,
      body: `${episode.titleName} E${episode.number}, ${start}`,
      page: '/parties',
      topic: 'parties',
    });
  }
}
