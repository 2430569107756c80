import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const TONE_CLASSES = {
  strong: 'text-strong',
  body: 'text-body',
  muted: 'text-muted',
  link: 'text-link',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  gold: 'text-gold',
  'on-primary': 'text-on-primary',
  'on-cover': 'text-on-cover',
  'paper-muted': 'text-paper-muted',
};

export type Tone = keyof typeof TONE_CLASSES;

const VARIANTS = {
  display: { className: 'font-display text-[34px] leading-[40px]', tone: 'strong', maxScale: 1.3 },
  title: { className: 'font-display text-[24px] leading-[28px]', tone: 'strong', maxScale: 1.5 },
  emphasis: { className: 'font-strong text-[15px] leading-[21px]', tone: 'strong', maxScale: 2 },
  body: { className: 'font-regular text-[15px] leading-[22px]', tone: 'body', maxScale: 2 },
  label: { className: 'font-strong text-[13px] leading-[18px]', tone: 'body', maxScale: 2 },
  caption: { className: 'font-regular text-[13px] leading-[18px]', tone: 'muted', maxScale: 2 },
  overline: {
    className: 'font-strong text-[11px] uppercase leading-[16px] tracking-[0.5px]',
    tone: 'muted',
    maxScale: 1.5,
  },
} satisfies Record<string, { className: string; tone: Tone; maxScale: number }>;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, className = '', ...props }: TextProps) {
  const style = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={style.maxScale}
      className={`min-w-0 ${style.className} ${TONE_CLASSES[tone ?? style.tone]} ${className}`}
      {...props}
    />
  );
}
