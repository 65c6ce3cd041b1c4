import { field } from '@cook/rules';
import { useEffect } from 'react';
import { View } from 'react-native';
import { api, queryClient, queryKey, useMe } from '../../../api';
import { usePro } from '../../../api/pros';
import {
  Button,
  Card,
  EmptyState,
  hasData,
  IconButton,
  NoData,
  QueryState,
  Row,
  Screen,
} from '../../../components';
import { useAction } from '../../../forms';
import { t } from '../../../locales';
import { goTo } from '../../../navigation/goTo';
import { CallButton } from '../../chat/CallButton';
import { changeFilters, originOf, readFilters, toParams } from '../filters';
import { recentlyViewed } from '../recent';
import { About } from './About';
import { Gallery } from './Gallery';
import { Reviews } from './Reviews';
import { ScheduleGrid } from './ScheduleGrid';
import { Summary } from './Summary';

function FavouriteButton({ pro }) {
  const save = useAction(
    (keep) => api[keep ? 'put' : 'delete'](`/favourites/${pro.id}`, keep ? {} : undefined),
    {
      onSuccess: (_reply, favourite) =>
        queryClient.setQueriesData(
          { queryKey: queryKey(`/pros/${pro.id}`) },
          (known) => known && { ...known, favourite },
        ),
    },
  );
  const kept = save.isPending ? save.variables : pro.favourite;
  return (
    <IconButton
      icon={kept ? 'heart-fill' : 'heart'}
      label={kept ? t('search.favourites.remove') : t('search.favourites.add')}
      onPress={() => save.isPending || save.mutate(!kept)}
    />
  );
}

function Actions({ pro, need }) {
  return (
    <View className="flex-row gap-2">
      <Button
        size="small"
        variant="secondary"
        icon="comment"
        label={t('search.pro.chat')}
        onPress={() => goTo('Conversation', { userId: pro.id })}
      />
      <CallButton size="small" userId={pro.id} canCall={pro.canCall} />
      <Button
        grow
        size="small"
        label={t('search.pro.invite')}
        onPress={() => goTo('Invite', toParams({ ...need, proId: pro.id }))}
      />
    </View>
  );
}

function Details({ pro, need, role }) {
  const hiring = role === 'hirer';

  useEffect(() => {
    if (hiring) recentlyViewed.add(pro.id);
  }, [hiring, pro.id]);

  return (
    <>
      <Gallery pro={pro} />
      <About pro={pro} />
      <ScheduleGrid availability={pro.availability} />
      {hiring ? (
        <Card flush>
          <Row
            icon="paper-airplane"
            title={t('search.pro.offer')}
            subtitle={t('search.pro.offerHint')}
            onPress={() => goTo('Offer', toParams({ ...need, proId: pro.id }))}
          />
        </Card>
      ) : null}
      <Reviews pro={pro} canReport={role !== 'moderator'} />
    </>
  );
}

/** The summary and the actions need only the search's card, so they show before the profile arrives. */
function Profile({ query, need }) {
  const { data: pro, isPlaceholderData: onlyCard } = query;
  const me = useMe();
  const hiring = me.role === 'hirer';
  const canReport = me.id !== pro.id && me.role !== 'moderator';

  const actions = (
    <>
      {hiring && !onlyCard ? <FavouriteButton pro={pro} /> : null}
      {canReport ? (
        <IconButton
          icon="report"
          label={t('search.pro.report')}
          onPress={() => goTo('Report', { kind: 'user', id: pro.id, userId: pro.id })}
        />
      ) : null}
    </>
  );

  return (
    <Screen title={pro.name} actions={actions} footer={hiring ? <Actions pro={pro} need={need} /> : null}>
      <Summary pro={pro} need={need} />
      {onlyCard ? <NoData query={query} /> : <Details pro={pro} need={need} role={me.role} />}
    </Screen>
  );
}

/** Paused, blocked, suspended and deleted profiles all read the same, so the reason stays private. */
function Gone() {
  const hiring = useMe().role === 'hirer';
  useEffect(() => {
    // The list that led here was out of date.
    queryClient.invalidateQueries({ queryKey: queryKey('/search') });
  }, []);
  const action = hiring ? { label: t('search.findCook'), onPress: () => goTo('Search') } : undefined;
  return <EmptyState icon="person" title={t('search.pro.gone')} action={action} />;
}

/** Its params are the professional's `id`, and the filters of the search that the hirer came from. */
export function ProDetailScreen({ route: { params } }) {
  const id = field.id.safeParse(params.id).data;
  const filters = readFilters(params);
  const query = usePro(id, { venue: originOf(filters), home: useMe().location });

  if (hasData(query)) {
    const need = query.data.categories.includes(filters.category)
      ? filters
      : changeFilters(filters, { category: null });
    return <Profile query={query} need={need} />;
  }
  return (
    <Screen title={t('search.pro.title')}>
      {!id || query.error?.status === 404 ? <Gone /> : <QueryState query={query} />}
    </Screen>
  );
}
