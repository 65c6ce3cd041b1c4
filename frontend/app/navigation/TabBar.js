import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Icon, steady, Text } from '../components';
import { t, useLanguage } from '../locales';

const useNoBadge = () => 0;

const Tab = steady(function Tab({ tab: { icon, label, useBadge = useNoBadge }, selected, onPress }) {
  useLanguage();
  const count = useBadge();
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={count ? t('common.unread', { label: t(label), count }) : t(label)}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-70"
    >
      <View
        className={`h-8 w-14 items-center justify-center rounded-full ${selected ? 'bg-on-bar' : 'bg-bar'}`}
      >
        <Icon name={icon} size={20} tone={selected ? 'bar' : 'on-bar'} />
        <View className="absolute -top-1 right-1">
          <Badge count={count} />
        </View>
      </View>
      <Text variant="small" tone="on-bar" bold={selected} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t(label)}
      </Text>
    </Pressable>
  );
});

export function TabBar({ tabs, state, navigation }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" className="bg-bar" style={{ paddingBottom: bottom }}>
      <View role="tablist" className="flex-row">
        {tabs.map(({ name, tab }, index) => (
          <Tab
            key={name}
            tab={tab}
            selected={index === state.index}
            onPress={() => navigation.navigate(name, state.routes[index].params)}
          />
        ))}
      </View>
    </View>
  );
}
