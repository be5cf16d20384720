import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useLog, useLogActions } from '@/state/LogProvider';
import { sizes, space } from '@/theme';

export function StorageBanners() {
  const hasSaveFailed = useLog((state) => state.hasSaveFailed);
  const hasUnreadableRecords = useLog((state) => state.hasUnreadableRecords);
  const { retrySave, dismissUnreadableRecords } = useLogActions();
  if (!hasSaveFailed && !hasUnreadableRecords) return null;
  return (
    <View style={styles.banners}>
      {hasSaveFailed && (
        <Notice
          tone="error"
          title="Could not save, try again"
          actions={[{ label: 'Retry', onPress: retrySave }]}
        />
      )}
      {hasUnreadableRecords && (
        <Notice
          tone="warning"
          title="Some records could not be read"
          actions={[{ label: 'Dismiss', onPress: dismissUnreadableRecords }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    paddingTop: 2,
  },
});
