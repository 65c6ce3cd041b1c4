import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../api/useOnline';
import { AboveKeyboard, FormScrollView } from '../device/keyboard';
import { t } from '../locales';
import { FieldScroller } from './fieldErrors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

function Header({ title, subtitle, actions, onBack }) {
  return (
    <View className={`min-h-14 flex-row items-center gap-1 pr-2 pt-1 ${onBack ? 'pl-1' : 'pl-4'}`}>
      {onBack ? <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} /> : null}
      <View className="flex-1">
        <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? <Text variant="small">{subtitle}</Text> : subtitle}
      </View>
      {actions}
    </View>
  );
}

function OfflineBanner() {
  if (useOnline()) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-grey px-4 py-1">
      <Icon name="cloud-offline" size={14} tone="on-grey" />
      <Text variant="small" tone="on-grey">
        {t('common.offlineBanner')}
      </Text>
    </View>
  );
}

function ScrollingBody({ children }) {
  const scroll = useRef(null);
  const content = useRef(null);
  return (
    <FormScrollView ref={scroll} style={{ flex: 1 }} contentContainerStyle={{ flexGrow: 1 }}>
      <View ref={content} collapsable={false} className="grow gap-3 px-4 pb-4 pt-1">
        <FieldScroller value={{ scroll, content }}>{children}</FieldScroller>
      </View>
    </FormScrollView>
  );
}

/**
 * The frame of every screen. Its children scroll in a padded column, unless `scroll` is false, as for
 * a list. `header` is pinned under the title and `footer` at the bottom, above the keyboard.
 */
export function Screen({ title, subtitle, actions, onBack, header, footer, scroll = true, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = navigation.getState().type === 'tab';
  const goBack = !isTab && navigation.canGoBack() ? () => navigation.goBack() : undefined;
  // On a tab, the tab bar already clears the home bar.
  const bottom = isTab ? 0 : insets.bottom;

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <AboveKeyboard>
        <OfflineBanner />
        {title ? (
          <Header title={title} subtitle={subtitle} actions={actions} onBack={onBack ?? goBack} />
        ) : null}
        {header}
        {scroll ? <ScrollingBody>{children}</ScrollingBody> : <View className="flex-1">{children}</View>}
        {footer ? <View className="gap-2 border-t border-accent bg-card px-4 py-3">{footer}</View> : null}
      </AboveKeyboard>
      <View className={footer ? 'bg-card' : 'bg-page'} style={{ height: bottom }} />
    </View>
  );
}
