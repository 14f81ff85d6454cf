import { useTranslation } from 'react-i18next';

import {
  CardSeparator,
  Header,
  ListHeader,
  MessageState,
  OfflineNotice,
  Screen,
  ScrollContent,
  SectionLabel,
  useContentPadding,
  VirtualList,
} from '../../../components/ui';
import { UploadCard } from '../components/UploadCard';
import { useUnsentUploads } from '../hooks/usePendingChanges';

const SECTION_STATES = ['rejected', 'waiting'] as const;

export function UploadsScreen() {
  const { t } = useTranslation('uploads');
  const uploads = useUnsentUploads();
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
          ItemSeparatorComponent={CardSeparator}
          ListHeaderComponent={
            <ListHeader>
              <OfflineNotice message={t('screen.offline')} />
            </ListHeader>
          }
          renderItem={({ item }) =>
            typeof item === 'string' ? <SectionLabel>{item}</SectionLabel> : <UploadCard upload={item} />
          }
        />
      )}
    </Screen>
  );
}
