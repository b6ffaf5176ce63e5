import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Hero } from '@/components/ui/Hero';
import { PageFrame } from '@/components/ui/Page';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { findCountries } from '@/lib/countries';
import type { ScreenProps } from '@/navigation/routes';
import { selectCountry, signInProgressed } from '@/store/signIn';

export function CountryScreen({ navigation }: ScreenProps<'Country'>): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectCountry);
  const [search, setSearch] = useState('');

  return (
    <PageFrame>
      <Hero title={t('account.country.title')} onBack={navigation.goBack} />
      <View style={styles.block}>
        <Field
          label={t('account.country.search')}
          value={search}
          onChangeText={setSearch}
          inputMode="search"
          autoCorrect={false}
          autoFocus
        />
      </View>
      <FlatList
        data={findCountries(search, i18n.language, chosen)}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name, prefix } }) => (
          <Row
            title={name}
            trailing={code === chosen ? <Pill label={prefix} icon="check" /> : <Pill label={prefix} tone="muted" />}
            onPress={() => {
              dispatch(signInProgressed({ country: code }));
              navigation.goBack();
            }}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon="globe" title={t('account.country.none')} hint={t('account.country.noneHint')} />
        }
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.block, { paddingBottom: useSafeAreaInsets().bottom }]}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ block: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs } });
