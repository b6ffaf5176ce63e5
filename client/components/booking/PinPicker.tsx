import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TaxiMap } from '@/components/map/TaxiMap';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Panel } from '@/components/ui/Panel';
import { RoundButton } from '@/components/ui/RoundButton';
import { Txt } from '@/components/ui/Txt';
import { ZOOM } from '@/constants/mapZoom';
import { SIZE, SPACE } from '@/constants/theme';
import { useAddress } from '@/hooks/useAddress';
import type { Ends } from '@/hooks/useEnds';
import { useHeight } from '@/hooks/useHeight';
import { usePin } from '@/hooks/usePin';
import { useAppSelector } from '@/hooks/useStore';
import type { End } from '@/store/draft';
import { selectWhereabouts } from '@/store/whereabouts';
import type { Place } from '@shared/contract/fields';

import { CentrePin } from './CentrePin';
import { PinAddress } from './PinAddress';

interface PinPickerProps {
  end: End;
  ends: Ends;
  onChoose: (place: Place) => void;
  onBack: () => void;
}

/** Sets one end of the journey by dragging the map under a pin. */
export function PinPicker({ end, ends, onChoose, onBack }: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { here, centre } = useAppSelector(selectWhereabouts);
  const pin = usePin(ends[end] ?? ends.pickup ?? centre);
  const address = useAddress(pin.point);
  const { place, walk } = address;
  const [panelHeight, measurePanel] = useHeight();
  const covered = { top: insets.top, bottom: panelHeight };

  return (
    <View style={layout.fill}>
      <TaxiMap
        camera={pin.aim && panelHeight > 0 ? { centre: pin.aim, zoom: ZOOM.doorstep } : null}
        covered={covered}
        me={here}
        walk={walk?.line}
        onPan={pin.lift}
        onSettle={pin.settle}
      />
      <CentrePin end={end} isLifted={!pin.point} covered={covered} />
      <RoundButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={onBack}
        style={[styles.back, { top: insets.top + SPACE.sm }]}
      />
      <Panel onLayout={measurePanel} style={[styles.panel, { paddingBottom: insets.bottom + SPACE.md }]}>
        {here && (
          <RoundButton
            icon="crosshair"
            label={t('booking.here')}
            onPress={() => pin.moveTo(here)}
            style={styles.recentre}
          />
        )}
        <Txt variant="title" role="heading">
          {t(`booking.pin.title.${end}`)}
        </Txt>
        <Txt variant="small" ink="muted">
          {t('booking.pin.drag')}
        </Txt>
        <View aria-live="polite" style={styles.address}>
          <PinAddress address={address} />
        </View>
        <Button label={t(`booking.pin.confirm.${end}`)} disabled={!place} onPress={() => place && onChoose(place)} />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  back: { position: 'absolute', left: SPACE.lg },
  panel: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: SPACE.lg },
  recentre: { position: 'absolute', right: SPACE.lg, top: -SIZE.target - SPACE.md },
  // Room for three lines, so that the map does not shift under the pin as addresses come and go.
  address: { minHeight: 88, justifyContent: 'center' },
});
