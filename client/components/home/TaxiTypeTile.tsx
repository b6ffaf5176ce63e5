import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TaxiArt } from '@/components/art/TaxiArt';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/hooks/usePalette';
import type { TaxiType } from '@shared/contract/fleet';

interface TaxiTypeTileProps {
  type: TaxiType;
  /** Null with no taxi near, undefined while that is unknown. */
  etaMin: number | null | undefined;
  /** Undefined where a press books the type instead of filtering the map. */
  isChosen: boolean | undefined;
  onPress: () => void;
}

export function TaxiTypeTile({ type, etaMin, isChosen, onPress }: TaxiTypeTileProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = usePalette();
  const eta = etaMin === null ? t('home.noneNear') : etaMin !== undefined && format.minutes(etaMin);
  const rate = t('home.perKm', { rate: format.money(type.perKm, type.currency) });

  return (
    <Tappable
      aria-label={[type.name, eta, rate].filter(Boolean).join(', ')}
      aria-pressed={isChosen}
      accessibilityState={{ selected: isChosen }}
      haptic="select"
      onPress={onPress}
      style={[
        styles.tile,
        isChosen ? { borderColor: colors.accent, backgroundColor: colors.accentTint } : { borderColor: colors.border },
      ]}
    >
      <View style={styles.picture}>
        <TaxiArt taxiTypeId={type.id} size={52} />
        {isChosen && <Icon name="check" size={16} ink="accent" />}
      </View>
      <Txt variant="strong" numberOfLines={2}>
        {type.name}
      </Txt>
      <Txt variant="smallStrong" ink={typeof etaMin === 'number' ? 'accent' : 'muted'}>
        {eta || '–'}
      </Txt>
      <Txt variant="small" ink="muted">
        {rate}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 90,
    maxWidth: 220,
    justifyContent: 'flex-start',
    padding: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  picture: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', height: 32 },
});
