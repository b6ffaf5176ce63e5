import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BRAND, RADIUS, SHADOW, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { BrandFill } from './BrandFill';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

export interface HeroProps {
  title: string;
  subtitle?: string;
  /** An icon or a drawing for the white tile. With it the hero is tall and centred, as on forms; without, short. */
  tile?: IconName | ReactElement;
  onBack?: () => void;
  /** A control at the end of a short hero. */
  trailing?: ReactNode;
}

/** The gradient head of a screen, and the round top of the panel that overlaps it. */
export function Hero({ title, subtitle, tile, onBack, trailing }: HeroProps): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const isTall = tile !== undefined;

  return (
    <BrandFill>
      <View style={[styles.head, isTall ? styles.tall : layout.row]}>
        {onBack && (
          <RoundButton
            icon="arrow-left"
            label={t('common.back')}
            variant="onBrand"
            onPress={onBack}
            style={isTall && styles.corner}
          />
        )}
        {isTall && (
          <View style={[layout.centred, styles.tile, { backgroundColor: colors.onBrand }]}>
            {typeof tile === 'string' ? <Icon name={tile} size={30} color={BRAND.rose} /> : tile}
          </View>
        )}
        <View style={isTall ? styles.tallWords : layout.fill}>
          <Txt variant="headline" ink="onBrand" role="heading" centred={isTall}>
            {title}
          </Txt>
          {subtitle ? (
            <Txt ink="onBrand" centred={isTall}>
              {subtitle}
            </Txt>
          ) : null}
        </View>
        {trailing}
      </View>
      <View style={[styles.panelTop, { backgroundColor: colors.page }]} />
    </BrandFill>
  );
}

const styles = StyleSheet.create({
  head: { padding: SPACE.lg, paddingBottom: SPACE.xl },
  tall: { alignItems: 'center', gap: SPACE.md },
  tallWords: { alignSelf: 'stretch', gap: SPACE.xxs },
  corner: { position: 'absolute', top: SPACE.lg, left: SPACE.lg },
  tile: { width: 72, height: 72, marginTop: SPACE.sm, borderRadius: RADIUS.card, ...SHADOW.floating },
  panelTop: {
    height: RADIUS.sheet,
    // The content below starts inside the curve.
    marginBottom: -SPACE.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
