import { View } from 'react-native';
import { usePagedQuery } from '../../../api';
import { Button, Card, IconButton, QueryState, Stars, Text } from '../../../components';
import { t } from '../../../locales';
import { formatDate } from '../../../locales/format';
import { goTo } from '../../../navigation/goTo';

function Review({ review, divider, canReport }) {
  const author = review.former ? t('common.formerUser') : review.authorName;
  return (
    <View testID="review" className={divider ? 'border-t border-accent pt-3' : ''}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Text variant="label">{author}</Text>
          <Text variant="small">{formatDate(review.createdAt)}</Text>
        </View>
        <Stars value={review.stars} />
        {canReport ? (
          <View className="-mr-2.5">
            <IconButton
              icon="report"
              label={t('search.pro.reportReview', { name: author })}
              onPress={() => goTo('Report', { kind: 'review', id: review.id })}
            />
          </View>
        ) : null}
      </View>
      {review.text ? <Text>{review.text}</Text> : null}
    </View>
  );
}

export function Reviews({ pro, canReport }) {
  const query = usePagedQuery(`/pros/${pro.id}/reviews`);
  return (
    <Card icon="star" title={t('search.pro.reviews')}>
      <QueryState compact query={query} empty={<Text tone="muted">{t('search.pro.noReviews')}</Text>}>
        {({ items }) =>
          items.map((review, index) => (
            <Review key={review.id} review={review} divider={index > 0} canReport={canReport} />
          ))
        }
      </QueryState>
      {query.hasNextPage ? (
        <Button
          size="small"
          variant="secondary"
          label={query.isFetchNextPageError ? t('common.retry') : t('search.pro.moreReviews')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      ) : null}
    </Card>
  );
}
