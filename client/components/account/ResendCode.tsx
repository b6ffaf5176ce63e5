import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ColorHex, CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import { SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { useRequestCode } from '@/hooks/useSignInCode';
import { useIsOnline } from '@/hooks/useStore';
import { formatCountdown } from '@/lib/format';
import { RULES } from '@shared/rules';

import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Txt } from '../ui/Txt';

export function ResendCode({ phone, resendAt }: { phone: string; resendAt: number | null }): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  const isOnline = useIsOnline();
  const secondsLeft = useSecondsUntil(resendAt);
  const { request, busy, failure } = useRequestCode();

  if (secondsLeft === 0) {
    return (
      <>
        <Button
          label={t('account.code.resend')}
          icon="refresh-cw"
          variant="secondary"
          onPress={() => request(phone)}
          busy={busy}
          disabled={!isOnline}
        />
        <FailureBanner error={failure} />
      </>
    );
  }
  return (
    <View role="timer" style={[layout.row, layout.centred, styles.timer]}>
      {/* Redrawn from the deadline each second: left to play, it would fall behind while the SMS is being read. */}
      <CountdownCircleTimer
        key={secondsLeft}
        duration={RULES.codeResendSec}
        initialRemainingTime={secondsLeft}
        size={24}
        strokeWidth={3}
        colors={colors.accent as ColorHex}
        trailColor={colors.border as ColorHex}
      />
      <Txt ink="muted" style={layout.shrink}>
        {t('account.code.resendIn', { time: formatCountdown(secondsLeft) })}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({ timer: { minHeight: SIZE.button } });
