import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { useAccount } from '../../account/AccountContext';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, size, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const LARGE_DIAMETER = 60;

export function Avatar({ isLarge = false }: { isLarge?: boolean }): ReactNode {
  const backgroundColor = useColors().control;
  const initial = useAccount().session.email?.charAt(0).toUpperCase();
  const diameter = isLarge ? LARGE_DIAMETER : size.avatar;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: diameter, height: diameter, borderRadius: radius.full, backgroundColor }}
    >
      {initial ? (
        <Text variant={isLarge ? 'title' : 'bodyStrong'} allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon glyph={User} />
      )}
    </Column>
  );
}

export function ProfileButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Profile"
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('Profile')}
    >
      <Avatar />
    </Touchable>
  );
}
