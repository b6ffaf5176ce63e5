import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { layout } from './layout';
import { Txt } from './Txt';

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().border }]} />;
}

interface CardProps {
  label?: string;
  /** For a card of rows: a hairline between each. */
  divided?: boolean;
  children: ReactNode;
}

export function Card({ label, divided, children }: CardProps): ReactElement {
  const colors = usePalette();
  return (
    <View style={layout.tightStack}>
      {label ? (
        <Txt variant="label" ink="muted" role="heading" aria-level={2}>
          {label}
        </Txt>
      ) : null}
      <View
        style={[
          styles.card,
          !divided && styles.padded,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {divided
          ? Children.toArray(children).map((row, index) => (
              <Fragment key={(row as ReactElement).key}>
                {index > 0 && <Divider />}
                {row}
              </Fragment>
            ))
          : children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, paddingHorizontal: SPACE.md },
  padded: { paddingVertical: SPACE.md, gap: SPACE.sm },
  divider: { height: 1 },
});
