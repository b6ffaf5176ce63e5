import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FailureBanner } from '@/components/ui/Banner';
import { layout } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/theme';
import { useConfig, useTaxiTypes } from '@/hooks/useCatalogue';
import type { NearbyState } from '@/hooks/useNearby';
import { catalogueApi } from '@/store/catalogue';

import { TaxiTypeTile } from './TaxiTypeTile';

const TILE_HEIGHT = 111;

interface TaxiTypesProps {
  nearby: NearbyState;
  /** Whether the taxis are those near the passenger, rather than near the city's centre. */
  isHere: boolean;
  /** The type that the map is filtered by. Undefined where there is no map. */
  chosenId?: string | null;
  onPress: (taxiTypeId: string) => void;
}

/** Each type with its nearest taxi's road ETA and its rate. */
export function TaxiTypes({
  nearby: { found, error, retry },
  isHere,
  chosenId,
  onPress,
}: TaxiTypesProps): ReactElement {
  const { t } = useTranslation();
  const city = useConfig()?.city.name;
  const types = useTaxiTypes();
  const typesQuery = catalogueApi.useTaxiTypesQuery(undefined, {
    selectFromResult: (result) => ({ error: result.error }),
  });
  const isEmpty = found?.drivers.length === 0;
  const title = isHere || !city ? t('home.title') : t('home.titleElsewhere', { city });

  if (!types && typesQuery.error) return <FailureBanner error={typesQuery.error} onRetry={typesQuery.refetch} />;
  return (
    <View style={layout.tightStack}>
      <View aria-live="polite">
        <Txt variant="label" ink={isEmpty ? 'warning' : 'muted'} role="heading">
          {isEmpty ? t('home.noTaxis.title') : title}
        </Txt>
        {isEmpty && <Txt variant="small">{t('home.noTaxis.hint')}</Txt>}
      </View>
      <FailureBanner error={error} onRetry={retry} />
      {types ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.line}
          contentContainerStyle={styles.tiles}
        >
          {types.map((type) => (
            <TaxiTypeTile
              key={type.id}
              type={type}
              etaMin={found && (found.types.find(({ taxiTypeId }) => taxiTypeId === type.id)?.etaMin ?? null)}
              isChosen={chosenId === undefined ? undefined : chosenId === type.id}
              onPress={() => onPress(type.id)}
            />
          ))}
        </ScrollView>
      ) : (
        <Skeleton rows={1} height={TILE_HEIGHT} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Tiles that do not fit run off the screen's edge, which shows that they scroll.
  line: { marginHorizontal: -SPACE.lg },
  tiles: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.lg },
});
