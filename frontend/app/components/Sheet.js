import { View } from 'react-native';
import { t } from '../locales';
import { FieldScroller } from './fieldErrors';
import { IconButton } from './IconButton';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

/** A bottom sheet with a title, scrolling content and a pinned `footer`. Its content exists only while open. */
export function Sheet({ open, onClose, title, footer, children }) {
  if (!open) return null;

  const header = (
    <View className="flex-row items-center bg-card pl-4 pr-2">
      <Text variant="title" role="heading" aria-level={2} grow>
        {title}
      </Text>
      <IconButton icon="x" label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <SheetFrame
      title={title}
      onClose={onClose}
      header={header}
      footer={
        footer ? <View className="gap-2 border-t border-accent bg-card px-4 py-3">{footer}</View> : null
      }
    >
      <View className="gap-3 px-4 pb-4 pt-1">
        <FieldScroller value={null}>{children}</FieldScroller>
      </View>
    </SheetFrame>
  );
}
