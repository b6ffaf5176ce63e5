import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Tappable } from '@/components/ui/Tappable';
import { RADIUS, SHADOW } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useAppSelector } from '@/hooks/useStore';

export function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoUrl = useAppSelector((state) => state.profile?.photoUrl);
  return (
    <Tappable
      aria-label={t('home.profile')}
      haptic="select"
      onPress={() => navigation.navigate('Profile')}
      style={[styles.ring, { backgroundColor: usePalette().surface }]}
    >
      <Avatar photoUrl={photoUrl} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'flex-start', padding: 3, borderRadius: RADIUS.round, ...SHADOW.soft },
});
