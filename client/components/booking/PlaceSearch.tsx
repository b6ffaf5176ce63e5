import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/ui/Banner';
import { layout } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/RoundButton';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/theme';
import type { Ends } from '@/hooks/useEnds';
import { canDrawMap } from '@/lib/canDrawMap';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useAppSelector, useIsOnline } from '@/hooks/useStore';
import type { End } from '@/store/draft';
import { selectWhereabouts } from '@/store/whereabouts';
import type { Place } from '@shared/contract/fields';

import { EndsBox } from './EndsBox';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { Suggestions } from './Suggestions';

interface PlaceSearchProps {
  end: End;
  ends: Ends;
  /** Null is the current location. */
  onChoose: (place: Place | null) => void;
  onSwitch: (end: End) => void;
  onPin: () => void;
  onBack: () => void;
}

/** Finds one end of the journey as the passenger types. */
export function PlaceSearch({ end, ends, onChoose, onSwitch, onPin, onBack }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { here, centre } = useAppSelector(selectWhereabouts);
  const [text, setText] = useState('');
  const from = end === 'drop' ? ends.pickup : here;
  const found = usePlaceSearch(text, from ?? centre);
  const ways = { onChoose, onPin: canDrawMap() && isOnline ? onPin : undefined };

  const chooseBest = (): void => {
    const best = found?.isCurrent && found.places?.[0];
    if (best) onChoose(best);
  };
  const field = <SearchField end={end} text={text} onChange={setText} onSubmit={chooseBest} />;

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <View style={[layout.row, styles.title, { marginTop: insets.top }]}>
        <RoundButton icon="arrow-left" label={t('common.back')} variant="tinted" onPress={onBack} />
        <Txt variant="title" role="heading" style={layout.fill}>
          {t(`booking.ask.${end}`)}
        </Txt>
      </View>
      <View style={styles.section}>
        <EndsBox ends={ends} onChange={onSwitch} fields={{ [end]: field }} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.section, { paddingBottom: insets.bottom + SPACE.lg }]}
      >
        <OfflineBanner hint={t('booking.search.offline')} />
        {found && isOnline ? (
          <SearchResults found={found} from={from} {...ways} />
        ) : (
          <Suggestions end={end} ends={ends} {...ways} />
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  section: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
