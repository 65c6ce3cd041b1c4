import { memo } from 'react';
import { Text as NativeText } from 'react-native';

const VARIANTS = {
  display: { size: 'text-[34px] leading-[48px]', heavy: true, tone: 'strong' },
  title: { size: 'text-[22px] leading-[32px]', heavy: true, tone: 'strong' },
  heading: { size: 'text-[16px] leading-[24px]', heavy: true, tone: 'text' },
  lead: { size: 'text-[16px] leading-[24px]', tone: 'text' },
  label: { size: 'text-[14px] leading-[21px]', heavy: true, tone: 'strong' },
  body: { size: 'text-[14px] leading-[21px]', tone: 'text' },
  small: { size: 'text-[12px] leading-[18px]', tone: 'muted' },
};

const TONES = {
  text: 'text-text',
  strong: 'text-strong',
  muted: 'text-muted',
  danger: 'text-danger',
  'on-fill': 'text-on-fill',
  'on-bar': 'text-on-bar',
  'on-danger': 'text-on-danger',
  'on-amber': 'text-on-amber',
  'on-blue': 'text-on-blue',
  'on-red': 'text-on-red',
  'on-grey': 'text-on-grey',
};

/** `grow` takes the free width of a row. Text always gives way in a row, so long names wrap. */
export const Text = memo(function Text({ variant = 'body', tone, bold, center, grow, underline, ...props }) {
  const look = VARIANTS[variant];
  const classes = [
    look.size,
    TONES[tone ?? look.tone],
    (bold ?? look.heavy) ? 'font-heavy' : 'font-body',
    grow ? 'flex-1' : 'shrink',
    center && 'text-center',
    underline && 'underline',
  ];
  return <NativeText maxFontSizeMultiplier={1.8} {...props} className={classes.filter(Boolean).join(' ')} />;
});
