import { ID_TYPES, readIdNumber } from '@cook/rules';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Button, Card, Field, Input, Notice, PicturePicker, Select } from '../../components';
import { t } from '../../locales';

const PREVIEW = { width: '100%', aspectRatio: 2, marginBottom: 4 };

function Preview({ file }) {
  if (file.type === 'application/pdf') return <Notice tone="green" icon="file" text={file.name} />;
  return (
    <Image
      source={file.uri}
      cachePolicy="none"
      contentFit="contain"
      accessibilityLabel={t('trust.id.preview')}
      style={PREVIEW}
    />
  );
}

function FileField({ value: file, onChange, error }) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Field label={t('trust.id.file')} hint={t('trust.id.private')} error={error}>
        {file ? <Preview file={file} /> : null}
        <Button
          variant="secondary"
          icon="upload"
          label={t(file ? 'trust.id.change' : 'trust.id.add')}
          onPress={() => setPicking(true)}
        />
      </Field>
      <PicturePicker
        pdf
        title={t('trust.id.add')}
        open={picking}
        onClose={() => setPicking(false)}
        onPick={([picked]) => onChange(picked)}
      />
    </>
  );
}

export function IdFields({ form }) {
  const { idType, number } = form.values;
  const unusual = idType && readIdNumber(idType, number).unusual;
  return (
    <Card icon="id-badge" title={t('trust.id.card')}>
      <Select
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
      <FileField {...form.field('file')} />
    </Card>
  );
}
