import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { VideoRow } from '@/components/videos/VideoRow';
import { SPACING } from '@/constants/theme';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import type { Video } from '@/lib/videos/types';
import { readVideos } from '@/lib/videos/videoStore';

const PAGE_SIZE = 30;

export function VideosScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery(['videos', limit], (executor) => readVideos(executor, limit), {
    keepsPreviousData: true,
  });

  function renderVideos(videos: Video[]): ReactElement {
    if (videos.length === 0) {
      return (
        <EmptyState
          icon="videocam"
          title={t('videos.empty.title')}
          message={t('videos.empty.message')}
          action={{
            label: t('videos.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
          }}
        />
      );
    }
    return (
      <FlatList
        data={videos}
        renderItem={({ item }) => <VideoRow video={item} />}
        onEndReached={videos.length === limit ? () => setLimit(limit + PAGE_SIZE) : undefined}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <Screen title={t('common.tabs.videos')} isScrollable={false}>
      <QueryState query={query}>{renderVideos}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
