import { FlashList } from "@shopify/flash-list";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import AppText from "./AppText";
import ErrorState from "./ErrorState";
import OutOfDateBanner from "./OutOfDateBanner";
import PressArea from "./PressArea";
import PullToRefresh from "./PullToRefresh";
import Skeleton from "./Skeleton";
import { sortRows } from "./sortRows";
import Spinner from "./Spinner";
import { usePlaceInGrid } from "./usePlaceInGrid";

interface PagedListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  columns?: 1 | 2;
  /** The first load. Items that are already there stay up. */
  loading?: boolean;
  /** The items are not to be shown yet. Blanks keep their places, and so the reader's. */
  checking?: boolean;
  /** The last load's failure: in place of an empty list, or else pinned above it. */
  error?: unknown;
  onRetry?: () => void;
  refreshing?: boolean;
  onRefresh?: () => void;
  hasMore?: boolean;
  /** Called again after each render that leaves the end near. */
  onEndReached?: () => void;
  header?: ReactElement | null;
  empty: ReactElement | null;
  endLabel?: string;
  skeletonHeight?: number;
}

/** A virtualised list of cards, with its loading, empty, failed and finished states. */
export default function PagedList<Item>({
  items,
  keyOf,
  renderItem,
  columns = 1,
  loading = false,
  checking = false,
  error,
  onRetry,
  refreshing = false,
  onRefresh,
  hasMore = false,
  onEndReached,
  header,
  empty,
  endLabel,
  skeletonHeight,
}: PagedListProps<Item>) {
  const { list, onScroll, holdPlace } = usePlaceInGrid<Item | null>(columns);

  function footer() {
    if (items.length === 0) {
      if (error) return <ErrorState error={error} onRetry={onRetry} />;
      return loading ? <Skeleton height={skeletonHeight} /> : empty;
    }
    if (error) return null;
    if (hasMore || checking) return <Spinner label="Loading more" />;
    return endLabel ? <EndLine label={endLabel} /> : null;
  }

  return (
    <>
      {Boolean(error) && items.length > 0 && (
        <OutOfDateBanner
          what="list"
          error={error}
          onRetry={onRetry}
          className="mx-4 mt-3"
        />
      )}
      <FlashList
        ref={list}
        // The list holds its first visible row in place. At the top that is this gap, so new items come into view.
        data={[null, ...items]}
        keyExtractor={(item) => (item === null ? "top" : keyOf(item))}
        getItemType={(item) => (item === null ? "top" : "item")}
        numColumns={columns}
        overrideItemLayout={(layout, item) => {
          layout.span = item === null ? columns : 1;
        }}
        renderItem={({ item, index }) =>
          item === null ? (
            <View className="h-4" />
          ) : (
            // With the key, a recycled row keeps neither the picture nor the state of its last item.
            <Row
              key={keyOf(item)}
              isBlank={checking}
              onReach={() => holdPlace(index)}
            >
              <PressArea place={index}>{renderItem(item)}</PressArea>
            </Row>
          )
        }
        aria-busy={checking}
        drawDistance={1000}
        onScroll={onScroll}
        onCommitLayoutEffect={() => sortRows(list.current)}
        onEndReached={hasMore && !error ? onEndReached : undefined}
        onEndReachedThreshold={1}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 10 }}
        ListHeaderComponent={
          header && <View className="px-1.5 pt-4">{header}</View>
        }
        ListFooterComponent={
          <View className="grow px-1.5 pb-4">{footer()}</View>
        }
        ListFooterComponentStyle={{ flexGrow: 1 }}
        refreshControl={
          onRefresh && (
            <PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />
          )
        }
      />
    </>
  );
}

interface RowProps extends PropsWithChildren {
  isBlank: boolean;
  onReach: () => void;
}

function Row({ isBlank, onReach, children }: RowProps) {
  return (
    <View
      testID="row"
      onTouchStart={onReach}
      onFocus={onReach}
      className={`mx-1.5 mb-3 rounded-card ${isBlank ? "bg-line/70" : ""}`}
    >
      <View
        aria-hidden={isBlank}
        pointerEvents={isBlank ? "none" : "auto"}
        className={isBlank ? "opacity-0 web:invisible" : ""}
      >
        {children}
      </View>
    </View>
  );
}

function EndLine({ label }: { label: string }) {
  return (
    <View className="flex-row items-center gap-3 pt-2">
      <View className="h-px flex-1 bg-line" />
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <View className="h-px flex-1 bg-line" />
    </View>
  );
}
