import { LIMITS, REPORT_REASONS, reportInput } from '@cook/rules';
import { useState } from 'react';
import { api } from '../../api';
import { Button, Card, ChipGroup, confirm, Notice, Screen, Text, TextArea, toast } from '../../components';
import { useAction, useAppForm, useLeaveGuard } from '../../forms';
import { t } from '../../locales';

function BlockCard({ userId, onBlocked }) {
  const block = useAction(() => api.post('/blocks', { userId }), { onSuccess: onBlocked });
  async function ask() {
    const question = { title: t('trust.block.ask'), confirmLabel: t('trust.block.yes'), danger: true };
    if (await confirm(question)) block.mutate();
  }
  return (
    <Card icon="blocked" title={t('trust.block.yes')}>
      <Text>{t('trust.block.effect')}</Text>
      <Button variant="danger" label={t('trust.block.action')} busy={block.isPending} onPress={ask} />
    </Card>
  );
}

export function ReportScreen({ navigation, route }) {
  const { kind, id, userId } = route.params;
  const [sent, setSent] = useState(false);
  const form = useAppForm({
    schema: reportInput,
    defaultValues: { kind, id, reason: null, details: '' },
    send: (report) => api.post('/reports', report),
    onSuccess: () => setSent(true),
  });
  useLeaveGuard(form);

  const question = t(`trust.report.why.${kind}`, { defaultValue: t('trust.report.title') });

  function leave() {
    toast(t('trust.block.done'));
    navigation.popToTop();
  }

  return (
    <Screen
      title={t('trust.report.title')}
      footer={
        sent ? (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <Button label={t('trust.report.send')} busy={form.busy} onPress={form.submit} />
        )
      }
    >
      {sent ? (
        <Notice tone="green" icon="check" text={t('trust.report.sent')} />
      ) : (
        <Card icon="report" title={question}>
          <ChipGroup
            name={question}
            options={REPORT_REASONS.map((value) => ({ value, label: t(`trust.report.reasons.${value}`) }))}
            {...form.field('reason')}
          />
          <TextArea label={t('trust.report.details')} limit={LIMITS.reason} {...form.field('details')} />
        </Card>
      )}
      {userId ? <BlockCard userId={userId} onBlocked={leave} /> : null}
    </Screen>
  );
}
