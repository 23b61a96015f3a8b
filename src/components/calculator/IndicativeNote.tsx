import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/i18n/context';
import { useAppNavigation } from '@/navigation/routes';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export function IndicativeNote(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();

  return (
    <Touchable
      role="link"
      label={`${t('standard.indicative')} ${t('standard.source')}`}
      onPress={() => navigation.navigate('Privacy')}
      style={styles.link}
    >
      <AppText variant="caption" color="caption">
        {t('standard.indicative')}{' '}
        <AppText variant="caption" color="caption" style={styles.underline}>
          {t('standard.source')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', marginVertical: -spacing.md, paddingVertical: spacing.md },
  underline: { textDecorationLine: 'underline' },
});
