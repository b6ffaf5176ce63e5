import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { draftChanged } from '@/store/draft';
import type { TaxiType } from '@shared/contract/fleet';
import { RULES } from '@shared/rules';

const WAITS = [0, 5, 10, 15, 20, 25, 30, 45, 60, 75, 90, 105, RULES.maxWaitMinutes];

function WaitStepper(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const minutes = useAppSelector((state) => state.draft.waitMinutes);
  const step = (icon: 'minus' | 'plus', label: string, waitMinutes = minutes): ReactElement => (
    <RoundButton
      icon={icon}
      label={label}
      variant="tinted"
      disabled={waitMinutes === minutes}
      onPress={() => dispatch(draftChanged({ waitMinutes }))}
    />
  );
  const shorter = WAITS.findLast((wait) => wait < minutes);
  const longer = WAITS.find((wait) => wait > minutes);

  return (
    <View style={styles.stepper}>
      {step('minus', t('booking.wait.less'), shorter)}
      <Txt variant="strong" centred aria-live="polite" style={styles.minutes}>
        {format.minutes(minutes)}
      </Txt>
      {step('plus', t('booking.wait.more'), longer)}
    </View>
  );
}

/** The round-trip switch and, when it is on, how long the taxi waits before coming back. */
export function RoundTrip({ type }: { type: TaxiType | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => state.draft.roundTrip);
  const rate = type && t('booking.wait.rate', { rate: format.money(type.waitPerMin, type.currency) });

  return (
    <View style={styles.rows}>
      <ToggleRow
        title={t('booking.roundTrip')}
        value={isOn}
        onChange={(roundTrip) => dispatch(draftChanged({ roundTrip }))}
      />
      {isOn && (
        <View style={styles.wait}>
          <Row title={t('booking.wait.title')} hint={rate} trailing={<WaitStepper />} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Rows bring their own padding, and every point saved here is more of the map.
  rows: { marginBottom: -SPACE.sm },
  wait: { marginTop: -SPACE.xxs },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  minutes: { minWidth: 72 },
});
