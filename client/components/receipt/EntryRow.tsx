import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { Entry } from '@/lib/receipt/fareWords';

import { layout } from '../ui/layout';
import { Txt } from '../ui/Txt';

/** A label and its value, which moves to a line of its own when the two do not fit. */
export function EntryRow({ label, value, working, isTotal }: Entry & { isTotal?: boolean }): ReactElement {
  return (
    <View accessible>
      <View style={styles.pair}>
        <Txt variant={isTotal ? 'heading' : 'body'} style={layout.shrink}>
          {label}
        </Txt>
        <Txt variant={isTotal ? 'heading' : 'strong'} selectable style={layout.shrink}>
          {value}
        </Txt>
      </View>
      {working ? (
        <Txt variant="small" ink="muted">
          {working}
        </Txt>
      ) : null}
    </View>
  );
}

export function EntryRows({ entries }: { entries: readonly Entry[] }): ReactElement[] {
  return entries.map((entry) => <EntryRow key={entry.label} {...entry} />);
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
});
