import { UNITS, type Units } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppContext } from '../../../shared/appContext';
import { AppText, ScreenHeader, SegmentedControl } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { formatBytes, formatCount } from '../../../shared/format';
import { useCurrentUser, usePreference } from '../../../shared/hooks';
import type { MainTabScreenProps } from '../../../shared/navigator';
import { useAccountService } from '../../account';
import { useDownloadUsage } from '../../downloads';
import { AccountGroup } from '../components/AccountGroup';
import { DeleteAccountGroup } from '../components/DeleteAccountGroup';
import { NavigationGroup } from '../components/NavigationGroup';
import { LinkRow, SettingsGroup } from '../components/SettingsRows';

const UNITS_LABELS: Record<Units, string> = { km: 'Kilometers', mi: 'Miles' };

export function SettingsScreen({ navigation }: MainTabScreenProps<'Settings'>): ReactNode {
  const { sessionStore, dependencies } = useAppContext();
  const accountService = useAccountService();
  const user = useCurrentUser();
  const units = usePreference('units');
  const { routeCount, byteCount } = useDownloadUsage();
  return (
    <>
      <ScreenHeader title="Settings" variant="tab" />
      <ScrollView contentContainerStyle={styles.content}>
        {user ? (
          <AccountGroup user={user} />
        ) : (
          <SettingsGroup title="Account">
            <LinkRow
              icon="login"
              title="Sign in"
              description="To bookmark, download and plan routes"
              onPress={() => void sessionStore.getState().requestSignIn('Welcome to Fernmile')}
            />
          </SettingsGroup>
        )}
        <SettingsGroup title="Units">
          <View style={styles.units}>
            <SegmentedControl
              accessibilityLabel="Units"
              values={UNITS}
              labels={UNITS_LABELS}
              selectedValue={units}
              onSelect={(selectedUnits) => accountService.changeUnits(selectedUnits)}
            />
          </View>
        </SettingsGroup>
        <NavigationGroup />
        <SettingsGroup title="Storage">
          <LinkRow
            icon="download-outline"
            title="Downloaded routes"
            description={
              routeCount === 0
                ? 'None yet'
                : `${formatCount(routeCount, 'route')} · ${formatBytes(byteCount)}`
            }
            onPress={() => navigation.navigate('Library', { screen: 'Downloads' })}
          />
        </SettingsGroup>
        <SettingsGroup title="About">
          <LinkRow
            icon="information-outline"
            title="About Fernmile"
            description="Privacy and data credits"
            onPress={() => navigation.navigate('About')}
          />
        </SettingsGroup>
        {user && <DeleteAccountGroup />}
        <AppText variant="caption" color="textMuted" isCentered>
          Fernmile {dependencies.config.appVersion}
        </AppText>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.gutter },
  units: { marginTop: spacing.sm, marginBottom: spacing.md },
});
