import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme/tokens';
import { ListCell, ListOfCells } from './ListCell';
import { LargeTitle } from './PageBar';
import { PageFrame } from './PageFrame';

interface ListPageProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'getItemType' | 'ListFooterComponent'
> {
  title: string;
  actions?: ReactNode;
  /** A `PageBar`, where the list was opened from another page. */
  bar?: ReactNode;
  /** Search, chips and whatever else stands between the title and the list. */
  children?: ReactNode;
  empty: ReactElement;
}

const Gap = () => <View style={styles.gap} />;
const idOf = ({ id }: { id: string }) => id;
// Otherwise the list chases its first row while a search reorders it.
const STAY_PUT = { disabled: true };
/** As on a phone. In a browser the list would draw twice as far. */
const DRAWN_AHEAD = 250;

/** A tab that is one long list, of which only the rows in view are drawn. */
export function ListPage<Item extends { id: string }>({
  title,
  actions,
  bar,
  children,
  empty,
  ...list
}: ListPageProps<Item>) {
  const ref = useRef<FlashListRef<Item>>(null);
  return (
    <PageFrame>
      {bar}
      <ListOfCells value={ref}>
        <FlashList
          {...list}
          ref={ref}
          CellRendererComponent={ListCell}
          keyExtractor={idOf}
          drawDistance={DRAWN_AHEAD}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={STAY_PUT}
          contentContainerStyle={styles.content}
          ItemSeparatorComponent={Gap}
          ListEmptyComponent={empty}
          ListHeaderComponent={
            <View style={styles.header}>
              <LargeTitle title={title} actions={actions} />
              {children}
            </View>
          }
        />
      </ListOfCells>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.form,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  header: { gap: space.md, paddingBottom: space.md },
  gap: { height: space.sm },
});
