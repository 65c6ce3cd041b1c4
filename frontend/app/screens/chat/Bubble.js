import { Image } from 'expo-image';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { authHeaders, mediaUrl } from '../../api';
import { Icon, MessageBubble } from '../../components';
import { t } from '../../locales';
import { formatClock } from '../../locales/format';
import { summaryOf } from './wording';

const FRAMES = {
  bubble: { box: 'mb-1 mt-1.5 h-48 w-52 max-w-full', fit: 'cover' },
  whole: { box: 'h-96', fit: 'contain' },
};

/** A chat picture needs the user's token. The icon under it shows while it loads, or if it is gone. */
export function ChatPicture({ url, frame }) {
  // On the web, a new source object is a new download.
  const source = useMemo(() => ({ uri: mediaUrl(url), headers: authHeaders() }), [url]);
  return (
    <View className={`items-center justify-center overflow-hidden rounded-card bg-tint ${FRAMES[frame].box}`}>
      <Icon name="image" size={32} />
      <Image
        source={source}
        contentFit={FRAMES[frame].fit}
        accessibilityLabel={t('chat.photo')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export const Bubble = memo(function Bubble({ message, mine, senderName, onOpen }) {
  const time = formatClock(message.createdAt);
  return (
    <MessageBubble
      mine={mine}
      picture={message.mediaUrl ? <ChatPicture url={message.mediaUrl} frame="bubble" /> : null}
      text={message.text || message.removed ? summaryOf(message) : null}
      quiet={message.removed}
      caption={time}
      name={`${senderName}: ${summaryOf(message)}, ${time}`}
      onPress={message.removed ? undefined : () => onOpen(message.id)}
    />
  );
});
