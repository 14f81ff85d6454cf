import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/ui';
import { useExport, type ExportFile } from '../hooks/useExport';

export function ExportRow({ title, hint, file }: { title: string; hint: string; file: ExportFile }) {
  const { t } = useTranslation('exports');
  const exportFile = useExport(file);

  return (
    <ActionRow
      icon="share-outline"
      title={title}
      subtitle={hint}
      pendingSubtitle={t('preparing')}
      isPending={exportFile.isPending}
      onPress={exportFile.mutate}
    />
  );
}
