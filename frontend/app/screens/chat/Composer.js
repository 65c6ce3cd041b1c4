import { LIMITS, textLength } from '@cook/rules';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, MessageField, PicturePicker, Text } from '../../components';
import { problemText, t } from '../../locales';
import { useTellTyping } from './presence';
import { useDraft } from './useDraft';

const THUMBNAIL = { width: 56, height: 56, borderRadius: 8 };

export function Composer({ conversationId }) {
  const { text, picture, change, send, isSending } = useDraft(conversationId);
  const tellTyping = useTellTyping(conversationId);
  const [picking, setPicking] = useState(false);
  const tooLong = text.length > LIMITS.message && textLength(text.trim()) > LIMITS.message;

  function type(value) {
    change({ text: value });
    if (value) tellTyping();
  }

  return (
    <>
      {picture ? (
        <View className="flex-row items-center gap-3">
          <Image source={picture.uri} accessibilityLabel="" style={THUMBNAIL} />
          <Text role="status" grow>
            {isSending ? t('chat.sending') : t('chat.photoReady')}
          </Text>
          <IconButton
            icon="x"
            label={t('chat.removePhoto')}
            disabled={isSending}
            onPress={() => change({ picture: null })}
          />
        </View>
      ) : null}
      {tooLong ? (
        <Text variant="small" tone="danger" role="alert">
          {problemText({ code: 'too_long', params: { max: LIMITS.message } })}
        </Text>
      ) : null}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon="image"
          variant="tinted"
          label={t('chat.addPhoto')}
          onPress={() => setPicking(true)}
        />
        <MessageField name={t('chat.message')} value={text} onChange={type} />
        <IconButton
          icon="paper-airplane"
          variant="filled"
          label={t('chat.send')}
          disabled={isSending || tooLong || !(text.trim() || picture)}
          onPress={send}
        />
      </View>
      <PicturePicker
        open={picking}
        onClose={() => setPicking(false)}
        onPick={([file]) => change({ picture: file })}
      />
    </>
  );
}
