import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useOnline } from '../api/useOnline';
import { Icon } from './Icon';
import { Text } from './Text';
import { hideToast, useToast } from './toast';
import { TopLayer } from './TopLayer';

const SHOWN_FOR_MS = 5000;

const TONES = {
  plain: { box: 'bg-fill', text: 'on-fill', icon: 'check-circle' },
  danger: { box: 'bg-danger', text: 'on-danger', icon: 'alert' },
};

function Toast({ text, icon, tone = 'plain', onPress }) {
  const look = TONES[tone];
  const classes = `min-h-12 flex-row items-center gap-3 rounded-card border-b border-strong px-4 py-2 ${look.box}`;
  const content = (
    <>
      <Icon name={icon ?? look.icon} size={18} tone={look.text} />
      <Text tone={look.text} numberOfLines={4} grow>
        {text}
      </Text>
    </>
  );

  if (!onPress) return <View className={classes}>{content}</View>;

  function open() {
    hideToast();
    onPress();
  }
  return (
    <Pressable role="button" onPress={open} className={`${classes} active:opacity-70`}>
      {content}
      <Icon name="chevron-right" tone={look.text} />
    </Pressable>
  );
}

export function ToastHost() {
  const shown = useToast((state) => state.shown);
  // Offline, a banner pushes the title down.
  const belowTitle = useOnline() ? 'mt-16' : 'mt-[88px]';

  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(hideToast, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <TopLayer>
      {/* It clears the title and Back. One that leads nowhere lets taps through to what is under it. */}
      <View
        role="alert"
        className={`w-full max-w-column px-4 ${belowTitle}`}
        style={{ pointerEvents: shown.onPress ? 'auto' : 'none' }}
      >
        <Toast {...shown} />
      </View>
    </TopLayer>
  );
}
