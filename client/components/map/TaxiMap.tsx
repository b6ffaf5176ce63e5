import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { usePalette } from '@/hooks/usePalette';

import type { TaxiMapProps } from './mapProps';

export function TaxiMap(_props: TaxiMapProps): ReactElement {
  return <View style={[layout.fill, { backgroundColor: usePalette().mutedTint }]} />;
}
