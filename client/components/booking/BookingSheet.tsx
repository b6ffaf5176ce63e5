import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Divider } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/RoundButton';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/theme';
import type { Ends } from '@/hooks/useEnds';
import { canDrawMap } from '@/lib/canDrawMap';
import { useHeight } from '@/hooks/useHeight';
import { useOffer } from '@/hooks/useOffer';
import { useAppDispatch } from '@/hooks/useStore';
import { refusalIn } from '@/lib/failure';
import { draftChanged, type End } from '@/store/draft';

import { Backdrop } from './Backdrop';
import { EndsBox } from './EndsBox';
import { JourneyMap } from './JourneyMap';
import { RefusedJourney } from './RefusedJourney';
import { RequestBar } from './RequestBar';
import { RoundTrip } from './RoundTrip';
import { TaxiChoices } from './TaxiChoices';

/** The status with which the API says that a rule forbids the journey. */
const AGAINST_A_RULE = 422;

interface BookingSheetProps {
  ends: Ends;
  onChange: (end: End) => void;
  onTrip: (tripId: string) => void;
  onClose: () => void;
}

function Head({ ends, onChange, onClose }: Omit<BookingSheetProps, 'onTrip'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.head}>
      <RoundButton icon="x" label={t('common.close')} variant="plain" onPress={onClose} />
      <View style={layout.fill}>
        <EndsBox ends={ends} onChange={onChange} />
      </View>
      <View style={styles.upright}>
        <RoundButton
          icon="repeat"
          label={t('booking.swap')}
          variant="plain"
          disabled={!ends.pickup}
          onPress={() => dispatch(draftChanged({ pickup: ends.drop, drop: ends.pickup }))}
        />
      </View>
    </View>
  );
}

/** The route on the map and, over it, everything that makes the fare. */
export function BookingSheet({ ends, onChange, onTrip, onClose }: BookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const offer = useOffer(ends);
  const [height, measure] = useHeight();
  const refusal = refusalIn(offer.error);
  const isRefused = refusal?.status === AGAINST_A_RULE;
  const setPickup = { label: t('home.setPickup'), onPress: () => onChange('pickup') };

  return (
    <>
      {canDrawMap() ? <JourneyMap ends={ends} offer={offer} sheetHeight={height} /> : <Backdrop sheetHeight={height} />}
      <Sheet
        overMap
        // A modal would otherwise stay on top of a screen opened from it.
        visible={useIsFocused()}
        title={t('common.bookRide')}
        onClose={onClose}
        onLayout={measure}
        head={<Head ends={ends} onChange={onChange} onClose={onClose} />}
        footer={
          !isRefused && (
            <>
              {!ends.pickup && ends.here === 'locating' && (
                <Banner icon="navigation" tone="muted" title={t('booking.needsPickup')} action={setPickup} />
              )}
              <RequestBar offer={offer} onTrip={onTrip} />
            </>
          )
        }
      >
        {isRefused ? (
          <RefusedJourney reason={refusal.message} onChange={onChange} />
        ) : (
          <>
            <RoundTrip type={offer.chosen?.type} />
            <Divider />
            <TaxiChoices offer={offer} />
          </>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xxs },
  upright: { transform: [{ rotate: '90deg' }] },
});
