import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/components/shell/services';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ActionRow } from '@/components/ui/Row';
import { createExporter, type ExportStatus } from '@/lib/export/exporter';
import { EXPORT_FORMATS, type ExportFormat } from '@/lib/export/types';
import type { ExportFile } from '@/lib/sharing';
import { opacities, sizes } from '@/theme';

const FORMAT_ROWS: Record<ExportFormat, { title: string; icon: IconName }> = {
  csv: { title: 'CSV', icon: 'grid-outline' },
  json: { title: 'JSON', icon: 'code-slash-outline' },
  markdown: { title: 'Markdown', icon: 'document-text-outline' },
};

interface FormatPickerProps {
  /** What each file holds. A format without a description is not offered. */
  descriptions: Partial<Record<ExportFormat, string>>;
  buildFile: (format: ExportFormat) => ExportFile | Promise<ExportFile>;
}

/** One row per format. A tap builds that file and opens the share sheet. */
export function FormatPicker({ descriptions, buildFile }: FormatPickerProps) {
  const { sharing } = useServices();
  const [status, setStatus] = useState<ExportStatus>('idle');
  const [exporter] = useState(() => createExporter(sharing, setStatus));
  const isBusy = status === 'busy';
  return (
    <>
      <ListCard role="group" aria-disabled={isBusy} style={isBusy && styles.busy}>
        {EXPORT_FORMATS.filter((format) => format in descriptions).map((format) => (
          <ActionRow
            key={format}
            {...FORMAT_ROWS[format]}
            aria-label={FORMAT_ROWS[format].title}
            detail={descriptions[format]}
            onPress={() => void exporter.exportFile(() => buildFile(format))}
            style={styles.row}
          />
        ))}
      </ListCard>
      {status === 'failed' && (
        <Notice
          tone="error"
          title="Could not export, try again"
          message="Your data is unchanged. Check that this device has free storage space."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: sizes.gutter },
  busy: { opacity: opacities.disabled },
});
