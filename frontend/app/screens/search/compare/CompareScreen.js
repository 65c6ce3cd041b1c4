import { CATEGORY_IDS, field, LIMITS } from '@cook/rules';
import { useApiQuery } from '../../../api';
import { EmptyState, hasData, Notice, QueryState, Screen } from '../../../components';
import { t, term } from '../../../locales';
import { goTo } from '../../../navigation/goTo';
import { titleOf } from '../../jobs/title';
import { toParams } from '../filters';
import { CompareActions } from './CompareActions';
import { CompareHead, CompareRows } from './CompareTable';
import { compareRows } from './rows';
import { useNeed } from './useNeed';

const readIds = (ids) => (field.setOf(field.id).safeParse(ids).data ?? []).slice(0, LIMITS.compare);

const sharedCategory = (pros) => CATEGORY_IDS.find((id) => pros.every((pro) => pro.categories.includes(id)));

function Comparison({ pros, missing, need: wanted }) {
  const need = { ...wanted, category: wanted.category ?? sharedCategory(pros) };
  const { category, guestCount } = need;
  const open = ({ id }) => goTo('ProDetail', toParams({ ...need.filters, id, category, guestCount }));

  return (
    <Screen
      title={t('search.compare.title')}
      subtitle={need.job ? titleOf(need.job) : category && term('category', category)}
      header={<CompareHead pros={pros} onOpen={open} />}
      footer={<CompareActions pros={pros} need={need} />}
    >
      <CompareRows pros={pros} rows={compareRows(pros, need)} />
      {missing > 0 ? <Notice text={t('search.compare.missing', { count: missing })} /> : null}
    </Screen>
  );
}

/** Its params are `ids`, and either a `jobId` or the filters of the search that they came from. */
export function CompareScreen({ route: { params = {} } }) {
  const ids = readIds(params.ids);
  const { need, jobQuery } = useNeed(params, ids);
  const query = useApiQuery(
    '/pros',
    { ids: ids.join(','), ...need?.origin },
    { enabled: Boolean(need) && ids.length > 0 },
  );

  const pros = hasData(query) ? query.data.items : [];
  if (need && pros.length > 0)
    return <Comparison pros={pros} missing={ids.length - pros.length} need={need} />;

  const nobody = (
    <EmptyState
      icon="columns"
      title={t('search.compare.nobody')}
      action={{ label: t('search.findCook'), onPress: () => goTo('Search') }}
    />
  );
  return (
    <Screen title={t('search.compare.title')}>
      {ids.length > 0 ? <QueryState query={need ? query : jobQuery}>{() => nobody}</QueryState> : nobody}
    </Screen>
  );
}
