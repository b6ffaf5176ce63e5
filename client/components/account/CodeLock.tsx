import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCountdown } from '@/lib/format';

import { layout } from '../ui/layout';
import { Txt } from '../ui/Txt';
import { CodeCells } from './CodeCells';

export function CodeLock({ secondsLeft }: { secondsLeft: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CodeCells code="" />
      <View style={layout.tightStack}>
        <Txt variant="heading" ink="danger" role="alert" centred>
          {t('account.code.locked')}
        </Txt>
        <Txt role="timer" centred>
          {t('account.code.lockedFor', { time: formatCountdown(secondsLeft) })}
        </Txt>
      </View>
    </>
  );
}
