import { report } from '../reportable-posts';
import { only, staffOnly, THE_PAIR, type AccessCases, type Deliveries, type Input } from './case';
import { chatting } from './chats';
import { addMember, type Scene } from './scene';

async function messageOf(scene: Scene) {
  const { params, ownerSees } = await chatting(scene);
  return { target: { targetType: 'message', targetId: params.messageId }, ownerSees };
}

async function reported(scene: Scene) {
  const { target, ownerSees } = await messageOf(scene);
  const { id } = await report(scene.owner, target);
  return { params: { id, messageId: target.targetId }, ownerSees };
}

async function suspended({ server, moderator }: Scene): Promise<Input> {
  const { id } = await addMember(server);
  const complaint = await report(moderator, { targetType: 'user', targetId: id });
  await moderator.post(`/staff/reports/${complaint.id}`, { action: 'suspend' });
  return { params: { id }, trace: id };
}

export const safetyCases: AccessCases = {
  // A block does not stop either from reporting what was said before it.
  'POST /reports': {
    given: async (scene) => ({ body: { ...(await messageOf(scene)).target, reason: 'spam' } }),
    statuses: only([...THE_PAIR, 'blocked', 'blocker']),
  },
  'GET /staff/reports': { given: reported, statuses: staffOnly(), shownTo: ['staff'] },
  'POST /staff/reports/:id': {
    given: async (scene) => ({ ...(await reported(scene)), body: { action: 'remove' } }),
    statuses: staffOnly(),
    changedBy: ['staff'],
  },
  'GET /staff/suspensions': { given: suspended, statuses: staffOnly(), shownTo: ['staff'] },
  'DELETE /staff/suspensions/:id': { given: suspended, statuses: staffOnly(204) },
};

export const safetyDeliveries: Deliveries = {
  // It holds only the id of what has gone, which either side may have kept on a device.
  'content:removed': {
    async given(scene) {
      const { id, messageId } = (await reported(scene)).params;
      const cause = () => scene.moderator.post(`/staff/reports/${id}`, { action: 'remove' });
      return { cause, trace: messageId };
    },
    heardBy: [...THE_PAIR, 'blocked', 'blocker'],
  },
  'reports:changed': {
    given: async ({ owner, friend }) => ({
      cause: () => report(owner, { targetType: 'user', targetId: friend.id }),
      trace: '{}',
    }),
    heardBy: ['staff'],
  },
};
