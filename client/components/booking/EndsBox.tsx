import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { StopMark } from '@/components/ui/Stops';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Ends } from '@/hooks/useEnds';
import { usePalette } from '@/hooks/usePalette';
import { splitLabel } from '@/lib/format';
import type { End } from '@/store/draft';

const UNNAMED_PICKUP = {
  locating: 'booking.locating',
  usable: 'booking.here',
  outside: 'booking.ask.pickup',
  unknown: 'booking.ask.pickup',
} as const;

interface EndsBoxProps {
  ends: Ends;
  onChange: (end: End) => void;
  /** A field to show in place of an end. */
  fields?: Partial<Record<End, ReactElement>>;
}

function EndButton({ end, ends, onChange }: EndsBoxProps & { end: End }): ReactElement {
  const { t } = useTranslation();
  const place = ends[end];
  const label = place?.label ?? t(end === 'drop' ? 'booking.ask.drop' : UNNAMED_PICKUP[ends.here]);
  const { title, hint } = splitLabel(label);
  return (
    <Tappable
      aria-label={`${t(`common.${end}`)}: ${label}`}
      haptic="select"
      onPress={() => onChange(end)}
      style={[layout.row, styles.end]}
    >
      <StopMark end={end} />
      <Txt ink="muted" numberOfLines={1} style={layout.fill}>
        {place ? <Txt variant="strong">{title}</Txt> : title}
        {hint ? <Txt variant="small" ink="muted">{` · ${hint}`}</Txt> : null}
      </Txt>
    </Tappable>
  );
}

/** The pickup above the drop-off. A tap on either changes it. */
export function EndsBox({ fields, ...shared }: EndsBoxProps): ReactElement {
  const colors = usePalette();
  return (
    <View style={[styles.box, { backgroundColor: colors.field, borderColor: colors.border }]}>
      {fields?.pickup ?? <EndButton end="pickup" {...shared} />}
      <Divider />
      {fields?.drop ?? <EndButton end="drop" {...shared} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.input },
  end: { paddingHorizontal: SPACE.md },
});
