import { canEditReview, daysAfter, LIMITS, REVIEW_EDIT_DAYS, reviewInput } from '@cook/rules';
import { api, useApiQuery } from '../../api';
import {
  Button,
  Card,
  confirm,
  EmptyState,
  Notice,
  Screen,
  Stars,
  StarsInput,
  Text,
  TextArea,
  toast,
} from '../../components';
import { useAction, useAppForm, useLeaveGuard } from '../../forms';
import { t } from '../../locales';
import { formatDate } from '../../locales/format';
import { LoadedScreen } from '../jobs/LoadedScreen';
import { question } from '../jobs/MoveButton';
import { nameOf } from '../jobs/parts';
import { Terms } from './Terms';

const pathOf = (hire) => `/hires/${hire.id}/review`;

const isWritable = ({ canReview, review, pro }) =>
  canReview || Boolean(review && !pro.former && canEditReview(review, Date.now()));

function whyNoReview({ status, pro }) {
  if (pro.former) return t('hires.former');
  return t(status === 'completed' ? 'errors.already_reviewed' : 'errors.review_too_early');
}

function Subject({ hire }) {
  return (
    <Card variant="result" title={nameOf(hire.pro)}>
      <Terms deal={hire} person={hire.pro} />
    </Card>
  );
}

function DeleteButton({ deleting }) {
  async function press() {
    if (await confirm(question('hires.review.delete', {}, { danger: true }))) deleting.mutate();
  }
  return (
    <Button
      variant="dangerLink"
      label={t('hires.review.delete.action')}
      busy={deleting.isPending}
      onPress={press}
    />
  );
}

function ReviewForm({ hire, deleting, onDone }) {
  const { review } = hire;
  const form = useAppForm({
    schema: reviewInput,
    defaultValues: { stars: review?.stars ?? null, text: review?.text ?? '' },
    send: (input) => (review ? api.put : api.post)(pathOf(hire), input),
    onSuccess: () => {
      toast(t('hires.review.done'));
      onDone();
    },
  });
  useLeaveGuard({ ...form, unsaved: form.unsaved && !deleting.isPending });

  const { stars } = form.values;
  const editNote = review
    ? t('hires.review.editUntil', {
        date: formatDate(daysAfter(review.createdAt, REVIEW_EDIT_DAYS).toISOString()),
      })
    : t('hires.review.editFor', { days: REVIEW_EDIT_DAYS });

  return (
    <Screen
      title={t('hires.review.title')}
      footer={
        <Button
          label={t(review ? 'common.save' : 'hires.review.send')}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Subject hire={hire} />
      <Card>
        <StarsInput label={t('hires.review.stars')} {...form.field('stars')} />
        {stars ? (
          <Text variant="label" center>
            {t(`hires.review.meaning.${stars}`)}
          </Text>
        ) : null}
        <TextArea
          label={t('hires.review.text')}
          placeholder={t('hires.review.example')}
          hint={editNote}
          limit={LIMITS.review}
          {...form.field('text')}
        />
      </Card>
      {review ? <DeleteButton deleting={deleting} /> : null}
    </Screen>
  );
}

function Review({ hire, onDone }) {
  const { review } = hire;
  const deleting = useAction(() => api.delete(pathOf(hire)), {
    onSuccess: () => {
      toast(t('hires.review.delete.done'));
      onDone();
    },
  });
  if (isWritable(hire)) return <ReviewForm hire={hire} deleting={deleting} onDone={onDone} />;

  return (
    <Screen title={t('hires.review.title')}>
      <Subject hire={hire} />
      {review ? (
        <>
          <Card>
            <Stars value={review.stars} />
            {review.text ? <Text>{review.text}</Text> : null}
          </Card>
          <Notice
            text={hire.pro.former ? t('hires.former') : t('errors.review_locked', { days: REVIEW_EDIT_DAYS })}
          />
          <DeleteButton deleting={deleting} />
        </>
      ) : (
        <EmptyState icon="star" title={whyNoReview(hire)} />
      )}
    </Screen>
  );
}

export function ReviewScreen({ route, navigation }) {
  const hire = useApiQuery(`/hires/${route.params.id}`);
  return (
    <LoadedScreen fresh title={t('hires.review.title')} query={hire}>
      {(loaded) => <Review hire={loaded} onDone={() => navigation.popTo('Hires')} />}
    </LoadedScreen>
  );
}
