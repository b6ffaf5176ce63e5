import type { TFunction } from 'i18next';

import { i18n, localeFor } from '@/i18n';
import type { Money } from '@shared/fare';

export interface Format {
  money(amount: Money, currency: string): string;
  km(distanceKm: number): string;
  minutes(minutes: number): string;
  number(value: number, decimals: number): string;
  time(iso: string): string;
  dateTime(iso: string): string;
}

const formats = new Map<string, Format>();

function createFormat(locale: string, t: TFunction): Format {
  // Making an Intl formatter costs far more than using one.
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const number = (value: number, decimals: number, currency?: string): string => {
    const key = `${decimals}${currency}`;
    const format =
      numberFormats.get(key) ??
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
        ...(currency && { style: 'currency', currency }),
      });
    numberFormats.set(key, format);
    return format.format(value);
  };
  const time = new Intl.DateTimeFormat(locale, { timeStyle: 'short' });
  const dateTime = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeStyle: 'short' });

  return {
    money: (amount, currency) => number(Number(amount), 2, currency),
    km: (distanceKm) => t('common.km', { value: number(distanceKm, 2) }),
    minutes: (minutes) => t('common.minutes', { value: number(minutes, 0) }),
    number,
    time: (iso) => time.format(new Date(iso)),
    dateTime: (iso) => dateTime.format(new Date(iso)),
  };
}

export function formatFor(language: string): Format {
  const format = formats.get(language) ?? createFormat(localeFor(language), i18n.getFixedT(language));
  formats.set(language, format);
  return format;
}

/** Such as 1:05. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A place's label reads "main part, what tells it apart". */
export function splitLabel(label: string): { title: string; hint: string } {
  const [title = '', ...rest] = label.split(', ');
  return { title, hint: rest.join(', ') };
}
