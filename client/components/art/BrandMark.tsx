import type { ReactElement } from 'react';
import { Image } from 'react-native';

import mark from '../../../assets/pictures/mark.png';

/** The rose mark, for a white tile. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return <Image source={mark} alt="" aria-hidden style={{ width: size, height: size }} />;
}
