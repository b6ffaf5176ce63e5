import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TaxiArt } from '@/components/art/TaxiArt';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { RADIUS, SPACE, TYPE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { TaxiOption } from '@/hooks/useOffer';
import { usePalette } from '@/hooks/usePalette';
import type { Money } from '@shared/fare';

interface TaxiChoiceProps {
  option: TaxiOption;
  isChosen: boolean;
  isPricing: boolean;
  onPress: () => void;
}

export function TaxiChoice({
  option: { type, estFare, etaMin },
  isChosen,
  isPricing,
  onPress,
}: TaxiChoiceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = usePalette();
  const money = (amount: Money): string => format.money(amount, type.currency);
  const fare = estFare && money(estFare);
  const rates = t('booking.rates', { base: money(type.baseFare), perKm: money(type.perKm) });
  const isNear = typeof etaMin === 'number';
  const eta = isNear ? t('booking.eta', { time: format.minutes(etaMin) }) : etaMin === null && t('booking.noneNear');

  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={[type.name, fare, eta, t('booking.seats', { count: type.seats }), rates].filter(Boolean).join(', ')}
      haptic="select"
      onPress={onPress}
      style={[styles.choice, isChosen && { borderColor: colors.accent, backgroundColor: colors.accentTint }]}
    >
      <TaxiArt taxiTypeId={type.id} size={52} />
      <View style={layout.fill}>
        <View style={[layout.spread, styles.firstLine]}>
          <View style={[layout.row, layout.shrink, styles.name]}>
            <Txt variant="strong" numberOfLines={2} style={layout.shrink}>
              {type.name}
            </Txt>
            <Icon name="user" size={13} ink="muted" />
            <Txt variant="small" ink="muted" style={styles.seats}>
              {type.seats}
            </Txt>
          </View>
          {fare ? (
            <Txt variant="heading">{fare}</Txt>
          ) : (
            isPricing && (
              <View style={styles.unpriced}>
                <Skeleton rows={1} height={TYPE.heading.fontSize} />
              </View>
            )
          )}
        </View>
        <View style={layout.spread}>
          <Txt variant="small" ink="muted" style={layout.shrink}>
            {rates}
          </Txt>
          <Txt variant={isNear ? 'smallStrong' : 'small'} ink={isNear ? 'success' : 'muted'}>
            {eta}
          </Txt>
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xxs,
    paddingRight: SPACE.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  firstLine: { minHeight: TYPE.heading.lineHeight },
  name: { gap: SPACE.xxs },
  seats: { flexShrink: 0 },
  unpriced: { width: 56 },
});
