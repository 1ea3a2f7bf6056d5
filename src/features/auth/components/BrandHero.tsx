import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Branding } from '@/api/types';
import { BrandHeader, Column, NameHeading, Text, TitleBar } from '@/components';
import { spacing } from '@/theme/tokens';

import { InstitutionLogo } from './InstitutionLogo';

interface BrandHeroProps {
  branding: Branding;
  canGoBack?: boolean;
}

/** The tall header of a screen before sign-in. It shrinks to a title bar while the keyboard is open. */
export function BrandHero({ branding, canGoBack }: BrandHeroProps): ReactElement {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <BrandHeader>
      <TitleBar
        title={isKeyboardVisible ? branding.name : ''}
        backKind={canGoBack ? 'back' : 'none'}
        color="onPrimary"
      />
      {!isKeyboardVisible && (
        <Column gap="md" align="center" style={styles.identity}>
          <InstitutionLogo branding={branding} size={72} />
          <Column>
            <NameHeading color="onPrimary" align="center" numberOfLines={3}>
              {branding.name}
            </NameHeading>
            <Text color="onPrimary" align="center">
              Career Center
            </Text>
          </Column>
        </Column>
      )}
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  identity: { marginTop: -spacing.xl, paddingBottom: spacing.xl, pointerEvents: 'none' },
});
