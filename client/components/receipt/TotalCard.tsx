import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BRAND, RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import type { Entry } from '@/lib/receipt/fareWords';
import type { Standing } from '@/lib/receipt/receipt';

import { BrandFill } from '../ui/BrandFill';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Txt } from '../ui/Txt';

const ICONS: Record<Standing, IconName> = {
  paid: 'check-circle',
  cash_collected: 'check-circle',
  feeSettled: 'check-circle',
  free: 'check-circle',
  cashDue: 'clock',
  pending: 'clock',
  feeOwed: 'clock',
  failed: 'x-circle',
};

interface TotalCardProps extends Entry {
  standing?: Standing;
  busy?: boolean;
}

export function TotalCard({ label, value, standing, busy }: TotalCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  return (
    <BrandFill style={[layout.wrap, styles.card]} testID="total">
      <View accessible style={layout.shrink}>
        <Txt variant="label" ink="onBrand">
          {label}
        </Txt>
        <Txt variant="display" ink="onBrand">
          {value}
        </Txt>
      </View>
      {busy && <ActivityIndicator color={colors.onBrand} aria-label={t('common.loading')} />}
      {standing && (
        <View aria-live="polite" style={[layout.row, styles.badge]}>
          <Icon name={ICONS[standing]} size={15} ink="onBrand" />
          <Txt variant="smallStrong" ink="onBrand" style={layout.shrink}>
            {t(`payment.receipt.standing.${standing}`)}
          </Txt>
        </View>
      )}
    </BrandFill>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', padding: SPACE.lg, borderRadius: RADIUS.card },
  badge: {
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: BRAND.veil,
  },
});
