/** Every page of a signed-in staff account: its address, and text that shows once its content has loaded. */
export function memberScreens(life): Record<string, [path: string, shows: string]> {
  const { title, character, chat, clan, article, reel, now, FRIEND, SHOW, WORDS } = life;
  const release = `titleId=${title.id}&titleName=Show&episodes=3&audio=sub&standing=on&airsAt=${now}`;
  const plain = {
    '/': 'A second season',
    '/alerts': SHOW,
    '/blocked': 'blocked_member',
    '/browse': 'Iron Comet',
    '/characters': 'Rin O’Hara',
    '/chats': 'It did',
    '/clan/new': 'Choose a title',
    '/clans': 'Rewatch Society',
    '/downloads': 'No downloads',
    '/friends': FRIEND,
    '/history': SHOW,
    '/library': SHOW,
    '/news': 'A second season',
    '/parties': `With ${FRIEND}`,
    '/parties/new': 'Choose a friend',
    '/recommended': 'Iron Comet',
    '/reel/mine': WORDS,
    '/reel/new': 'Start with an episode',
    '/reels': WORDS,
    '/schedule': 'Out now',
    '/settings': 'Report queue',
    '/staff/news': 'A second season',
    '/staff/reports': WORDS,
    '/staff/schedule': 'Which title?',
    '/staff/suspended': 'suspended_member',
    '/statuses': WORDS,
  };
  return {
    ...Object.fromEntries(Object.entries(plain).map(([path, shows]) => [path, [path, shows]])),
    '/cast/[id]': [`/cast/${title.id}`, 'Rin O’Hara'],
    '/characters/[id]': [`/characters/${character.id}`, WORDS],
    '/chat/[id]': [`/chat/${chat.id}`, WORDS],
    '/clan/[id]': [`/clan/${clan.id}`, WORDS],
    '/clan/members': [`/clan/members?id=${clan.id}`, FRIEND],
    '/news/[id]': [`/news/${article.id}`, WORDS],
    '/reel/[id]': [`/reel/${reel.id}`, WORDS],
    '/staff/article': [`/staff/article?id=${article.id}`, SHOW],
    '/staff/release': [`/staff/release?${release}`, 'shows as a delay'],
    '/title/[id]': [`/title/${title.id}`, WORDS],
    '/trailer/[id]': [`/trailer/${title.id}`, `Trailer: ${SHOW}`],
    '/+not-found': ['/nowhere', 'There is no such page'],
  };
}
