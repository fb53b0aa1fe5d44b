import { useState, type ReactNode } from 'react';
import OptionSheet from '@/components/ui/OptionSheet';
import type { UnsentMessage } from '@/hooks/use-messages';
import { useMessageActions } from '@/hooks/use-send-message';
import { describeMessage } from '@/rules/chats';
import { formatPosition } from '@/rules/time';
import Bubble from './Bubble';
import BubbleText from './BubbleText';

interface UnsentLineProps {
  unsent: UnsentMessage;
}

export default function UnsentLine({ unsent: { draft, refusal } }: UnsentLineProps): ReactNode {
  const { retry, discard } = useMessageActions(draft.channelId);
  const [isChoosing, setChoosing] = useState(false);
  const isRefused = refusal !== undefined;
  const words = describeMessage({ text: null, state: 'live', ...draft });
  return (
    <Bubble
      isOwn
      isFilled
      isFailure={isRefused}
      note={isRefused ? `Not sent. ${refusal} Tap it for options.` : 'Waiting to send'}
    >
      <BubbleText
        text={draft.type === 'voice' ? `${words}, ${formatPosition(draft.durationSec)}` : words}
        speaker="You"
        tone="onFilled"
        onPress={() => setChoosing(isRefused)}
      />
      {isChoosing && (
        <OptionSheet
          title="This message was not sent"
          onClose={() => setChoosing(false)}
          options={[
            { icon: 'send', label: 'Send again', onPress: () => retry(draft) },
            { icon: 'delete-outline', label: 'Delete', destructive: true, onPress: () => discard(draft) },
          ]}
        />
      )}
    </Bubble>
  );
}
