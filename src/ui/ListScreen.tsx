import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { Stack } from './Stack';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'onEndReached'
>;

interface ListScreenProps<Item> extends ScreenFrameProps, ListProps<Item> {
  /** Scrolls with the items, above them. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** Shown while `data` is empty: the loading, failed or empty state. */
  empty?: ReactNode;
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A screen whose body is a virtualised list. Items are recycled, so they must hold no state. */
export function ListScreen<Item>({
  data,
  renderItem,
  keyExtractor,
  getItemType,
  onEndReached,
  listHeader,
  listFooter,
  empty,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  return (
    <ScreenFrame
      {...frameProps}
      renderBody={({ columnStyle, contentPadding, scrollProps }) => (
        <Stack flex style={columnStyle}>
          <FlashList
            {...scrollProps}
            data={data}
            renderItem={renderItem}
            keyExtractor={keyExtractor}
            getItemType={getItemType}
            onEndReached={onEndReached}
            onEndReachedThreshold={1}
            keyboardShouldPersistTaps="handled"
            // Anchoring would scroll a newly inserted or re-sorted first item out of view.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={contentPadding}
            ItemSeparatorComponent={ItemSeparator}
            ListHeaderComponent={
              listHeader ? <View style={styles.header}>{listHeader}</View> : null
            }
            ListEmptyComponent={<View>{empty}</View>}
            ListFooterComponent={
              listFooter ? <View style={styles.footer}>{listFooter}</View> : null
            }
          />
        </Stack>
      )}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: space.md },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.md },
});
