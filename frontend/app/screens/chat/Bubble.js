import { Image } from 'expo-image';
import { memo, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { authHeaders, mediaUrl } from '../../api';
import { Icon, Text } from '../../components';
import { t } from '../../locales';
import { formatClock } from '../../locales/format';
import { summaryOf } from './wording';

const SIDES = {
  mine: { box: 'self-end rounded-br-none bg-fill', text: 'on-fill', time: 'on-fill' },
  theirs: { box: 'self-start rounded-bl-none border-b border-strong bg-card', text: 'strong', time: 'muted' },
};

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
  const side = SIDES[mine ? 'mine' : 'theirs'];
  const time = formatClock(message.createdAt);
  return (
    <Pressable
      role="button"
      aria-label={`${senderName}: ${summaryOf(message)}, ${time}`}
      disabled={message.removed}
      onPress={() => onOpen(message.id)}
      onLongPress={() => onOpen(message.id)}
      className={`min-w-20 max-w-[80%] rounded-result px-3.5 py-2 active:opacity-70 ${side.box}`}
    >
      {message.mediaUrl ? <ChatPicture url={message.mediaUrl} frame="bubble" /> : null}
      {message.text || message.removed ? (
        <Text tone={message.removed ? side.time : side.text}>{summaryOf(message)}</Text>
      ) : null}
      <View className="self-end">
        <Text variant="small" tone={side.time}>
          {time}
        </Text>
      </View>
    </Pressable>
  );
});
