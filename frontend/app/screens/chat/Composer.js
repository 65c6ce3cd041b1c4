import { LIMITS, textLength } from '@cook/rules';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { IconButton, PicturePicker, Text } from '../../components';
import { problemText, t } from '../../locales';
import { FONTS, useTheme } from '../../theme';
import { useTellTyping } from './presence';
import { useDraft } from './useDraft';

const THUMBNAIL = { width: 56, height: 56, borderRadius: 8 };
const FIELD = {
  minHeight: 44,
  maxHeight: 120,
  paddingVertical: 10,
  paddingHorizontal: 16,
  fontSize: 16,
  fontFamily: FONTS.body,
  // A phone's field grows with its text. A browser's has to be told to.
  ...Platform.select({ web: { fieldSizing: 'content', outlineWidth: 0, outlineStyle: 'solid' } }),
};

export function Composer({ conversationId }) {
  const { colors } = useTheme();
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
        <View className="flex-1 overflow-hidden rounded-[23px] border border-outline bg-card">
          <TextInput
            multiline
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            placeholderTextColor={colors.muted}
            maxFontSizeMultiplier={1.5}
            value={text}
            onChangeText={type}
            style={[FIELD, { color: colors.strong }]}
          />
        </View>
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
