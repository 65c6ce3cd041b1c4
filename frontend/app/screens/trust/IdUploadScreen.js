import { idForm, readIdNumber } from '@cook/rules';
import { useState } from 'react';
import { api, queryClient, queryKey, uploadFile, useApiQuery } from '../../api';
import { Button, Card, EmptyState, Notice, QueryState, Screen, Tag, toast } from '../../components';
import { useAppForm, useLeaveGuard } from '../../forms';
import { t } from '../../locales';
import { IdFields } from './IdFields';
import { idText } from './idText';

const BLANK = { idType: null, number: '', file: null };
const STATUSES = {
  none: { tone: 'blue', icon: 'info', needsId: true },
  rejected: { tone: 'red', icon: 'unverified', needsId: true },
  pending: { tone: 'amber', icon: 'clock' },
  verified: { tone: 'green', icon: 'verified' },
};

async function send({ idType, number, file }) {
  const { id } = await uploadFile('id_doc', file);
  return api.post('/me/verification', { idType, last4: readIdNumber(idType, number).last4, docMediaId: id });
}

/** How the check stands: in a line above the form, or else in full. */
function Standing({ verification, editing, onSendAnother }) {
  const { status, reason } = verification;
  const { tone, icon } = STATUSES[status];
  if (editing) return <Notice tone={tone} icon={icon} text={t(`trust.id.advice.${status}`, { reason })} />;
  return (
    <Card>
      <EmptyState icon={icon} title={t(`trust.id.${status}.title`)} message={t(`trust.id.${status}.message`)}>
        <Tag bold tone={tone} label={idText(verification)} />
      </EmptyState>
      <Button variant="secondary" label={t('trust.id.again')} onPress={onSendAnother} />
    </Card>
  );
}

export function IdUploadScreen() {
  const query = useApiQuery('/me/verification');
  const [again, setAgain] = useState(false);
  const form = useAppForm({
    schema: idForm,
    defaultValues: BLANK,
    send,
    onSuccess(verification) {
      queryClient.setQueryData(queryKey('/me/verification'), verification);
      form.reset(BLANK);
      setAgain(false);
      toast(t('trust.id.sent'));
    },
  });
  useLeaveGuard(form);
  const editing = again || STATUSES[query.data?.status]?.needsId;

  return (
    <Screen
      title={t('trust.id.title')}
      footer={editing ? <Button label={t('trust.id.send')} busy={form.busy} onPress={form.submit} /> : null}
    >
      <QueryState query={query}>
        {(verification) => (
          <Standing verification={verification} editing={editing} onSendAnother={() => setAgain(true)} />
        )}
      </QueryState>
      {editing ? <IdFields form={form} /> : null}
    </Screen>
  );
}
