import { ID_TYPES, idForm, readIdNumber } from '@cook/rules';
import { useState } from 'react';
import { api, uploadFile, useApiQuery } from '../../api';
import {
  Button,
  Card,
  ChipGroup,
  Field,
  Input,
  Notice,
  PicturePicker,
  QueryState,
  Screen,
  toast,
} from '../../components';
import { useAppForm, useLeaveGuard } from '../../forms';
import { t } from '../../locales';

const BLANK = { idType: null, number: '', file: null };
const TONES = { none: 'blue', pending: 'amber', verified: 'green', rejected: 'red' };

async function send({ idType, number, file }) {
  const { id } = await uploadFile('id_doc', file);
  return api.post('/me/verification', { idType, last4: readIdNumber(idType, number).last4, docMediaId: id });
}

export function IdUploadScreen() {
  const query = useApiQuery('/me/verification');
  const [picking, setPicking] = useState(false);
  const [again, setAgain] = useState(false);
  const form = useAppForm({
    schema: idForm,
    defaultValues: BLANK,
    send,
    onSuccess() {
      form.reset(BLANK);
      setAgain(false);
      toast(t('trust.id.sent'));
    },
  });
  useLeaveGuard(form);
  const { idType, number, file } = form.values;
  const editing = again || ['none', 'rejected'].includes(query.data?.status);
  const unusual = idType && readIdNumber(idType, number).unusual;

  return (
    <Screen
      title={t('trust.id.title')}
      footer={editing ? <Button label={t('trust.id.send')} busy={form.busy} onPress={form.submit} /> : null}
    >
      <QueryState query={query}>
        {({ status, reason }) => (
          <Notice
            tone={TONES[status]}
            text={t(`trust.id.status.${status}`, { reason })}
            otherAction={editing ? undefined : { label: t('trust.id.again'), onPress: () => setAgain(true) }}
          />
        )}
      </QueryState>
      {editing ? (
        <Card icon="id-badge" title={t('trust.id.card')}>
          <ChipGroup
            label={t('trust.id.type')}
            options={ID_TYPES.map((value) => ({ value, label: t(`trust.id.types.${value}`) }))}
            {...form.field('idType')}
          />
          {idType === 'aadhaar' ? <Notice text={t('trust.id.masked')} /> : null}
          <Input
            label={t('trust.id.number')}
            hint={t(unusual ? 'trust.id.unusual' : 'trust.id.last4')}
            inputMode={idType === 'aadhaar' ? 'numeric' : 'text'}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            {...form.field('number')}
          />
          <Field label={t('trust.id.file')} hint={t('trust.id.private')} error={form.field('file').error}>
            <Button
              variant="secondary"
              icon={file ? 'check' : 'upload'}
              label={t(file ? 'trust.id.change' : 'trust.id.add')}
              onPress={() => setPicking(true)}
            />
          </Field>
        </Card>
      ) : null}
      <PicturePicker
        pdf
        open={picking}
        onClose={() => setPicking(false)}
        onPick={([picked]) => form.set('file', picked)}
      />
    </Screen>
  );
}
