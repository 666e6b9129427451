import { CATEGORY_LABELS, type Topic } from '@elsesaid/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { groupMatchingTopics, type TopicGroup } from '../../search/localSearch';
import { RefreshControl } from '../ui/RefreshControl';
import { RowGroup } from '../ui/RowGroup';
import { ScrollArea } from '../ui/Screen';
import { TopicRow } from './TopicRow';

interface TopicListProps {
  topics: Topic[];
  query: string;
  emptyPanel: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function TopicList({ topics, query, emptyPanel, onRefresh }: TopicListProps) {
  const now = useNow();
  const listRef = useRef<FlashListRef<TopicGroup>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <ScrollArea>
      {(paddingBottom) => (
        <FlashList
          ref={listRef}
          data={groupMatchingTopics(topics, query)}
          keyExtractor={(group) => group.category}
          renderItem={({ item: group }) => (
            <View className="pb-3">
              <RowGroup title={CATEGORY_LABELS[group.category]}>
                {group.topics.map((topic) => (
                  <TopicRow key={topic.id} topic={topic} now={now} />
                ))}
              </RowGroup>
            </View>
          )}
          ListEmptyComponent={emptyPanel}
          refreshControl={<RefreshControl onRefresh={onRefresh} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
        />
      )}
    </ScrollArea>
  );
}
