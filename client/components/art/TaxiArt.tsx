import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useTaxiLook } from '@/hooks/useCatalogue';

import { TAXI_PICTURES } from './taxiPictures';

/** The type's taxi as on the map, driving to the right, in a square. A name beside it does the labelling. */
export function TaxiArt({ taxiTypeId, size }: { taxiTypeId: string; size: number }): ReactElement {
  return (
    <Image
      source={TAXI_PICTURES[useTaxiLook(taxiTypeId)]}
      alt=""
      aria-hidden
      style={[styles.sideways, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({ sideways: { transform: [{ rotate: '90deg' }] } });
