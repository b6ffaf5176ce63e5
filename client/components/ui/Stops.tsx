import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { splitLabel } from '@/lib/format';
import type { Place } from '@shared/contract/fields';

import { layout } from './layout';
import { Txt } from './Txt';

const DOT = 10;

/** A ring for the pickup and a rose square for the drop-off, as on the map. */
export function StopMark({ end }: { end: 'pickup' | 'drop' }): ReactElement {
  const colors = usePalette();
  return (
    <View
      style={[
        styles.mark,
        end === 'pickup' ? [styles.ring, { borderColor: colors.text }] : { backgroundColor: colors.accent },
      ]}
    />
  );
}

interface StopsProps {
  pickup: Place;
  drop: Place;
  /** Shown at the end of each stop's line, such as its time. */
  notes?: { pickup?: string; drop?: string };
  /** One line for each stop. */
  brief?: boolean;
}

/** A journey's two ends, joined by a line. */
export function Stops({ notes, brief, ...places }: StopsProps): ReactElement {
  const { t } = useTranslation();
  const colors = usePalette();
  return (
    <View>
      {(['pickup', 'drop'] as const).map((end) => {
        const { title, hint } = splitLabel(places[end].label);
        return (
          <View key={end} accessible accessibilityHint={t(`common.${end}`)} style={styles.stop}>
            <View style={styles.rail}>
              <StopMark end={end} />
              {end === 'pickup' && <View style={[styles.link, { backgroundColor: colors.border }]} />}
            </View>
            <View style={[layout.fill, end === 'pickup' && { paddingBottom: brief ? SPACE.xs : SPACE.sm }]}>
              <Txt variant="strong" numberOfLines={brief ? 1 : undefined}>
                {title}
              </Txt>
              {hint && !brief ? (
                <Txt variant="small" ink="muted">
                  {hint}
                </Txt>
              ) : null}
            </View>
            {notes?.[end] ? <Txt ink="muted">{notes[end]}</Txt> : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: SPACE.sm },
  rail: { alignItems: 'center', paddingTop: (TYPE.strong.lineHeight - DOT) / 2 },
  mark: { width: DOT, height: DOT, borderRadius: 2 },
  ring: { borderWidth: 2.5, borderRadius: RADIUS.round },
  link: { flex: 1, width: 2, marginTop: 3, marginBottom: -2 },
});
