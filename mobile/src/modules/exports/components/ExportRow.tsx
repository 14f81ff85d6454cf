import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Row } from '../../../components/ui';
import { useColors } from '../../../hooks/useColors';
import { useExport, type ExportFile } from '../hooks/useExport';

export function ExportRow({ title, hint, file }: { title: string; hint: string; file: ExportFile }) {
  const { t } = useTranslation('exports');
  const colors = useColors();
  const exportFile = useExport(file);

  if (exportFile.isPending) {
    const spinner = <ActivityIndicator color={colors.primary} aria-hidden />;
    return <Row icon="share-outline" title={title} subtitle={t('preparing')} trailing={spinner} />;
  }
  return <Row icon="share-outline" title={title} subtitle={hint} onPress={exportFile.mutate} />;
}
