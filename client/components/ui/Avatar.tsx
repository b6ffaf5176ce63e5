import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { absoluteUrl } from '@/lib/absoluteUrl';

import { IconCircle } from './Icon';

/** A round photo, over an icon that shows until it loads or if there is none. A name beside it does the labelling. */
export function Avatar({ photoUrl, size = 44 }: { photoUrl: string | null | undefined; size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <IconCircle name="user" size={size} />
      {photoUrl ? (
        <Image source={absoluteUrl(photoUrl)} alt="" style={[StyleSheet.absoluteFill, styles.round]} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: RADIUS.round } });
