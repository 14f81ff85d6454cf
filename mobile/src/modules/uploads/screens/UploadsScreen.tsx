import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Header,
  MessageState,
  Notice,
  Screen,
  ScrollContent,
  SectionLabel,
  useContentPadding,
  VirtualList,
} from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { UploadCard } from '../components/UploadCard';
import { useUnsentUploads } from '../hooks/usePendingChanges';

const SECTION_STATES = ['rejected', 'waiting'] as const;

export function UploadsScreen() {
  const { t } = useTranslation('uploads');
  const uploads = useUnsentUploads();
  const isOnline = useIsOnline();
  const contentPadding = useContentPadding();

  const items = SECTION_STATES.flatMap((state) => {
    const sectionUploads = uploads.filter((upload) => upload.state === state);
    return sectionUploads.length > 0 ? [t(`states.${state}`), ...sectionUploads] : [];
  });

  return (
    <Screen>
      <Header title={t('screen.title')} />
      {items.length === 0 ? (
        <ScrollContent>
          <MessageState
            icon="cloud-done-outline"
            tone="success"
            title={t('screen.emptyTitle')}
            message={t('screen.emptyMessage')}
          />
        </ScrollContent>
      ) : (
        <VirtualList
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : String(item.sequence))}
          getItemType={(item) => typeof item}
          contentContainerStyle={contentPadding}
          ListHeaderComponent={
            isOnline ? null : (
              <View style={styles.item}>
                <Notice tone="neutral" icon="cloud-offline-outline" message={t('screen.offline')} />
              </View>
            )
          }
          renderItem={({ item }) => (
            <View style={styles.item}>
              {typeof item === 'string' ? <SectionLabel>{item}</SectionLabel> : <UploadCard upload={item} />}
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
