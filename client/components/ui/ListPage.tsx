import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';

import { Hero, type HeroProps } from './Hero';
import { PageFrame } from './Page';

const ROWS_IN_VIEW = 5;

interface ListPageProps<Item> extends HeroProps {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  onEndReached: (() => void) | null;
  before: ReactNode;
  after: ReactNode;
}

/** A tab's screen for a list of any length: only the rows near the view are drawn. */
export function ListPage<Item extends { id: string }>({
  items,
  renderItem,
  onEndReached,
  before,
  after,
  ...hero
}: ListPageProps<Item>): ReactElement {
  const paddingBottom = useTabBarSpace();
  return (
    <PageFrame>
      <FlatList
        data={items}
        initialNumToRender={ROWS_IN_VIEW}
        renderItem={({ item }) => <View style={styles.block}>{renderItem(item)}</View>}
        ListHeaderComponent={
          <>
            <Hero {...hero} />
            <View style={styles.block}>{before}</View>
          </>
        }
        ListFooterComponent={<View style={[styles.block, { paddingBottom }]}>{after}</View>}
        onEndReached={onEndReached}
        onEndReachedThreshold={0.5}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm } });
