import { textLength } from '@cook/rules';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '../locales';
import { Button } from './Button';
import { useQuestion } from './confirm';
import { TextArea } from './Input';
import { Overlay } from './Overlay';
import { Text } from './Text';

function Dialog({ title, message, confirmLabel, cancelLabel, danger, reason, answer }) {
  const [text, setText] = useState(reason?.initial ?? '');
  const [tried, setTried] = useState(false);
  const missing = reason && !reason.optional && !text.trim();

  function agree() {
    setTried(true);
    if (!missing) answer(reason ? { reason: text.trim() } : true);
  }

  return (
    // A stray tap outside must not throw away a reason that is being written.
    <Overlay title={title} onClose={() => !text && answer(false)}>
      <View className="max-h-full w-full max-w-sm rounded-result border border-outline bg-card">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-5">
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
          {reason ? (
            <TextArea
              label={reason.label ?? t('common.reason')}
              limit={reason.limit}
              value={text}
              onChange={setText}
              error={tried && missing ? t('common.reasonNeeded') : undefined}
            />
          ) : null}
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            disabled={textLength(text) > reason?.limit}
            onPress={agree}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => answer(false)}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

export function ConfirmHost() {
  const question = useQuestion((state) => state.question);
  return question ? <Dialog key={question.title} {...question} /> : null;
}
