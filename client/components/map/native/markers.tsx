import { type ReactElement, useImperativeHandle, useState } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import comfort from '../../../../assets/markers/comfort.png';
import compact from '../../../../assets/markers/compact.png';
import drop from '../../../../assets/markers/drop.png';
import eco from '../../../../assets/markers/eco.png';
import me from '../../../../assets/markers/me.png';
import pickup from '../../../../assets/markers/pickup.png';
import premium from '../../../../assets/markers/premium.png';
import standard from '../../../../assets/markers/standard.png';
import van from '../../../../assets/markers/van.png';
import { PIN_ANCHORS, type PinMarkerProps, type TaxiMarkerProps } from '../surfaceProps';
import { toCoordinate } from './coordinates';

const IMAGES = { standard, comfort, eco, premium, compact, van, me, pickup, drop };
const MIDDLE = { x: 0.5, y: 0.5 };

/** A plain bitmap, which the two platforms name differently. Views as markers are slow, and clipped on Android. */
function bitmap(name: keyof typeof IMAGES): { icon: number } | { image: number } {
  return Platform.OS === 'ios' ? { icon: IMAGES[name] } : { image: IMAGES[name] };
}

export function PinMarker({ pin, at, label }: PinMarkerProps): ReactElement {
  return (
    <Marker
      {...bitmap(pin)}
      coordinate={toCoordinate(at)}
      anchor={{ x: 0.5, y: PIN_ANCHORS[pin] }}
      zIndex={pin === 'me' ? 0 : 2}
      tracksViewChanges={false}
      accessibilityLabel={label}
    />
  );
}

export function TaxiMarker({ ref, look, start, label, onPress }: TaxiMarkerProps): ReactElement {
  // As state, a frame's moves reach the native map in one commit. `setNativeProps` would make one for each taxi.
  const [pose, place] = useState(start);
  const [opacity, fade] = useState(0);
  useImperativeHandle(ref, () => ({ place, fade }), []);
  return (
    <Marker
      {...bitmap(look)}
      coordinate={toCoordinate(pose)}
      rotation={pose.heading}
      opacity={opacity}
      anchor={MIDDLE}
      zIndex={1}
      tracksViewChanges={false}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}
