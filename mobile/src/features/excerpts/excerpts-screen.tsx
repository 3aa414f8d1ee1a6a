import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRouter, useScrollToTop } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveMember } from '../../journal/members.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { useGrowingLimit } from '../../journal/use-growing-limit.ts';
import { listExcerpts, type ExcerptEntry } from '../../store/excerpts.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ExcerptCard } from '../../ui/excerpt-card.tsx';
import { LIST_PROPS } from '../../ui/screen.tsx';
import { SearchBox } from '../../ui/search-box.tsx';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { SPACE } from '../../ui/theme.ts';

const FIRST_PAGE_SIZE = 30;

export function ExcerptsScreen(): ReactNode {
  const { id } = useActiveMember();

  // Keyed, so that one member's search never hides another's excerpts.
  return <MemberExcerpts key={id} memberId={id} />;
}

function MemberExcerpts({ memberId }: { memberId: string }): ReactNode {
  const router = useRouter();
  const [listKey, setListKey] = useState(0);
  const hasAny = useJournalQuery(
    ['has-excerpts', memberId],
    async (db) => (await listExcerpts(db, memberId, { limit: 1 })).length > 0,
  );

  function startNew(): void {
    // A search would hide the new excerpt, so the list starts afresh.
    setListKey(listKey + 1);
    router.navigate('/excerpt');
  }

  return (
    <TabScreen
      title="Excerpts"
      body={hasAny ? 'list' : 'scroll'}
      footer={<Button label="New excerpt" icon={PlusIcon} onPress={startNew} />}
    >
      {hasAny && <SearchableList key={listKey} memberId={memberId} />}
      {hasAny === false && (
        <EmptyState
          art="excerpts"
          title="Keep the lines you love"
          message="Photograph a page and its words are copied out for you, or type them in."
        />
      )}
    </TabScreen>
  );
}

function SearchableList({ memberId }: { memberId: string }): ReactNode {
  const list = useRef<FlashListRef<ExcerptEntry>>(null);
  useScrollToTop(list);

  const [search, setSearch] = useState('');
  const { limit, growIfFilled, reset } = useGrowingLimit(FIRST_PAGE_SIZE);
  const filter = { search, limit };
  const entries = useJournalQuery(['excerpts', memberId, filter], (db) => listExcerpts(db, memberId, filter));

  function searchFor(typed: string): void {
    setSearch(typed);
    reset();
    list.current?.scrollToTop();
  }

  return (
    <>
      <View style={styles.search}>
        <SearchBox label="Search excerpts" value={search} onChange={searchFor} />
      </View>
      <FlashList
        {...LIST_PROPS}
        ref={list}
        data={entries}
        keyExtractor={({ excerpt }) => excerpt.id}
        renderItem={renderEntry}
        onEndReached={() => growIfFilled(entries?.length)}
        onEndReachedThreshold={2}
        ListEmptyComponent={
          entries && (
            <EmptyState art="search" title="No excerpt matches" message="Try a word from its text, note or book." />
          )
        }
      />
    </>
  );
}

function renderEntry({ item }: { item: ExcerptEntry }): ReactElement {
  return (
    <View style={styles.entry}>
      <ExcerptCard entry={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  entry: { paddingVertical: SPACE.md / 2 },
});
