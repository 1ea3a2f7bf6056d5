import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { App } from '@/App';
import {
  Avatar,
  Button,
  ChoiceTiles,
  ErrorBanner,
  Icon,
  layout,
  ListCard,
  ListRow,
  ROLE_LABELS,
  Section,
} from '@/components';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { Runtime } from '@/services/runtime';
import { palettes, spacing } from '@/theme/tokens';

import { BILLING_BEHAVIORS, type FakeBilling } from './fakes/billing';
import { ACCOUNTS, logInAs, type TestAccount } from './testAccounts';

interface DevAppProps {
  runtime: Runtime;
  billing: FakeBilling;
}

/** The app, with a tab at its left edge that opens the development menu. */
export function DevApp(props: DevAppProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View style={layout.fill}>
      <App runtime={props.runtime} />
      <RuntimeContext value={props.runtime}>
        {isMenuOpen ? (
          <DevMenu {...props} onClose={() => setIsMenuOpen(false)} />
        ) : (
          <Pressable
            role="button"
            aria-label="Dev menu"
            hitSlop={spacing.sm}
            onPress={() => setIsMenuOpen(true)}
            style={styles.tab}
          >
            <Icon name="wrench" size={12} color="surface" />
          </Pressable>
        )}
      </RuntimeContext>
    </View>
  );
}

function DevMenu({ runtime, billing, onClose }: DevAppProps & { onClose(): void }): ReactElement {
  const [behavior, setBehavior] = useState(billing.behavior);
  const [error, setError] = useState<Error | null>(null);

  function signIn(account: TestAccount): void {
    logInAs(runtime.publicApi, account, runtime.services.clock.getCurrentTime())
      .then(runtime.sessionManager.startSession)
      .then(onClose, setError);
  }

  return (
    <ScrollView
      role="menu"
      style={[StyleSheet.absoluteFill, styles.menu]}
      contentContainerStyle={styles.menuContent}
    >
      <ErrorBanner error={error} />
      <Section title="Sign in as">
        <ListCard>
          {Object.values(ACCOUNTS).map(account => (
            <ListRow
              key={account.email}
              title={ROLE_LABELS[account.role as keyof typeof ROLE_LABELS]}
              subtitle={account.email}
              leading={<Avatar name={account.fullName} size={36} />}
              onPress={() => signIn(account)}
            />
          ))}
        </ListCard>
      </Section>
      <ChoiceTiles
        label="Fake purchases"
        options={BILLING_BEHAVIORS.map(value => ({ value, label: value }))}
        value={behavior}
        onChange={value => {
          billing.behavior = value;
          setBehavior(value);
        }}
      />
      <Button label="Close dev menu" variant="secondary" onPress={onClose} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tab: {
    backgroundColor: palettes.light.muted,
    borderBottomRightRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
    left: 0,
    paddingHorizontal: 1,
    paddingVertical: spacing.lg,
    position: 'absolute',
    top: '45%',
  },
  menu: { backgroundColor: palettes.light.background },
  menuContent: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: 56 },
});
