import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import { openExport } from '@/components/shell/navigation';
import { ListCard } from '@/components/ui/Card';
import { FieldGroup } from '@/components/ui/Field';
import { ActionRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { AthleteSwitcher } from './AthleteSwitcher';
import { DefaultMethods } from './DefaultMethods';
import { DeleteAllData } from './DeleteAllData';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <View style={styles.sections}>
        <AthleteSwitcher />
        <DefaultMethods />
        <FieldGroup label="Data" hint="Everything stays on this device. Export to keep a copy.">
          <ListCard>
            <ActionRow icon="share-outline" title="Export all" onPress={() => openExport('all')} />
            <ActionRow
              icon="document-text-outline"
              title="Export a single test"
              onPress={() => openExport('single')}
            />
            <DeleteAllData />
          </ListCard>
        </FieldGroup>
        <Text variant="small" color="muted" style={styles.version}>
          Millimole · Version {Constants.expoConfig?.version}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.lg },
  version: { textAlign: 'center' },
});
