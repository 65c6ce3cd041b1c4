import { Pressable, View } from 'react-native';
import { Avatar, Icon, Text } from '../../../components';
import { t } from '../../../locales';

/** Who is in each column. It is pinned above the rows, so that it stays in sight. */
export function CompareHead({ pros, onOpen }) {
  return (
    <View className="mx-4 mt-1.5 flex-row rounded-t-card bg-tint px-1.5">
      {pros.map((pro) => (
        <Pressable
          key={pro.id}
          role="button"
          aria-label={t('search.compare.open', { name: pro.name })}
          onPress={() => onOpen(pro)}
          className="flex-1 items-center gap-1 px-0.5 py-2.5 active:opacity-70"
        >
          <Avatar onTint name={pro.name} url={pro.avatarUrl} />
          <Text variant="small" tone="strong" bold center numberOfLines={2}>
            {pro.name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

function Cell({ name, cell: { text, note, icon, best } }) {
  const spoken = [text || t('search.compare.notGiven'), note, best && `(${t('search.compare.best')})`];
  return (
    <View
      accessible
      role="cell"
      aria-label={`${name}: ${spoken.filter(Boolean).join(' ')}`}
      className="flex-1 justify-center px-0.5"
    >
      <View className={`items-center rounded-card px-0.5 py-0.5 ${best ? 'bg-tint' : 'bg-card'}`}>
        <View className="max-w-full flex-row items-center gap-1">
          {icon ? <Icon name={icon} size={14} /> : null}
          <Text center bold={best} tone={text ? 'text' : 'muted'}>
            {text || '–'}
          </Text>
        </View>
        {note ? (
          <Text variant="small" tone="text" center>
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function CompareRows({ pros, rows }) {
  return (
    <View
      role="table"
      aria-label={t('search.compare.title')}
      className="-mt-1 overflow-hidden rounded-b-card border-b border-strong bg-card"
    >
      {rows.map(({ name, label, cells }, index) => (
        <View
          key={name}
          role="row"
          testID={`row-${name}`}
          className={`px-1.5 py-1 ${index ? 'border-t border-accent' : ''}`}
        >
          <View role="rowheader" className="px-2">
            <Text variant="small">{label}</Text>
          </View>
          <View className="flex-row">
            {cells.map((cell, column) => (
              <Cell key={pros[column].id} name={pros[column].name} cell={cell} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
